import type { CalendarSystem } from '../calendar';

export const WALLPAPER_ELEMENTS = ['dates', 'prayers', 'tasks', 'events'] as const;

export type WallpaperElement = (typeof WALLPAPER_ELEMENTS)[number];

const FREE_BACKGROUND_IDS = ['emerald', 'skyline', 'dawn'] as const;
const PREMIUM_BACKGROUND_IDS = ['moon', 'lapis', 'lanterns', 'dunes', 'mihrab'] as const;

export const BACKGROUND_IDS = [...FREE_BACKGROUND_IDS, ...PREMIUM_BACKGROUND_IDS] as const;

export type BackgroundId = (typeof BACKGROUND_IDS)[number];

export const DEFAULT_BACKGROUND_ID: BackgroundId = 'emerald';

export interface WallpaperConfig {
  dominantCalendar: CalendarSystem;
  elements: WallpaperElement[];
  backgroundId: BackgroundId;
  isDailyRefreshOn: boolean;
}

export function isPremiumBackground(backgroundId: BackgroundId): boolean {
  return PREMIUM_BACKGROUND_IDS.some((premiumId) => premiumId === backgroundId);
}
