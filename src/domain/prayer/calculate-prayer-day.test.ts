import { ISTANBUL, MECCA, OSLO, TORONTO, TROMSO } from '../../../dev/scenarios/locations';
import { getErrorMinutes } from '../../../test/support/local-time';
import { getLocalDate } from '../time';
import { calculatePrayerDay, getDefaultPrayerSettings } from '.';

const APIA = {
  name: { en: 'Apia' },
  countryCode: 'WS',
  latitude: -13.83,
  longitude: -171.77,
  elevationMeters: 0,
  timeZone: 'Pacific/Apia',
};

function calculateDay(date, location, changes = {}) {
  return calculatePrayerDay(date, location, {
    ...getDefaultPrayerSettings(location.countryCode),
    ...changes,
  });
}

function getIshaIntervalMinutes(day) {
  return (day.isha - day.maghrib) / 60_000;
}

it.each([
  { location: TORONTO, date: '2027-03-13', name: 'fajr', expectedTime: '05:15' },
  { location: TORONTO, date: '2027-03-14', name: 'fajr', expectedTime: '06:13' },
  { location: APIA, date: '2027-01-08', name: 'dhuhr', expectedTime: '12:34' },
  { location: OSLO, date: '2027-04-22', name: 'fajr', expectedTime: '03:02' },
  { location: OSLO, date: '2027-04-23', name: 'fajr', expectedTime: '03:01' },
  { location: OSLO, date: '2027-06-21', name: 'isha', expectedTime: '00:12' },
  { location: TROMSO, date: '2026-01-19', name: 'dhuhr', expectedTime: '11:56' },
  { location: TROMSO, date: '2026-01-19', name: 'maghrib', expectedTime: '13:07' },
  { location: ISTANBUL, date: '2027-02-08', name: 'asr', expectedTime: '16:10' },
  { location: ISTANBUL, date: '2027-02-08', name: 'maghrib', expectedTime: '18:36' },
])(
  'puts $name in $location.name.en on $date at $expectedTime',
  ({ location, date, name, expectedTime }) => {
    const day = calculateDay(date, location);

    expect(getErrorMinutes(day[name], location.timeZone, expectedTime)).toBeLessThanOrEqual(2);
  },
);

it('keeps Dhuhr on the requested date where the zone is across the date line', () => {
  expect(getLocalDate(calculateDay('2027-01-08', APIA).dhuhr, APIA.timeZone)).toBe('2027-01-08');
});

describe('Isha interval', () => {
  it.each([
    ['2027-02-07', 90],
    ['2027-02-08', 120],
    ['2027-03-08', 120],
    ['2027-03-09', 90],
  ])('is, for Umm al-Qura on %s, %i minutes', (date, expectedMinutes) => {
    expect(getIshaIntervalMinutes(calculateDay(date, MECCA))).toBe(expectedMinutes);
  });

  it('follows the Hijri adjustment into Ramadan', () => {
    expect(
      getIshaIntervalMinutes(calculateDay('2027-02-07', MECCA, { hijriAdjustmentDays: 1 })),
    ).toBe(120);
  });

  it('stays 90 minutes in Ramadan for Qatar', () => {
    expect(getIshaIntervalMinutes(calculateDay('2027-02-15', MECCA, { methodId: 'qatar' }))).toBe(
      90,
    );
  });
});

describe('corrections', () => {
  const { correctionMinutes } = getDefaultPrayerSettings('SA');

  it('adds the Isha correction to the Ramadan interval', () => {
    const day = calculateDay('2027-02-15', MECCA, {
      correctionMinutes: { ...correctionMinutes, isha: -7 },
    });

    expect(getIshaIntervalMinutes(day)).toBe(113);
  });

  it('does not move Isha with a Maghrib correction', () => {
    const day = calculateDay('2027-01-18', MECCA, {
      correctionMinutes: { ...correctionMinutes, maghrib: 4 },
    });

    expect(getIshaIntervalMinutes(day)).toBe(86);
  });
});

describe('elevation', () => {
  it('delays Maghrib by the dip of the horizon for a method that uses it', () => {
    const equator = { ...MECCA, latitude: 0, countryCode: 'ID' };

    const seaLevel = calculateDay('2027-03-20', equator);
    const highland = calculateDay('2027-03-20', { ...equator, elevationMeters: 970 });

    // 0.0321° * sqrt(970) is 1°, which takes 4 minutes at the equator.
    expect(highland.maghrib - seaLevel.maghrib).toBe(4 * 60_000);
  });

  it('treats a location below sea level as at sea level', () => {
    const location = { ...MECCA, countryCode: 'TN' };

    expect(calculateDay('2027-03-20', { ...location, elevationMeters: -250 })).toEqual(
      calculateDay('2027-03-20', location),
    );
  });
});

it.each([
  ['2027-02-30', {}, 'date must be an existing day'],
  ['2027-01-18', { latitude: 91 }, 'latitude must be between -90 and 90, received 91'],
  ['2027-01-18', { longitude: NaN }, 'longitude must be between -180 and 180, received NaN'],
  ['2027-01-18', { timeZone: 'Mars/Olympus' }, 'timeZone must be an IANA identifier'],
])('rejects the date %s with %p', (date, changes, expectedMessage) => {
  expect(() => calculateDay(date, { ...MECCA, ...changes })).toThrow(expectedMessage);
});
