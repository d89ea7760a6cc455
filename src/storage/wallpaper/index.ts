import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CALENDAR_SYSTEMS } from '../../domain/calendar';
import {
  BACKGROUND_IDS,
  FREE_BACKGROUND_IDS,
  type ImageDigest,
  WALLPAPER_ELEMENTS,
  type WallpaperConfig,
} from '../../domain/wallpaper';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';

/** What the daily refresh has written. It describes this phone's files, so it is not backed up. */
interface WallpaperImagesState {
  /** The digest of each stored image, by its name. */
  digests: Record<string, ImageDigest>;
  /** The content digest of the image that the daily refresh last set as Android's lock screen. */
  appliedDigest: string | null;
}

export interface WallpaperStores {
  wallpaper: PersistedStore<WallpaperConfig>;
  wallpaperImages: PersistedStore<WallpaperImagesState>;
  /** Whether the last run of the daily refresh failed. It is not persisted. */
  hasWallpaperRefreshFailed: StoreApi<boolean>;
  /** The number of touch events since launch. Each one postpones the rendering of images. */
  touchEventCount: StoreApi<number>;
}

/** Accepts any object: a missing or invalid field takes its default. */
export const wallpaperConfigSchema: v.GenericSchema<unknown, WallpaperConfig> = v.object({
  dominantCalendar: v.fallback(v.picklist(CALENDAR_SYSTEMS), 'hijri'),
  elements: v.fallback(v.array(v.picklist(WALLPAPER_ELEMENTS)), () => [...WALLPAPER_ELEMENTS]),
  backgroundId: v.fallback(v.picklist(BACKGROUND_IDS), 'emerald'),
  freeBackgroundId: v.fallback(v.picklist(FREE_BACKGROUND_IDS), 'emerald'),
  isDailyRefreshOn: v.fallback(v.boolean(), false),
});

const wallpaperImagesSchema: v.GenericSchema<unknown, WallpaperImagesState> = v.object({
  digests: v.fallback(
    v.record(v.string(), v.object({ times: v.string(), content: v.string() })),
    {},
  ),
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
    hasWallpaperRefreshFailed: createStore<boolean>(() => false),
    touchEventCount: createStore(() => 0),
  };
}
