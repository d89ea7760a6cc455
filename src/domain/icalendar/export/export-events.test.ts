import ICAL from 'ical.js';

import {
  buildEvent,
  FAMILY_VISIT,
  QURAN_CIRCLE,
  UMRAH_TRIP,
} from '../../../../dev/scenarios/sample-events';
import { exportText, importText, listEvents } from '../../../../test/support/icalendar';
import { getExplicitReason } from './export-events';

function buildSeries(frequency, month, day) {
  return buildEvent({
    start: { year: 2028, month, day },
    recurrence: { frequency, interval: 1, until: null },
  });
}

function listLines(event, prefix) {
  return exportText([event])
    .split('\r\n')
    .filter((line) => line.startsWith(prefix));
}

it('writes a fixed time as a floating time', () => {
  expect(exportText([buildEvent()])).toContain(
    'DTSTART:20270118T100000\r\nDTEND:20270118T110000\r\n',
  );
});

it('writes an all-day event with an exclusive end', () => {
  expect(listLines(UMRAH_TRIP, 'DTEND')).toEqual(['DTEND;VALUE=DATE:20270131']);
});

it('writes an all-day reminder relative to midnight', () => {
  expect(listLines(UMRAH_TRIP, 'TRIGGER')).toEqual(['TRIGGER:-PT15H']);
});

it('writes a rule that ical.js expands to the same dates', () => {
  const until = { year: 2027, month: 2, day: 4 };
  const event = buildEvent({
    recurrence: { frequency: 'weekly', weekdays: [1, 4], firstWeekday: 0, interval: 2, until },
    exceptions: [{ year: 2027, month: 2, day: 1 }],
  });

  const component = ICAL.Component.fromString(exportText([event])).getFirstSubcomponent('vevent');
  const iterator = new ICAL.Event(component).iterator();

  expect(Array.from({ length: 4 }, () => iterator.next()?.toString())).toEqual([
    '2027-01-18T10:00:00',
    '2027-01-21T10:00:00',
    '2027-02-04T10:00:00',
    undefined,
  ]);
});

it.each([
  ['a Hijri series', FAMILY_VISIT, 'hijriRule'],
  ['a prayer-relative series', QURAN_CIRCLE, 'prayerTime'],
  ['a monthly series on day 29', buildSeries('monthlyByDay', 1, 29), 'monthEnd'],
  ['a yearly series on 29 February', buildSeries('yearly', 2, 29), 'monthEnd'],
  ['a monthly series on day 28', buildSeries('monthlyByDay', 1, 28), null],
  ['a yearly series on 31 January', buildSeries('yearly', 1, 31), null],
])('classifies %s', (_, event, expectedReason) => {
  expect(getExplicitReason(event)).toBe(expectedReason);
});

it.each([
  // 3653 days hold 123.7 lunar months, and 365 days from a Monday hold 53 Mondays.
  ['ten years of a Hijri series', FAMILY_VISIT, 124],
  ['ten years of a clamped series', buildSeries('monthlyByDay', 1, 31), 120],
  ['the past and one year of a prayer-relative series', QURAN_CIRCLE, 1 + 53],
])('lists %s', (_, event, expectedCount) => {
  expect(listLines(event, 'DTSTART')).toHaveLength(expectedCount);
});

it('writes dates that add nothing when imported beside their series', () => {
  const entries = importText(exportText([FAMILY_VISIT]), {
    existingIds: new Set([FAMILY_VISIT.id]),
  });

  expect(entries).toEqual(Array(124).fill({ status: 'duplicate', title: 'Family visit' }));
});

it('keeps text that looks like content lines inside its property', () => {
  const notes = 'a\rEND:VEVENT\r\nBEGIN:VEVENT\nSUMMARY:b';

  expect(listEvents(importText(exportText([buildEvent({ notes })])))).toMatchObject([
    { notes: 'a\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:b' },
  ]);
});

it('folds lines at 75 octets', () => {
  const lines = listLines(buildEvent({ notes: `${'a'.repeat(200)}${'ع🌙'.repeat(50)}` }), '');

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});
