import table from '../../../assets/data/cities.json';
import { RIYADH } from '../../../dev/scenarios/locations';
import { isKnownTimeZone } from '../time';
import { createAutomaticLocation, isLocationOutdated } from '.';

const WAGAH_BORDER = { latitude: 31.6047, longitude: 74.5731 };

it('knows the zone of every bundled city', () => {
  expect(table.areas.filter((area) => !isKnownTimeZone(area.timeZone))).toEqual([]);
});

describe('createAutomaticLocation', () => {
  it('keeps the position and takes the rest from the nearest city', () => {
    const position = { latitude: 24.75, longitude: 46.7 };

    expect(createAutomaticLocation(table, position, 'Asia/Riyadh')).toEqual({
      ...RIYADH,
      ...position,
      mode: 'automatic',
      elevationMeters: 612,
    });
  });

  it.each([
    ['Asia/Karachi', 'PK'],
    ['Asia/Kolkata', 'IN'],
    ['Asia/Calcutta', 'IN'],
  ])('at a border, puts a phone in %s in the country %s', (timeZone, expectedCountryCode) => {
    expect(createAutomaticLocation(table, WAGAH_BORDER, timeZone).countryCode).toBe(
      expectedCountryCode,
    );
  });

  it.each([
    ['Doha', 'Asia/Riyadh', 'QA', { latitude: 25.2854, longitude: 51.531 }],
    ['Kuwait City', 'Asia/Riyadh', 'KW', { latitude: 29.3759, longitude: 47.9774 }],
    ['Muscat', 'Asia/Dubai', 'OM', { latitude: 23.588, longitude: 58.3829 }],
  ])(
    'in %s, puts a phone set to %s in the country %s',
    (_city, timeZone, expectedCountryCode, position) => {
      expect(createAutomaticLocation(table, position, timeZone).countryCode).toBe(
        expectedCountryCode,
      );
    },
  );

  it('takes the nearest city if none within 300 km has the phone’s zone', () => {
    expect(createAutomaticLocation(table, RIYADH, 'Europe/London').name.en).toBe('Riyadh');
  });

  it('takes the city’s zone if the phone’s is not an IANA identifier', () => {
    expect(createAutomaticLocation(table, RIYADH, 'GMT+03:00').timeZone).toBe('Asia/Riyadh');
  });
});

describe('isLocationOutdated', () => {
  // 0.045° of latitude is 5.004 km.
  it.each([
    [0.044, false],
    [0.046, true],
  ])('after a move of %p° is %p', (degrees, expected) => {
    const position = { ...RIYADH, latitude: RIYADH.latitude + degrees };

    expect(isLocationOutdated(RIYADH, position, 'Asia/Riyadh')).toBe(expected);
  });

  it('is true after a zone change', () => {
    expect(isLocationOutdated(RIYADH, RIYADH, 'Asia/Dubai')).toBe(true);
  });
});
