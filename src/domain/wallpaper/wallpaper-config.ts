import type { CalendarSystem } from '../calendar';

export const WALLPAPER_ELEMENTS = ['dates', 'prayers', 'tasks', 'events'] as const;

export type WallpaperElement = (typeof WALLPAPER_ELEMENTS)[number];

export const FREE_BACKGROUND_IDS = ['emerald', 'skyline', 'dawn'] as const;
const PREMIUM_BACKGROUND_IDS = ['moon', 'lapis', 'lanterns', 'dunes', 'mihrab'] as const;
export const BACKGROUND_IDS = [...FREE_BACKGROUND_IDS, ...PREMIUM_BACKGROUND_IDS] as const;

export type BackgroundId = (typeof BACKGROUND_IDS)[number];

export interface WallpaperConfig {
  dominantCalendar: CalendarSystem;
  elements: WallpaperElement[];
  backgroundId: BackgroundId;
  /** The free background that the user chose last. */
  freeBackgroundId: BackgroundId;
  isDailyRefreshOn: boolean;
}

export function isPremiumBackground(backgroundId: BackgroundId): boolean {
  return PREMIUM_BACKGROUND_IDS.some((premiumId) => premiumId === backgroundId);
}

/** Returns the changes to the configuration that select `backgroundId`. */
export function getBackgroundChanges(backgroundId: BackgroundId): Partial<WallpaperConfig> {
  return isPremiumBackground(backgroundId)
    ? { backgroundId }
    : { backgroundId, freeBackgroundId: backgroundId };
}

/** Returns the chosen background or, if that needs Premium and it is inactive, the last free one. */
export function getEntitledBackground(config: WallpaperConfig, isPremium: boolean): BackgroundId {
  const isLocked = isPremiumBackground(config.backgroundId) && !isPremium;
  return isLocked ? config.freeBackgroundId : config.backgroundId;
}

export function toggleElement(
  elements: WallpaperElement[],
  toggledElement: WallpaperElement,
): WallpaperElement[] {
  return elements.includes(toggledElement)
    ? elements.filter((element) => element !== toggledElement)
    : [...elements, toggledElement];
}
