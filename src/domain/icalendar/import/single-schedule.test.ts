import { buildCalendarText } from '../../../../dev/scenarios/sample-calendars';
import { importEvent, importText, listStarts } from '../../../../test/support/icalendar';

// Riyadh is at UTC+3. In July, Berlin is at UTC+2 and Chicago at UTC-5.
it.each([
  ['a floating time', 'DTSTART:20270701T090000', '2027-07-01T09:00'],
  ['a UTC time', 'DTSTART:20270701T220000Z', '2027-07-02T01:00'],
  ['an IANA zone', 'DTSTART;TZID=Europe/Berlin:20270701T090000', '2027-07-01T10:00'],
  ['an IANA alias', 'DTSTART;TZID=US/Central:20270701T090000', '2027-07-01T17:00'],
  ['a Windows zone', 'DTSTART;TZID="W. Europe Standard Time":20270701T090000', '2027-07-01T10:00'],
  [
    'a prefixed zone',
    'DTSTART;TZID=/mozilla.org/1/Europe/Berlin:20270701T090000',
    '2027-07-01T10:00',
  ],
  ['a date without VALUE=DATE', 'DTSTART:20270701', '2027-07-01T00:00'],
])('converts %s to the phone’s clock', (_, line, expectedStart) => {
  expect(listStarts(importEvent([line]))).toEqual([expectedStart]);
});

it('reads a custom zone from its VTIMEZONE', () => {
  const definition = [
    ...['BEGIN:VTIMEZONE', 'TZID:Amsterdam\\, Rome', 'BEGIN:STANDARD', 'DTSTART:16010101T030000'],
    ...['TZOFFSETFROM:+0200', 'TZOFFSETTO:+0100', 'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10'],
    ...['END:STANDARD', 'BEGIN:DAYLIGHT', 'DTSTART:16010101T020000'],
    ...['TZOFFSETFROM:+0100', 'TZOFFSETTO:+0200', 'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3'],
    ...['END:DAYLIGHT', 'END:VTIMEZONE'],
  ];
  const eventLines = [
    ['DTSTART;TZID="Amsterdam, Rome":20270101T090000'],
    ['DTSTART;TZID="Amsterdam, Rome":20270701T090000'],
  ];

  const entries = importText(buildCalendarText(eventLines, definition));

  expect(listStarts(entries)).toEqual(['2027-01-01T11:00', '2027-07-01T10:00']);
});

it.each([
  ['an exclusive DTEND', ['DTSTART;VALUE=DATE:20270201', 'DTEND;VALUE=DATE:20270204'], 3],
  ['a DURATION', ['DTSTART;VALUE=DATE:20270201', 'DURATION:P1W'], 7],
  ['no end', ['DTSTART;VALUE=DATE:20270201'], 1],
  [
    'Outlook’s flag',
    [
      'DTSTART;TZID=Asia/Tokyo:20270201T000000',
      'DTEND;TZID=Asia/Tokyo:20270203T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ],
    2,
  ],
])('counts the days of an all-day event with %s', (_, lines, dayCount) => {
  expect(importEvent(lines).events[0].time).toEqual({ kind: 'allDay', dayCount });
});

it.each([
  ['no end', [], 0],
  ['a DURATION', ['DURATION:P1DT30M'], 1470],
  ['an end on a later day', ['DTEND;TZID=Europe/Berlin:20270203T090000'], 2880],
  ['an end in another zone', ['DTEND;TZID=Asia/Dubai:20270201T180000'], 360],
  ['a floating end, which takes the zone of the start', ['DTEND:20270201T100000'], 60],
])('measures a timed event with %s', (_, lines, durationMinutes) => {
  const { events } = importEvent(['DTSTART;TZID=Europe/Berlin:20270201T090000', ...lines]);

  expect(events[0].time.durationMinutes).toBe(durationMinutes);
});

it('ends at the right clock time when the phone’s clock goes forward during the event', () => {
  const lines = ['DTSTART:20270328T000000Z', 'DTEND:20270328T020000Z'];

  const { events } = importEvent(lines, { timeZone: 'Europe/Berlin' });

  expect(events[0].time).toMatchObject({ startMinuteOfDay: 60, durationMinutes: 180 });
});

it('names an event in the second instance of a repeated hour', () => {
  const { changes } = importEvent(['DTSTART:20271031T013000Z'], { timeZone: 'Europe/Berlin' });

  expect(changes).toEqual([{ kind: 'repeatedHour' }]);
});

it('names an event whose time has seconds', () => {
  expect(importEvent(['DTSTART:20270201T090030']).changes).toEqual([{ kind: 'droppedSeconds' }]);
});
