import type { SavedLocation } from '../../cities';
import { PRAYER_TIME_NAMES, type PrayerDay, type PrayerTimeName } from '../../prayer';
import type { Language } from '../../text';
import { convertUidToId } from '../event-ids';
import {
  createTextProperty,
  createUtcProperty,
  writeCalendar,
  writeComponent,
  ZERO_DURATION,
} from './write-calendar';

interface TimetableContext {
  location: SavedLocation;
  language: Language;
  getTitle: (name: PrayerTimeName, day: PrayerDay) => string;
  now: Date;
}

function writePrayerTime(name: PrayerTimeName, day: PrayerDay, context: TimetableContext): string {
  const { location, language, getTitle, now } = context;
  const properties = [
    // The same in every export, so that a second one replaces the first in the other calendar.
    createTextProperty('uid', convertUidToId(`prayer-${day.date}-${name}-${location.name.en}`)),
    createUtcProperty('dtstamp', now),
    createTextProperty('summary', getTitle(name, day)),
    createTextProperty('location', location.name[language]),
    createUtcProperty('dtstart', day[name]),
    ZERO_DURATION,
    createTextProperty('transp', 'TRANSPARENT'),
  ];
  return writeComponent(['vevent', properties, []]);
}

/** Returns the text of an iCalendar file with the five prayers of each day. It holds no coordinates. */
export function exportTimetable(days: PrayerDay[], context: TimetableContext): string {
  const names = PRAYER_TIME_NAMES.filter((name) => name !== 'sunrise');
  const eventTexts = days.flatMap((day) =>
    names.map((name) => writePrayerTime(name, day, context)),
  );
  return writeCalendar(eventTexts, context.location.timeZone);
}
