import { getModulo } from '../math';
import { convertToEpochDay, type IsoDate, MINUTES_PER_DAY } from '../time';
import type { CalendarEvent, EventTime } from './event';
import { listCoveringDays, listOccurrences } from './expand-occurrences';
import type { ExpansionContext } from './expansion-context';
import {
  createOccurrence,
  getDurationMinutes,
  getStartWallMinute,
  getWallDay,
  type Occurrence,
} from './occurrence';
import { type DayRange, getSeriesRange } from './series-days';

const CONFLICT_WINDOW_DAYS = 400;

/** The overlaps with one other event. The two occurrences are the earliest pair. */
export interface Conflict {
  occurrence: Occurrence;
  otherOccurrence: Occurrence;
  /** The number of occurrences of the checked event that overlap the other event. */
  overlapCount: number;
}

/** Returns the wall minute at which the earliest overlap begins. */
export function getOverlapStart({ occurrence, otherOccurrence }: Conflict): number {
  return Math.max(occurrence.startWallMinute, otherOccurrence.startWallMinute);
}

/** Returns a fixed time that contains every one of a prayer-relative event's `occurrences`. */
function getBoundingTime(occurrences: Occurrence[], durationMinutes: number): EventTime {
  const startMinutes = occurrences.map(
    ({ date, startWallMinute }) => startWallMinute - convertToEpochDay(date) * MINUTES_PER_DAY,
  );
  const startMinuteOfDay = Math.min(...startMinutes);
  const spreadMinutes = Math.max(...startMinutes) - startMinuteOfDay;
  return { kind: 'fixed', startMinuteOfDay, durationMinutes: spreadMinutes + durationMinutes };
}

/** Returns false if the two times overlap on no pair of dates, which spares the expansion. */
function canTimesOverlap(first: EventTime, second: EventTime): boolean {
  if (first.kind !== 'fixed' || second.kind !== 'fixed') {
    return (first.kind === 'allDay') === (second.kind === 'allDay');
  }
  const gapMinutes = getModulo(second.startMinuteOfDay - first.startMinuteOfDay, MINUTES_PER_DAY);
  return (
    gapMinutes < first.durationMinutes || MINUTES_PER_DAY - gapMinutes < second.durationMinutes
  );
}

/** Merges the two series in one pass: in each, the starts and the ends are both ascending. */
function findConflict(
  occurrences: Occurrence[],
  otherEvent: CalendarEvent,
  range: DayRange,
  context: ExpansionContext,
): Conflict | null {
  const durationMinutes = getDurationMinutes(otherEvent.time);
  let conflict: Conflict | null = null;
  let index = 0;
  for (const day of listCoveringDays(otherEvent, range, context)) {
    const start = getStartWallMinute(otherEvent.time, day, context);
    const end = start + durationMinutes;
    let occurrence = occurrences[index];
    while (occurrence && occurrence.startWallMinute < end) {
      if (start < occurrence.endWallMinute) {
        conflict ??= {
          occurrence,
          otherOccurrence: createOccurrence(otherEvent, day, context),
          overlapCount: 0,
        };
        conflict.overlapCount += 1;
      }
      index += 1;
      occurrence = occurrences[index];
    }
  }
  return conflict;
}

/**
 * Returns the conflicts of `event` in the 400 days from `today`, or from its start if that is later,
 * earliest first. An all-day event conflicts only with another all-day event.
 */
export function findConflicts(
  event: CalendarEvent,
  storedEvents: readonly CalendarEvent[],
  today: IsoDate,
  context: ExpansionContext,
): Conflict[] {
  const series = getSeriesRange(event, context.hijriAdjustmentDays);
  const firstDay = Math.max(convertToEpochDay(today), series.firstDay);
  const lastDay = firstDay + CONFLICT_WINDOW_DAYS - 1;
  const occurrences = listOccurrences(event, { firstDay, lastDay }, context);
  const lastOccurrence = occurrences.at(-1);
  if (lastOccurrence === undefined) {
    return [];
  }
  const range = { firstDay, lastDay: Math.min(lastDay, getWallDay(lastOccurrence.endWallMinute)) };
  const boundingTime =
    event.time.kind === 'prayer'
      ? getBoundingTime(occurrences, event.time.durationMinutes)
      : event.time;
  return storedEvents
    .filter(({ id, time }) => id !== event.id && canTimesOverlap(boundingTime, time))
    .flatMap((otherEvent) => findConflict(occurrences, otherEvent, range, context) ?? [])
    .sort((first, second) => getOverlapStart(first) - getOverlapStart(second));
}
