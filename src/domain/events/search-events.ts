import { normalizeSearchText } from '../text';
import { convertToEpochDay, type IsoDate } from '../time';
import type { CalendarEvent } from './event';
import type { ExpansionContext } from './expansion-context';
import { findNearestOccurrence } from './find-occurrences';
import { compareOccurrences, getLastCoveredDay, type Occurrence } from './occurrence';

// An edit replaces the event object, so an entry never becomes stale.
const searchTextCache = new WeakMap<CalendarEvent, string>();

function getSearchText(event: CalendarEvent): string {
  const text = searchTextCache.get(event) ?? normalizeSearchText(`${event.title} ${event.notes}`);
  searchTextCache.set(event, text);
  return text;
}

/**
 * Returns the nearest occurrence of each event whose title or notes contain every word of `query`:
 * the upcoming ones, soonest first, then the past ones, latest first.
 */
export function searchEvents(
  events: readonly CalendarEvent[],
  query: string,
  today: IsoDate,
  context: ExpansionContext,
): Occurrence[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const words = normalizedQuery.split(' ');
  const occurrences = events
    .filter((event) => words.every((word) => getSearchText(event).includes(word)))
    .flatMap((event) => findNearestOccurrence(event, today, context) ?? [])
    .sort(compareOccurrences);
  const currentDay = convertToEpochDay(today);
  const isPast = ({ startWallMinute, endWallMinute }: Occurrence): boolean =>
    getLastCoveredDay(startWallMinute, endWallMinute) < currentDay;
  return [
    ...occurrences.filter((occurrence) => !isPast(occurrence)),
    ...occurrences.filter(isPast).reverse(),
  ];
}
