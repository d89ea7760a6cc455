import type { AlertSettings } from '../../domain/alerts';
import type { CalendarEvent } from '../../domain/events';
import type { Task } from '../../domain/tasks';
import type { WallpaperConfig } from '../../domain/wallpaper';
import type { QuranState } from '../quran';
import type { Settings } from '../settings-schema';
import type { Stores } from '../stores';

export const BACKUP_FORMAT = 'islamic-prayer-calendar-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

export interface Backup {
  /** An ISO 8601 timestamp. */
  createdAt: string;
  settings: Settings;
  alerts: AlertSettings;
  wallpaper: WallpaperConfig;
  quran: QuranState;
  tasks: readonly Task[];
  events: readonly CalendarEvent[];
}

/** Returns the text of a backup file. The entitlement is not in it: only the store can grant that. */
export function writeBackup(stores: Stores, now: Date): string {
  const { status, events, tasks } = stores.organizer.getState();
  if (status !== 'ready') {
    throw new Error(`organizer status must be "ready", received "${status}"`);
  }
  const backup: Backup = {
    createdAt: now.toISOString(),
    settings: stores.settings.getState(),
    alerts: stores.alertSettings.getState(),
    wallpaper: stores.wallpaper.getState(),
    quran: stores.quran.getState(),
    tasks,
    events,
  };
  // `format` is first, so that a truncated file is still recognized.
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}
