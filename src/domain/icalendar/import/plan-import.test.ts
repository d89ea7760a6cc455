import { buildCalendarText } from '../../../../dev/scenarios/sample-calendars';
import {
  importEvent,
  importText,
  listEvents,
  listStarts,
} from '../../../../test/support/icalendar';

const VISIT = ['UID:a@example.com', 'SUMMARY:Visit', 'DTSTART:20270201T090000'];
const VISIT_TEXT = buildCalendarText([VISIT]);

function listStatuses(entries) {
  return entries.map(({ status }) => status);
}

describe('the file', () => {
  it.each([
    ['a byte order mark', `\uFEFF${VISIT_TEXT}`],
    ['LF line endings', VISIT_TEXT.replaceAll('\r\n', '\n')],
    ['CR line endings', VISIT_TEXT.replaceAll('\r\n', '\r')],
    ['trailing spaces', VISIT_TEXT.replaceAll('\r\n', '  \r\n')],
    ['no final line ending', VISIT_TEXT.trim()],
    ['a folded line', VISIT_TEXT.replace('T0900', 'T09\r\n 00')],
    ['lowercase names', VISIT_TEXT.replace(/^[A-Z]+:(V[A-Z]+)?/gm, (name) => name.toLowerCase())],
  ])('may have %s', (_, text) => {
    expect(listStarts(importText(text))).toEqual(['2027-02-01T09:00']);
  });

  it.each(['RRULE:', 'EXDATE;VALUE=DATE:', 'RDATE: ', 'DTEND:', 'RECURRENCE-ID:'])(
    'may have the empty property "%s"',
    (line) => {
      expect(listStarts(importEvent([line, ...VISIT]))).toEqual(['2027-02-01T09:00']);
    },
  );

  it('may fold a line before its value', () => {
    expect(listStarts(importEvent(['RRULE:\r\n FREQ=DAILY;COUNT=2', ...VISIT]))).toHaveLength(2);
  });

  it('may hold several calendars', () => {
    const text = VISIT_TEXT + VISIT_TEXT.replace('UID:a', 'UID:b');

    expect(listStatuses(importText(text))).toEqual(['added', 'added']);
  });

  it.each([
    ['empty', '', 'notCalendar'],
    ['a CSV file', 'Subject,Start Date', 'notCalendar'],
    ['truncated inside an event', VISIT_TEXT.slice(0, 70), 'truncatedCalendar'],
    ['truncated after an event', VISIT_TEXT.replace('END:VCALENDAR', ''), 'truncatedCalendar'],
    ['over 100,000 events', buildCalendarText(Array(100_001).fill([])), 'tooManyEvents'],
  ])('is refused if it is %s', (_, text, problem) => {
    expect(() => importText(text)).toThrow(expect.objectContaining({ problem }));
  });
});

describe('a component that cannot be imported', () => {
  const START = 'DTSTART:20270201T090000';

  it.each([
    ['no DTSTART', [], 'malformed'],
    ['a date that does not exist', ['DTSTART:20270230T090000'], 'malformed'],
    ['an hour that does not exist', ['DTSTART:20270201T250000'], 'malformed'],
    ['a numeric UTC offset', ['DTSTART:20270201T090000+0100'], 'malformed'],
    ['an end before its start', [START, 'DTEND:20270201T080000'], 'malformed'],
    ['a line without a colon', [START, 'stray text'], 'malformed'],
    ['STATUS:CANCELLED', [START, 'STATUS:CANCELLED'], 'canceled'],
    ['an undefined TZID', ['DTSTART;TZID=Office:20270201T090000'], 'unknownTimeZone'],
    ['an hourly rule', [START, 'RRULE:FREQ=HOURLY'], 'unsupportedRule'],
    ['another BYHOUR', [START, 'RRULE:FREQ=DAILY;BYHOUR=10'], 'unsupportedRule'],
    ['two BYHOUR values', [START, 'RRULE:FREQ=DAILY;BYHOUR=9,21'], 'unsupportedRule'],
    ['BYWEEKNO', [START, 'RRULE:FREQ=YEARLY;BYWEEKNO=5'], 'unsupportedRule'],
    ['an EXRULE', [START, 'RRULE:FREQ=DAILY', 'EXRULE:FREQ=WEEKLY'], 'unsupportedRule'],
    ['a Chinese rule', [START, 'RRULE:FREQ=YEARLY;RSCALE=CHINESE'], 'unsupportedCalendar'],
    [
      'a 13th month',
      [START, 'RRULE:RSCALE=ETHIOPIC;FREQ=YEARLY;BYMONTH=13'],
      'unsupportedCalendar',
    ],
    ['a length of two years', [START, 'DTEND:20290201T090000'], 'outOfRange'],
    ['a start in 1500', ['DTSTART:15000201T090000'], 'outOfRange'],
    ['a start in 9999', ['DTSTART:99991231T230000Z', 'RRULE:FREQ=DAILY'], 'outOfRange'],
    ['UNTIL before its start', [START, 'RRULE:FREQ=DAILY;UNTIL=20270101'], 'noOccurrence'],
    [
      'only deleted dates',
      [START, 'RRULE:FREQ=DAILY;COUNT=1', 'EXDATE:20270201T090000'],
      'noOccurrence',
    ],
  ])('is named with its reason if it has %s', (_, lines, reason) => {
    expect(importEvent(lines)).toEqual({ status: 'skipped', title: 'Visit', reason });
  });

  it('is named if it is a task', () => {
    const text = buildCalendarText([], ['BEGIN:VTODO', 'SUMMARY:Milk\\, eggs', 'END:VTODO']);

    expect(importText(text)).toEqual([
      { status: 'skipped', title: 'Milk, eggs', reason: 'notEvent' },
    ]);
  });

  it('does not affect the event after it', () => {
    const text = buildCalendarText([VISIT], ['BEGIN:VEVENT', 'SUMMARY:No END line']);

    expect(listStatuses(importText(text))).toEqual(['skipped', 'added']);
  });
});

describe('duplicates', () => {
  it.each([
    ['a single event', [VISIT]],
    ['an event without a UID', [VISIT.slice(1)]],
    ['a series that was split', [[...VISIT, 'RRULE:FREQ=MONTHLY;BYMONTHDAY=1,15']]],
    ['an override without its series', [[...VISIT, 'RECURRENCE-ID:20270201T080000']]],
    ['two events that share a UID', [VISIT, ['SUMMARY:Other', ...VISIT]]],
  ])('are not added by a second import of %s', (_, eventLines) => {
    const text = buildCalendarText(eventLines);
    const existingIds = new Set(listEvents(importText(text)).map(({ id }) => id));

    expect(new Set(listStatuses(importText(text, { existingIds })))).toEqual(
      new Set(['duplicate']),
    );
  });

  it('include the stored part of a series whose first part was deleted', () => {
    const lines = [...VISIT, 'RRULE:FREQ=MONTHLY;BYMONTHDAY=1,15'];
    const [firstPart, secondPart] = importEvent(lines).events;

    expect(importEvent(lines, { existingIds: new Set([secondPart.id]) }).events).toEqual([
      firstPart,
    ]);
  });

  it('include a repeated entry of the same file', () => {
    expect(listStatuses(importText(buildCalendarText([VISIT, VISIT])))).toEqual([
      'added',
      'duplicate',
    ]);
  });

  it('include the revision with the lower SEQUENCE', () => {
    const revision = ['DTSTART:20270202T090000', 'SEQUENCE:1', ...VISIT];

    expect(listStarts(importText(buildCalendarText([VISIT, revision])))).toEqual([
      '2027-02-02T09:00',
    ]);
  });

  it('do not include different events that share a UID', () => {
    const events = listEvents(importText(buildCalendarText([VISIT, ['SUMMARY:Other', ...VISIT]])));

    expect(new Set(events.map(({ id }) => id)).size).toBe(2);
  });
});
