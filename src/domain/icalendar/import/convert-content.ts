import {
  ALL_DAY_REMINDER_MINUTE_OF_DAY,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MINUTES,
} from '../../events';
import { countCodePoints, MAX_TITLE_LENGTH } from '../../records';
import type { SourceEvent } from '../parse/source-event';
import type { ImportChange } from './import-plan';

const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** A title that is too long moves to the start of the notes, so that none of it is lost. */
export function convertText(
  source: SourceEvent,
  defaultTitle: string,
): { title: string; notes: string; changes: ImportChange[] } {
  let { title, notes } = source;
  const changes: ImportChange[] = [];
  if (title === '') {
    title = defaultTitle;
    changes.push({ kind: 'missingTitle' });
  }
  if (countCodePoints(title) > MAX_TITLE_LENGTH) {
    notes = `${title}\n\n${notes}`.trimEnd();
    title =
      Array.from(title)
        .slice(0, MAX_TITLE_LENGTH - 1)
        .join('') + ELLIPSIS;
    changes.push({ kind: 'shortenedTitle' });
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    notes = notes.slice(0, MAX_NOTES_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
    changes.push({ kind: 'shortenedNotes' });
  }
  return { title, notes, changes };
}

/** Of too many alarms, those nearest to the start are kept. */
export function convertAlarms({ alarms, rule, start }: SourceEvent): {
  reminderMinutes: number[];
  changes: ImportChange[];
} {
  const originMinutes = start.kind === 'date' ? ALL_DAY_REMINDER_MINUTE_OF_DAY : 0;
  const usableMinutes = alarms
    .filter(({ isAbsolute }) => !isAbsolute || rule === null)
    .flatMap(({ offsetMinutes }) => (offsetMinutes === null ? [] : originMinutes - offsetMinutes));
  const distinctMinutes = new Set(usableMinutes);
  const reminderMinutes = [...distinctMinutes]
    .filter(
      (minutes) => Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_REMINDER_MINUTES,
    )
    .sort((first, second) => first - second)
    .slice(0, MAX_REMINDER_COUNT);

  const changes: ImportChange[] = [];
  if (
    usableMinutes.length < alarms.length ||
    reminderMinutes.length < distinctMinutes.size ||
    alarms.some(({ isRepeated }) => isRepeated)
  ) {
    changes.push({ kind: 'droppedAlarms' });
  }
  if (alarms.some(({ isEmail }) => isEmail)) {
    changes.push({ kind: 'emailAlarm' });
  }
  return { reminderMinutes, changes };
}
