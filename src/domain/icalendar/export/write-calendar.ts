import ICAL from 'ical.js';

import type { JcalComponent, JcalProperty } from '../jcal';

export const CALENDAR_MIME_TYPE = 'text/calendar';
export const ZERO_DURATION: JcalProperty = ['duration', {}, 'duration', 'PT0S'];

const PRODUCT_ID = '-//Islamic Prayer Calendar//EN';
const CALENDAR_END = 'END:VCALENDAR\r\n';
// RFC 5545 allows 75 octets a line, and ical.js does not count a continuation's leading space.
const FOLD_LENGTH = 74;

/** ical.js does not escape a carriage return, which other parsers read as the end of the line. */
export function createTextProperty(name: string, text: string): JcalProperty {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

export function createUtcProperty(name: string, instant: Date): JcalProperty {
  return [name, {}, 'date-time', instant.toISOString().replace(/\.\d+/, '')];
}

export function writeComponent(component: JcalComponent): string {
  ICAL.foldLength = FOLD_LENGTH;
  return ICAL.stringify(component);
}

/** Wraps the results of `writeComponent` in a VCALENDAR. */
export function writeCalendar(eventTexts: string[], timeZone: string): string {
  const properties: JcalProperty[] = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', PRODUCT_ID),
    // Tells a calendar that has no floating times in which zone to read them.
    ['x-wr-timezone', {}, 'unknown', timeZone],
  ];
  const header = writeComponent(['vcalendar', properties, []]).slice(0, -CALENDAR_END.length);
  return header + eventTexts.join('') + CALENDAR_END;
}
