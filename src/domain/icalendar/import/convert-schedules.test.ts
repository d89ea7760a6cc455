import { buildCalendarText } from '../../../../dev/scenarios/sample-calendars';
import { importEvent, importText, listDates, listStarts } from '../../../../test/support/icalendar';

function importAllDayRule(startDate, rule, ...lines) {
  return importEvent([`DTSTART;VALUE=DATE:${startDate}`, `RRULE:${rule}`, ...lines]);
}

describe('rules', () => {
  // The examples of RFC 5545, section 3.8.5.3.
  it.each([
    ['19970805', 'FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=MO', '08-05 08-10 08-19 08-24'],
    ['19970805', 'FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=SU', '08-05 08-17 08-19 08-31'],
    ['19970904', 'FREQ=MONTHLY;COUNT=3;BYDAY=TU,WE,TH;BYSETPOS=3', '09-04 10-07 11-06'],
    ['19970902', 'FREQ=DAILY;INTERVAL=10;COUNT=5', '09-02 09-12 09-22 10-02 10-12'],
    ['20070115', 'FREQ=MONTHLY;BYMONTHDAY=15,30;COUNT=5', '01-15 01-30 02-15 03-15 03-30'],
  ])('expands %s with %s', (startDate, rule, expectedDays) => {
    const dates = listDates(importAllDayRule(startDate, rule));

    expect(dates.map((date) => date.slice(5)).join(' ')).toBe(expectedDays);
  });

  it.each([
    ['20270104', 'FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR'],
    ['20270112', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2'],
    ['20270131', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['20270130', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
    ['20271125', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH'],
    ['20270131', 'FREQ=YEARLY;'],
  ])('stores %s with %s as one endless series', (startDate, rule) => {
    expect(importAllDayRule(startDate, rule)).toMatchObject({
      events: [{ recurrence: { until: null }, exceptions: [] }],
      changes: [],
    });
  });

  it('repeats a yearly BYMONTHDAY in the month of DTSTART', () => {
    const entry = importAllDayRule('20270215', 'FREQ=YEARLY;BYMONTHDAY=15;COUNT=2');
    expect(listDates(entry)).toEqual(['2027-02-15', '2028-02-15']);
  });

  it('accepts BYHOUR, BYMINUTE and BYSECOND that repeat the time of DTSTART', () => {
    const rule = 'RRULE:FREQ=DAILY;COUNT=2;BYHOUR=9;BYMINUTE=30;BYSECOND=0';
    expect(listStarts(importEvent(['DTSTART:20270201T093000', rule]))).toEqual([
      '2027-02-01T09:30',
      '2027-02-02T09:30',
    ]);
  });

  it('omits the months that lack the day', () => {
    const entry = importAllDayRule('20270131', 'FREQ=MONTHLY;COUNT=3');

    expect(listDates(entry)).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
  });

  it('omits the years that lack 29 February', () => {
    const entry = importAllDayRule('20280229', 'FREQ=YEARLY');

    expect(listDates(entry, '2036-12-31')).toEqual(['2028-02-29', '2032-02-29', '2036-02-29']);
  });

  it('names the date after which an endless series no longer omits months', () => {
    expect(importAllDayRule('20261231', 'FREQ=MONTHLY').changes).toEqual([
      { kind: 'clampsMonthEnd', lastExactDate: '2037-01-17' },
    ]);
  });

  it('names the last date of an endless rule that the app lacks', () => {
    expect(importAllDayRule('20261221', 'FREQ=MONTHLY;BYDAY=-2MO').changes).toEqual([
      { kind: 'splitByRule' },
      { kind: 'endsEarly', lastExactDate: '2037-01-17' },
    ]);
  });

  it('repeats an Umm al-Qura rule on each 1 Ramadan', () => {
    const entry = importAllDayRule('20250301', 'RSCALE=ISLAMIC-UMALQURA;FREQ=YEARLY;COUNT=3');

    expect(listDates(entry)).toEqual(['2025-03-01', '2026-02-18', '2027-02-08']);
  });

  it('counts a DTSTART that the rule does not match as the first occurrence', () => {
    const entry = importAllDayRule('20270201', 'FREQ=WEEKLY;BYDAY=FR;COUNT=2');

    expect(listDates(entry)).toEqual(['2027-02-01', '2027-02-05']);
  });

  it('terminates on a rule that no date satisfies', () => {
    const entry = importAllDayRule('20270201', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30');

    expect(listDates(entry)).toEqual(['2027-02-01']);
  });

  it('adds each RDATE that the rule does not give', () => {
    const entry = importAllDayRule('20270201', 'FREQ=WEEKLY;COUNT=2', 'RDATE:20270203,20270208');

    expect(listDates(entry)).toEqual(['2027-02-01', '2027-02-03', '2027-02-08']);
  });
});

describe('UNTIL', () => {
  it.each([
    ['20270203T060000Z', '2027-02-03'],
    ['20270203T055959Z', '2027-02-02'],
    ['20270203', '2027-02-03'],
  ])('%s ends a series at 09:00 in Riyadh on %s', (until, expectedDate) => {
    const entry = importEvent(['DTSTART:20270201T090000', `RRULE:FREQ=DAILY;UNTIL=${until}`]);

    expect(listDates(entry).at(-1)).toBe(expectedDate);
  });

  it.each([
    ['midnight in Berlin', '20270204T230000Z'],
    ['midnight in Auckland', '20270204T110000Z'],
    ['midnight in Chicago', '20270205T060000Z'],
    ['the last second in UTC', '20270205T235959Z'],
    ['the last second in Chicago', '20270206T055959Z'],
  ])('ends an all-day series on the date of %s', (_, until) => {
    expect(listDates(importAllDayRule('20270201', `FREQ=DAILY;UNTIL=${until}`)).at(-1)).toBe(
      '2027-02-05',
    );
  });
});

describe('exceptions and overrides', () => {
  const SERIES = ['UID:a', 'SUMMARY:Visit', 'DTSTART:20270201T010000', 'RRULE:FREQ=DAILY;COUNT=3'];
  const OVERRIDE = ['UID:a', 'SUMMARY:Visit', 'RECURRENCE-ID:20270202T010000'];

  it.each([
    'EXDATE:20270201T220000Z',
    'EXDATE;TZID=Asia/Riyadh:20270202T010000',
    'EXDATE;VALUE=DATE:20270202',
  ])('applies %s', (line) => {
    expect(listDates(importEvent([...SERIES, line]))).toEqual(['2027-02-01', '2027-02-03']);
  });

  it('applies an EXDATE with another time to its date, and names the event', () => {
    expect(importEvent([...SERIES, 'EXDATE:20270202T180000'])).toMatchObject({
      events: [{ exceptions: [{ year: 2027, month: 2, day: 2 }] }],
      changes: [{ kind: 'inexactException' }],
    });
  });

  it('keeps a monthly occurrence when an EXDATE names another day of its month', () => {
    const entry = importAllDayRule('20270110', 'FREQ=MONTHLY;COUNT=2', 'EXDATE:20270205');

    expect(listDates(entry)).toEqual(['2027-01-10', '2027-02-10']);
  });

  it('moves an occurrence whose override precedes its series', () => {
    const text = buildCalendarText([[...OVERRIDE, 'DTSTART:20270205T140000'], SERIES]);

    expect(listStarts(importText(text))).toEqual([
      '2027-02-01T01:00',
      '2027-02-03T01:00',
      '2027-02-05T14:00',
    ]);
  });

  it('reads a floating RECURRENCE-ID in the zone of DTSTART', () => {
    const text = buildCalendarText([
      ['UID:a', 'DTSTART;TZID=Asia/Tokyo:20270201T090000', 'SUMMARY:Visit', 'RRULE:FREQ=DAILY'],
      ['UID:a', 'DTSTART;TZID=Asia/Tokyo:20270202T100000', 'RECURRENCE-ID:20270202T090000'],
    ]);
    expect(importText(text)[0]).toMatchObject({
      events: [{ exceptions: [{ year: 2027, month: 2, day: 2 }] }],
      changes: [],
    });
  });

  it('deletes an occurrence whose override is canceled', () => {
    const text = buildCalendarText([SERIES, [...OVERRIDE, 'STATUS:CANCELLED']]);

    expect(listDates(importText(text))).toEqual(['2027-02-01', '2027-02-03']);
  });

  it('moves an all-day occurrence by Outlook’s date-time RECURRENCE-ID', () => {
    const text = buildCalendarText([
      ['UID:a', 'DTSTART;VALUE=DATE:20270201', 'RRULE:FREQ=WEEKLY;COUNT=2'],
      [
        'UID:a',
        'RECURRENCE-ID;TZID=Tokyo Standard Time:20270208T000000',
        'DTSTART;VALUE=DATE:20270209',
      ],
    ]);

    expect(listDates(importText(text))).toEqual(['2027-02-01', '2027-02-09']);
  });

  it('names an override with RANGE=THISANDFUTURE', () => {
    const { changes } = importEvent(['RECURRENCE-ID;RANGE=THISANDFUTURE:20270202T010000']);

    expect(changes).toEqual([{ kind: 'futureOverride' }]);
  });
});

describe('a series in another zone', () => {
  // British Summer Time begins on 2027-03-28.
  const LONDON_START = 'DTSTART;TZID=Europe/London:20270322T090000';

  it('follows that zone’s daylight saving', () => {
    const entry = importEvent([LONDON_START, 'RRULE:FREQ=WEEKLY;COUNT=2']);

    expect(listStarts(entry)).toEqual(['2027-03-22T12:00', '2027-03-29T11:00']);
  });

  it('is named with the date after which it stops following it', () => {
    expect(importEvent([LONDON_START, 'RRULE:FREQ=WEEKLY']).changes).toEqual([
      { kind: 'splitByClock' },
      { kind: 'clockDrift', lastExactDate: '2029-03-21' },
    ]);
  });

  it('stays one series if both zones change together', () => {
    const entry = importEvent([LONDON_START, 'RRULE:FREQ=WEEKLY'], { timeZone: 'Europe/Berlin' });

    expect(entry).toMatchObject({ events: [{ time: { startMinuteOfDay: 600 } }], changes: [] });
  });

  it('moves to the next weekday when it crosses midnight', () => {
    const entry = importEvent(['DTSTART:20270131T220000Z', 'RRULE:FREQ=WEEKLY;BYDAY=SU']);

    expect(entry).toMatchObject({ events: [{ recurrence: { weekdays: [1] } }], changes: [] });
  });

  it('keeps the day after the first Sunday, which is not always the first Monday', () => {
    const entry = importEvent(['DTSTART:20270103T220000Z', 'RRULE:FREQ=MONTHLY;BYDAY=1SU;COUNT=2']);

    expect(listDates(entry)).toEqual(['2027-01-04', '2027-02-08']);
  });
});
