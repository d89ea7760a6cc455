import type { CalendarEvent } from '../../domain/events';
import type { Task } from '../../domain/tasks';
import type { PersistedStore } from '../persisted-store';
import type { QuranState } from '../quran';
import type { Stores } from '../stores';
import type { Backup } from './backup-format';

/** Which of the phone's values the backup's replace. */
export interface RestoreChoices {
  /** Includes the alert, wallpaper and Quran reader settings. */
  takesSettings: boolean;
  takesQuranPosition: boolean;
  takesKhatma: boolean;
}

export interface NewerRecords {
  events: CalendarEvent[];
  tasks: Task[];
  bookmarks: QuranState['bookmarks'];
}

interface ReversibleWrite {
  apply: () => boolean;
  revert: () => void;
}

function selectNewer<Item extends { id: string; updatedAt: number | string }>(
  backupRecords: readonly Item[],
  storedRecords: readonly Item[],
): Item[] {
  const getUpdateMs = ({ updatedAt }: Item): number => new Date(updatedAt).getTime();
  const storedUpdateMs = new Map(storedRecords.map((record) => [record.id, getUpdateMs(record)]));
  return backupRecords.filter(
    (record) => getUpdateMs(record) > (storedUpdateMs.get(record.id) ?? -Infinity),
  );
}

/** Returns the backup's records that the phone lacks or has an older version of. */
export function findNewerRecords(stores: Stores, backup: Backup): NewerRecords {
  const { events, tasks } = stores.organizer.getState();
  return {
    events: selectNewer(backup.events, events),
    tasks: selectNewer(backup.tasks, tasks),
    bookmarks: selectNewer(backup.quran.bookmarks, stores.quran.getState().bookmarks),
  };
}

function mergeQuranState(
  stored: QuranState,
  restored: QuranState,
  { takesKhatma, takesQuranPosition, takesSettings }: RestoreChoices,
): QuranState {
  const bookmarks = [...stored.bookmarks, ...selectNewer(restored.bookmarks, stored.bookmarks)];
  return {
    bookmarks: [...new Map(bookmarks.map((bookmark) => [bookmark.id, bookmark])).values()],
    lastRead: (takesQuranPosition ? restored.lastRead : null) ?? stored.lastRead,
    khatma: (takesKhatma ? restored.khatma : null) ?? stored.khatma,
    preferences: takesSettings ? restored.preferences : stored.preferences,
  };
}

function createWrite<State>(store: PersistedStore<State>, state: State): ReversibleWrite {
  const previousState = store.getState();
  return { apply: () => store.updateState(state), revert: () => store.updateState(previousState) };
}

function listWrites(stores: Stores, backup: Backup, choices: RestoreChoices): ReversibleWrite[] {
  const quranState = mergeQuranState(stores.quran.getState(), backup.quran, choices);
  const quranWrite = createWrite(stores.quran, quranState);
  if (!choices.takesSettings) {
    return [quranWrite];
  }
  return [
    quranWrite,
    createWrite(stores.alertSettings, backup.alerts),
    createWrite(stores.wallpaper, backup.wallpaper),
    createWrite(stores.settings, backup.settings),
  ];
}

/**
 * Merges `backup` into the stores. Returns false, and changes nothing, if a write fails. The
 * key-value store has no transactions, so it is written first and reverted unless SQLite commits.
 */
export function restoreBackup(stores: Stores, backup: Backup, choices: RestoreChoices): boolean {
  if (stores.organizer.getState().status !== 'ready') {
    return false;
  }
  const { events, tasks } = findNewerRecords(stores, backup);
  const writes = listWrites(stores, backup, choices);
  const isRestored =
    writes.every(({ apply }) => apply()) && stores.organizer.saveChanges({ events, tasks });
  if (!isRestored) {
    writes.forEach(({ revert }) => revert());
  }
  return isRestored;
}
