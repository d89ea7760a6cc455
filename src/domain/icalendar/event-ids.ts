import type { IsoDate } from '../time';

const OCCURRENCE_SUFFIX_PATTERN = /_occurrence_\d{4}-\d\d-\d\d$/;

/** Escapes each character that a route would need to encode. An id of the app's own is unchanged. */
export function convertUidToId(uid: string): string {
  return uid.replace(/[^\w-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** The series id is in the UID, since other calendars keep that and drop custom properties. */
export function createOccurrenceUid(seriesId: string, date: IsoDate): string {
  return `${seriesId}_occurrence_${date}`;
}

/** The inverse of `createOccurrenceUid`. Any other id is returned unchanged. */
export function getSeriesId(id: string): string {
  return id.replace(OCCURRENCE_SUFFIX_PATTERN, '');
}
