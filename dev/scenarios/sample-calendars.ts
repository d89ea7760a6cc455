import { addDays } from '../../src/domain/time';

/** Returns an iCalendar file with a VEVENT for each list of content lines. */
export function buildCalendarText(eventLines: string[][], otherLines: string[] = []): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...otherLines,
    ...eventLines.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

const SERIES_RULES = [
  'FREQ=WEEKLY;BYDAY=MO,TH',
  'FREQ=DAILY;COUNT=30',
  'FREQ=MONTHLY;UNTIL=20281231T000000Z',
  'FREQ=YEARLY',
];

/** Each event has an alarm. One in ten is a series, and one in three is in London. */
export function buildLargeCalendarText(eventCount: number): string {
  const eventLines = Array.from({ length: eventCount }, (_, index) => {
    const date = addDays('2024-01-01', 7 * (index % 200)).replaceAll('-', '');
    const timeZone = index % 3 === 0 ? 'Europe/London' : 'Asia/Riyadh';
    const rule = SERIES_RULES[index % (10 * SERIES_RULES.length)];
    return [
      `UID:event-${index}@example.com`,
      `SUMMARY:Meeting ${index}`,
      'DESCRIPTION:اجتماع الفريق\\, ثم الغداء',
      `DTSTART;TZID=${timeZone}:${date}T090000`,
      `DTEND;TZID=${timeZone}:${date}T100000`,
      ...(rule === undefined ? [] : [`RRULE:${rule}`]),
      ...['BEGIN:VALARM', 'ACTION:DISPLAY', 'TRIGGER:-PT15M', 'END:VALARM'],
    ];
  });
  return buildCalendarText(eventLines);
}
