import fc from 'fast-check';

import { OSLO, TROMSO } from '../../../dev/scenarios/locations';
import { getErrorMinutes } from '../../../test/support/local-time';
import { convertToIsoDate, listDates } from '../time';
import {
  ASR_FACTORS,
  calculatePrayerDay,
  getDefaultPrayerSettings,
  HIGH_LATITUDE_RULES,
  METHOD_IDS,
  PRAYER_TIME_NAMES,
} from '.';

const PARIS = {
  latitude: 48.8566,
  longitude: 2.3522,
  elevationMeters: 0,
  timeZone: 'Europe/Paris',
};

function calculateDay(date, location, changes = {}) {
  return calculatePrayerDay(date, location, { ...getDefaultPrayerSettings('NO'), ...changes });
}

function listGapsMinutes(instants) {
  return instants.slice(1).map((instant, index) => (instant - instants[index]) / 60_000);
}

function generateDegrees(minimum, maximum) {
  return fc.integer({ min: minimum * 1000, max: maximum * 1000 }).map((value) => value / 1000);
}

it.each([
  ['any latitude', generateDegrees(-90, 90)],
  ['the latitudes around the Arctic Circle', generateDegrees(62, 72)],
])('gives six strictly ordered times at %s', (_, latitude) => {
  const date = fc.integer({ min: -10_000, max: 45_000 }).map(convertToIsoDate);
  const location = fc.record({
    latitude,
    longitude: generateDegrees(-180, 180),
    elevationMeters: fc.integer({ min: -400, max: 5000 }),
    timeZone: fc.constantFrom('UTC', 'Europe/Oslo', 'Pacific/Kiritimati', 'America/Adak'),
  });
  const settings = fc.record({
    methodId: fc.constantFrom(...METHOD_IDS),
    asrFactor: fc.constantFrom(...ASR_FACTORS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  });

  fc.assert(
    fc.property(date, location, settings, (...parameters) => {
      const day = calculateDay(...parameters);
      return listGapsMinutes(PRAYER_TIME_NAMES.map((name) => day[name])).every((gap) => gap > 0);
    }),
    { numRuns: 20_000 },
  );
});

describe.each(HIGH_LATITUDE_RULES)('the %s rule', (highLatitudeRule) => {
  it.each([
    ['france', '04:04'],
    ['isna', '03:23'],
  ])(
    'leaves the Fajr of %s alone in Paris, where the sun always reaches it',
    (methodId, expectedTime) => {
      const day = calculateDay('2026-06-14', PARIS, { methodId, highLatitudeRule });

      expect(getErrorMinutes(day.fajr, PARIS.timeZone, expectedTime)).toBeLessThanOrEqual(2);
    },
  );

  it('marks Fajr and Isha as estimated in an Oslo summer', () => {
    expect(calculateDay('2027-06-21', OSLO, { highLatitudeRule }).estimates).toEqual({
      fajr: highLatitudeRule,
      isha: highLatitudeRule,
    });
  });

  it.each([OSLO, TROMSO])('puts Isha before the next Fajr all year in $name.en', (location) => {
    const instants = listDates('2027-01-01', '2027-12-31')
      .map((date) => calculateDay(date, location, { highLatitudeRule }))
      .flatMap(({ fajr, isha }) => [fajr, isha]);

    expect(Math.min(...listGapsMinutes(instants))).toBeGreaterThan(0);
  });
});

// The night of 2027-06-21 lasts 310 minutes in Oslo.
it.each([
  ['angle', 93],
  ['middle', 155],
  ['seventh', 44],
])('puts Fajr, by the %s rule, %i minutes before sunrise', (highLatitudeRule, expectedMinutes) => {
  const { fajr, sunrise } = calculateDay('2027-06-21', OSLO, { highLatitudeRule });

  expect(Math.abs((sunrise - fajr) / 60_000 - expectedMinutes)).toBeLessThanOrEqual(1);
});

// True dawn moves by up to 5 minutes a day in April, and rounding can add 1.
it('moves Fajr in Oslo by at most 6 minutes from day to day', () => {
  const fajrTimes = listDates('2027-01-01', '2027-12-31').map(
    (date) => calculateDay(date, OSLO).fajr,
  );

  const changes = listGapsMinutes(fajrTimes).map((gap) => Math.abs(gap - 1440));

  expect(Math.max(...changes)).toBeLessThanOrEqual(6);
});

it('limits an Isha interval to 30% of the night', () => {
  const day = calculateDay('2027-05-12', TROMSO, { methodId: 'ummAlQura' });

  expect(day.isha - day.maghrib).toBeLessThanOrEqual(
    0.3 * (86_400_000 - (day.maghrib - day.sunrise)) + 60_000,
  );
});

it.each(['2027-06-21', '2027-12-21'])('takes Maghrib from latitude 45° in Tromsø on %s', (date) => {
  expect(calculateDay(date, TROMSO).maghrib).toEqual(
    calculateDay(date, { ...TROMSO, latitude: 45 }).maghrib,
  );
});

it('marks every time but Dhuhr as estimated under the midnight sun', () => {
  expect(Object.keys(calculateDay('2027-06-21', TROMSO).estimates)).toEqual([
    'fajr',
    'sunrise',
    'asr',
    'maghrib',
    'isha',
  ]);
});

it('bounds a Maghrib angle by the angle rule, whichever rule is set', () => {
  const day = calculateDay('2027-05-10', TROMSO, {
    methodId: 'tehran',
    highLatitudeRule: 'middle',
  });

  expect(day.estimates.maghrib).toBe('angle');
});

it('puts Asr midway between Dhuhr and Maghrib when the sun barely rises', () => {
  const { dhuhr, asr, maghrib } = calculateDay('2026-01-16', TROMSO);

  expect(Math.abs(asr - dhuhr - (maghrib - asr))).toBeLessThanOrEqual(60_000);
});

it('uses a seventh of the night for the Moonsighting Committee from 55° north', () => {
  expect(calculateDay('2027-06-21', OSLO, { methodId: 'moonsighting' }).estimates).toEqual({
    fajr: 'seventh',
    isha: 'seventh',
  });
});
