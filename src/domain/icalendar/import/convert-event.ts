import * as v from 'valibot';

import { type CalendarEvent, eventSchema, getSeriesRange, listSeriesDays } from '../../events';
import { SkippedEventError } from '../errors';
import type { SourceEvent } from '../parse/source-event';
import type { SourceTime } from '../parse/source-time';
import { convertAlarms, convertText } from './convert-content';
import { convertSchedules } from './convert-schedules';
import type { AddedEntry, ImportChange, ImportContext } from './import-plan';

/** A series whose every date is an exception could be neither seen nor deleted. */
function hasOccurrence(event: CalendarEvent): boolean {
  return (
    event.exceptions.length === 0 ||
    event.recurrence?.until === null ||
    listSeriesDays(event, getSeriesRange(event, 0), 0).length > 0
  );
}

function listTimeChanges({ start, end, overridesFuture }: SourceEvent): ImportChange[] {
  const changes: ImportChange[] = [];
  if (start.second > 0 || end.second > 0) {
    changes.push({ kind: 'droppedSeconds' });
  }
  if (overridesFuture) {
    changes.push({ kind: 'futureOverride' });
  }
  return changes;
}

/** Converts one VEVENT, whose first event takes `id`. Throws `SkippedEventError` if it cannot. */
export function convertEvent(
  source: SourceEvent,
  id: string,
  overriddenTimes: SourceTime[],
  context: ImportContext,
): AddedEntry {
  if (source.isCanceled) {
    throw new SkippedEventError('canceled', 'STATUS must not be CANCELLED');
  }
  const { schedules, changes: scheduleChanges } = convertSchedules(
    source,
    overriddenTimes,
    context,
  );
  const { title, notes, changes: textChanges } = convertText(source, context.defaultTitle);
  const { reminderMinutes, changes: alarmChanges } = convertAlarms(source);
  // With the file's own time, a restore prefers a copy that the user edited after an earlier import.
  const updatedAt = Math.min(source.lastModifiedMs ?? Infinity, context.now.getTime());
  const content = { id, title, notes, reminderMinutes, createdAt: updatedAt, updatedAt };
  const events = schedules
    .map((schedule) => ({ ...content, ...schedule }))
    .filter(hasOccurrence)
    .map((event, index) => (index === 0 ? event : { ...event, id: `${id}_part_${index}` }))
    // The user may have deleted the first part of an earlier import and edited another.
    .filter((event) => !context.existingIds.has(event.id));
  if (events.length === 0) {
    throw new SkippedEventError('noOccurrence', `event "${id}" must have an occurrence`);
  }
  if (!events.every((event) => v.is(eventSchema, event))) {
    throw new SkippedEventError('outOfRange', `event "${id}" must satisfy eventSchema`);
  }
  const changes = [...scheduleChanges, ...listTimeChanges(source), ...textChanges, ...alarmChanges];
  return { status: 'added', title, events, changes };
}
