import type { CalendarEvent } from '../../events';
import type { IsoDate } from '../../time';
import type { SkipReason } from '../errors';

export interface ImportContext {
  /** The phone's zone. */
  timeZone: string;
  now: Date;
  existingIds: ReadonlySet<string>;
  /** The title of an event that has none. */
  defaultTitle: string;
}

/** How an imported event differs from the file. */
export type ImportChange =
  | {
      kind:
        | 'missingTitle'
        | 'shortenedTitle'
        | 'shortenedNotes'
        | 'droppedAlarms'
        | 'emailAlarm'
        | 'droppedSeconds'
        | 'repeatedHour'
        | 'inexactException'
        | 'futureOverride'
        | 'splitByClock'
        | 'splitByRule';
    }
  // The import is exact through `lastExactDate`.
  | { kind: 'endsEarly' | 'clockDrift' | 'clampsMonthEnd'; lastExactDate: IsoDate };

/** When an event occurs. */
export type Schedule = Pick<
  CalendarEvent,
  'calendar' | 'start' | 'time' | 'recurrence' | 'exceptions'
>;

export interface ScheduleConversion {
  schedules: Schedule[];
  changes: ImportChange[];
}

/** One VEVENT, as the one or more events that represent it. */
export interface AddedEntry {
  status: 'added';
  title: string;
  events: CalendarEvent[];
  changes: ImportChange[];
}

/** What the import does with one component of the file. */
export type ImportEntry =
  | AddedEntry
  | { status: 'skipped'; title: string; reason: SkipReason }
  | { status: 'duplicate'; title: string };
