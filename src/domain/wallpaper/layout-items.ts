import type { PrayerTimeName } from '../prayer';
import type { Frame } from './geometry';
import type { AgendaRow } from './wallpaper-content';

export interface WallpaperTextStyle {
  font: 'regular' | 'semibold' | 'serif';
  fontSize: number;
  color: 'primary' | 'secondary' | 'accent';
}

/** One line, centered vertically in `frame` and truncated at its width. */
export interface TextItem {
  kind: 'text';
  frame: Frame;
  text: string;
  style: WallpaperTextStyle;
  alignment: 'start' | 'center' | 'end';
}

export type WallpaperIconName = PrayerTimeName | AgendaRow['kind'];

export type LayoutItem =
  | TextItem
  | { kind: 'icon'; frame: Frame; name: WallpaperIconName }
  | { kind: 'panel' | 'divider'; frame: Frame };

/** Returns the width of `text` on one line, in scene units. */
export type TextMeasurer = (text: string, style: WallpaperTextStyle) => number;
