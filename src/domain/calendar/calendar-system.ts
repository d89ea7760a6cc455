import { convertToHijri } from '../hijri';
import { type DateFields, type IsoDate, parseIsoDate } from '../time';

export const CALENDAR_SYSTEMS = ['hijri', 'gregorian'] as const;

export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

export function getOtherCalendar(calendar: CalendarSystem): CalendarSystem {
  return calendar === 'hijri' ? 'gregorian' : 'hijri';
}

export function getDateFields(
  date: IsoDate,
  calendar: CalendarSystem,
  hijriAdjustmentDays: number,
): DateFields {
  return calendar === 'hijri' ? convertToHijri(date, hijriAdjustmentDays) : parseIsoDate(date);
}
