import type { MoonAppearance } from '../moon';
import type { PrayerTimeName } from '../prayer';
import type { Size } from './geometry';
import type { Direction } from './text-direction';
import type { BackgroundId } from './wallpaper-config';

export interface Heading {
  /** The date in the dominant calendar. */
  title: string;
  subtitle: string;
}

export interface PrayerTable {
  caption: string;
  columns: { name: PrayerTimeName; label: string; time: string }[];
}

export interface AgendaRow {
  kind: 'event' | 'task';
  title: string;
  /** The time or day; empty if there is none. */
  detail: string;
}

export interface Agenda {
  rows: AgendaRow[];
  /** "+3 more"; null if every row fits. */
  surplusText: string | null;
}

/** The formatted text of one wallpaper. A section that is off or empty is null. */
export interface WallpaperContent {
  direction: Direction;
  heading: Heading | null;
  prayerTable: PrayerTable | null;
  agenda: Agenda | null;
}

export type Background =
  { id: Exclude<BackgroundId, 'moon'> } | { id: 'moon'; appearance: MoonAppearance };

/** Everything that decides the pixels of one image. */
export interface Wallpaper {
  pixelSize: Size;
  background: Background;
  content: WallpaperContent;
}

const DECORATIVE_CRESCENT: MoonAppearance = {
  illuminatedFraction: 0.22,
  isWaxing: true,
  isSouthUp: false,
};

/** Returns the background alone, which holds nothing that depends on the date. */
export function createUndatedWallpaper(id: BackgroundId, pixelSize: Size): Wallpaper {
  return {
    pixelSize,
    background: id === 'moon' ? { id, appearance: DECORATIVE_CRESCENT } : { id },
    content: { direction: 'ltr', heading: null, prayerTable: null, agenda: null },
  };
}
