import { getWallInstant, type Occurrence } from './occurrence';

/**
 * Returns up to `maxCount` of a day's `occurrences`, in their order. Of more than that, the ended
 * ones are omitted while any other remains, and the timed ones take precedence over the all-day ones.
 */
export function selectRelevantOccurrences(
  occurrences: Occurrence[],
  maxCount: number,
  now: Date,
  timeZone: string,
): Occurrence[] {
  const remaining = occurrences.filter(
    ({ endWallMinute }) => getWallInstant(endWallMinute, timeZone) > now,
  );
  if (occurrences.length <= maxCount || remaining.length === 0) {
    return occurrences.slice(-maxCount);
  }
  const timed = remaining.filter(({ event }) => event.time.kind !== 'allDay');
  const allDay = remaining.filter(({ event }) => event.time.kind === 'allDay');
  const selected = [...timed, ...allDay].slice(0, maxCount);
  return remaining.filter((occurrence) => selected.includes(occurrence));
}
