import * as v from 'valibot';

import { CALENDAR_SYSTEMS } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import {
  BACKGROUND_IDS,
  DEFAULT_BACKGROUND_ID,
  WALLPAPER_ELEMENTS,
  type WallpaperConfig,
} from '../../domain/wallpaper';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';

/** What the daily refresh has written. It describes this phone's files, so it is not backed up. */
interface WallpaperImagesState {
  /** The digest of the content of each dated image. */
  digests: Record<IsoDate, string>;
  /** The digest of the image that the daily refresh last set as Android's lock screen. */
  appliedDigest: string | null;
}

export interface WallpaperStores {
  wallpaper: PersistedStore<WallpaperConfig>;
  wallpaperImages: PersistedStore<WallpaperImagesState>;
}

/** Accepts any object: a missing or invalid field takes its default. */
export const wallpaperConfigSchema: v.GenericSchema<unknown, WallpaperConfig> = v.object({
  dominantCalendar: v.fallback(v.picklist(CALENDAR_SYSTEMS), 'hijri'),
  elements: v.fallback(v.array(v.picklist(WALLPAPER_ELEMENTS)), () => [...WALLPAPER_ELEMENTS]),
  backgroundId: v.fallback(v.picklist(BACKGROUND_IDS), DEFAULT_BACKGROUND_ID),
  isDailyRefreshOn: v.fallback(v.boolean(), false),
});

const wallpaperImagesSchema: v.GenericSchema<unknown, WallpaperImagesState> = v.object({
  digests: v.fallback(v.record(v.string(), v.string()), {}),
  appliedDigest: v.fallback(v.nullable(v.string()), null),
});

export function createWallpaperStores(persistence: Persistence): WallpaperStores {
  return {
    wallpaper: createPersistedStore(persistence, {
      key: 'wallpaper',
      version: 1,
      schema: wallpaperConfigSchema,
    }),
    wallpaperImages: createPersistedStore(persistence, {
      key: 'wallpaper-images',
      version: 1,
      schema: wallpaperImagesSchema,
    }),
  };
}
