import * as v from 'valibot';

import { alertSettingsSchema } from './alert-settings-schema';

const STORED_ALERT = { mode: 'vibration', offsetMinutes: -30, preAlertMinutes: 60 };

it('defaults to the adhan on time, with no pre-alert', () => {
  expect(Object.values(v.parse(alertSettingsSchema, {}).prayers)).toEqual(
    Array(5).fill({ mode: 'sound', offsetMinutes: 0, preAlertMinutes: null }),
  );
});

it.each([
  ['mode', 'loud', 'sound'],
  ['offsetMinutes', 31, 0],
  ['offsetMinutes', 1.5, 0],
  ['preAlertMinutes', 5, null],
])('resets only %s when it is %j', (field, storedValue, expectedValue) => {
  const input = { prayers: { fajr: { ...STORED_ALERT, [field]: storedValue } } };

  expect(v.parse(alertSettingsSchema, input).prayers.fajr).toEqual({
    ...STORED_ALERT,
    [field]: expectedValue,
  });
});
