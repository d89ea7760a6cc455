import type { I18n } from '@lingui/core';

import type { SavedLocation } from '../../domain/cities';
import type { CalendarEvent, ExpansionContext } from '../../domain/events';
import type { PrayerSettings } from '../../domain/prayer';
import type { Task } from '../../domain/tasks';
import type { Size, WallpaperConfig } from '../../domain/wallpaper';
import type { Formatter } from '../../i18n';

/** The state from which the studio and the daily refresh compose the wallpaper of any date. */
export interface WallpaperInputs {
  config: WallpaperConfig;
  pixelSize: Size;
  i18n: I18n;
  formatter: Formatter;
  location: SavedLocation;
  prayerSettings: PrayerSettings;
  expansionContext: ExpansionContext;
  events: readonly CalendarEvent[];
  tasks: readonly Task[];
}
