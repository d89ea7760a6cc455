export const CALENDAR_SYSTEMS = ['hijri', 'gregorian'] as const;

export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

export function getOtherCalendar(calendar: CalendarSystem): CalendarSystem {
  return calendar === 'hijri' ? 'gregorian' : 'hijri';
}
