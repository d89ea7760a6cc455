import { findConventionAfterMove, getDefaultPrayerSettings } from '.';

it.each([
  ['SA', 'ummAlQura', 1],
  ['TR', 'diyanet', 1],
  ['PK', 'karachi', 2],
  ['CA', 'isna', 1],
  ['FR', 'muslimWorldLeague', 1],
])('defaults in %s to %s with Asr factor %i', (countryCode, methodId, asrFactor) => {
  expect(getDefaultPrayerSettings(countryCode)).toMatchObject({ methodId, asrFactor });
});

describe('findConventionAfterMove', () => {
  it('returns the new country’s method and Asr school', () => {
    expect(findConventionAfterMove('ummAlQura', 'SA', 'PK')).toEqual({
      methodId: 'karachi',
      asrFactor: 2,
    });
  });

  it('returns null between two countries that share a method', () => {
    expect(findConventionAfterMove('moonsighting', 'GB', 'FR')).toBeNull();
  });

  it('returns null if the user already has the new country’s method', () => {
    expect(findConventionAfterMove('diyanet', 'DE', 'TR')).toBeNull();
  });
});
