import fc from 'fast-check';

import { OSLO, RIYADH } from '../../../dev/scenarios/locations';
import { buildEvent, QURAN_CIRCLE, UMRAH_TRIP } from '../../../dev/scenarios/sample-events';
import { createDateArbitrary, createEventArbitrary } from '../../../test/support/event-arbitraries';
import {
  buildContext,
  buildFixedTime,
  buildSeries,
  formatWallMinute,
} from '../../../test/support/events';
import { createRange } from '../math';
import { calculatePrayerDay, getDefaultPrayerSettings } from '../prayer';
import { addDays, parseIsoDate } from '../time';
import { expandOccurrences, findEventDates } from './expand-occurrences';
import { getWallInstant } from './occurrence';

const context = buildContext();

it.each([
  ['a multi-day event', UMRAH_TRIP.time, ['2027-01-18', '2027-01-19', '2027-01-20']],
  ['an overnight event', buildFixedTime('22:00', 180), ['2027-01-18', '2027-01-19']],
  ['an event that ends at midnight', buildFixedTime('22:00', 120), ['2027-01-18']],
  ['an event of no duration at midnight', buildFixedTime('00:00', 0), ['2027-01-18']],
])('marks the dates that %s covers', (_name, time, expectedDates) => {
  const dates = findEventDates([buildEvent({ time })], '2027-01-01', '2027-01-31', context);

  expect([...dates]).toEqual(expectedDates);
});

it('includes an occurrence that began before the range', () => {
  const occurrences = expandOccurrences([UMRAH_TRIP], '2027-01-30', '2027-01-30', context);

  expect(occurrences).toMatchObject([{ date: '2027-01-28' }]);
});

it('orders a day by start, with all-day events first', () => {
  const events = [
    QURAN_CIRCLE,
    buildEvent({ id: 'midnight', time: buildFixedTime('00:00', 30) }),
    buildEvent({ id: 'all-day', time: { kind: 'allDay', dayCount: 1 } }),
  ];

  const occurrences = expandOccurrences(events, '2027-01-18', '2027-01-18', context);

  expect(occurrences.map(({ event }) => event.id)).toEqual(['all-day', 'midnight', 'quran-circle']);
});

it('keeps a weekly 07:00 at 07:00 across daylight saving', () => {
  const event = buildSeries('2027-03-22', QURAN_CIRCLE.recurrence, {
    time: buildFixedTime('07:00', 60),
  });

  const occurrences = expandOccurrences(
    [event],
    '2027-03-22',
    '2027-03-29',
    buildContext({ location: OSLO }),
  );

  expect(
    occurrences.map(({ startWallMinute }) => getWallInstant(startWallMinute, OSLO.timeZone)),
  ).toEqual([new Date('2027-03-22T07:00+01:00'), new Date('2027-03-29T07:00+02:00')]);
});

describe('a prayer-relative event', () => {
  it.each([
    ['in winter', RIYADH, 'Asia/Riyadh', '2027-01-18', 'asr', 20],
    ['in summer', RIYADH, 'Asia/Riyadh', '2027-06-21', 'asr', 20],
    ['in another phone zone', RIYADH, 'America/Toronto', '2027-01-18', 'fajr', -30],
    ['across a clock change', OSLO, 'Europe/Oslo', '2027-03-28', 'fajr', -180],
  ])(
    'starts at its offset from the prayer %s',
    (_name, location, timeZone, date, prayer, offsetMinutes) => {
      const time = { kind: 'prayer', prayer, offsetMinutes, durationMinutes: 30 };
      const event = buildEvent({ start: parseIsoDate(date), time });
      const prayerDay = calculatePrayerDay(
        date,
        location,
        getDefaultPrayerSettings(location.countryCode),
      );
      const expectedStart = new Date(prayerDay[prayer].getTime() + offsetMinutes * 60_000)
        .toLocaleString('sv-SE', { timeZone })
        .replace(' ', 'T');

      const [occurrence] = expandOccurrences(
        [event],
        '2027-01-01',
        '2027-12-31',
        buildContext({ location, timeZone }),
      );

      expect(`${formatWallMinute(occurrence.startWallMinute)}:00`).toBe(expectedStart);
    },
  );

  it('is listed on the phone’s date when that precedes the prayer’s date', () => {
    const event = buildEvent({ time: { ...QURAN_CIRCLE.time, prayer: 'fajr' } });
    const torontoContext = buildContext({ timeZone: 'America/Toronto' });

    const occurrences = expandOccurrences([event], '2027-01-17', '2027-01-17', torontoContext);

    expect(occurrences).toMatchObject([{ date: '2027-01-18' }]);
  });
});

it('marks exactly the dates whose day list is not empty', () => {
  const monthDates = createRange(28).map((index) => addDays('2027-02-01', index));
  const eventArbitrary = createEventArbitrary(createDateArbitrary('2027-01-01', 60));

  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 4 }), (events) => {
      const expectedDates = monthDates.filter(
        (date) => expandOccurrences(events, date, date, context).length > 0,
      );

      expect(findEventDates(events, '2027-02-01', '2027-02-28', context)).toEqual(
        new Set(expectedDates),
      );
    }),
  );
});
