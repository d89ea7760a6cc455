import { canMisleadFast } from './alert-settings';

it.each([
  ['fajr', 'sound', 1, true],
  ['fajr', 'sound', -10, false],
  ['maghrib', 'sound', -1, true],
  ['maghrib', 'vibration', -1, true],
  ['maghrib', 'off', -1, false],
  ['maghrib', 'sound', 0, false],
  ['asr', 'sound', -10, false],
])('%s in mode %s at offset %i can mislead a fast: %s', (prayer, mode, offsetMinutes, expected) => {
  expect(canMisleadFast(prayer, { mode, offsetMinutes, preAlertMinutes: null })).toBe(expected);
});
