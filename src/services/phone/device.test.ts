import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { phoneDevice } from './device';

jest.mock('expo-localization');

it('reads the languages, region and clock format', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ar', regionCode: 'SA' },
    { languageCode: null },
    { languageCode: 'en' },
  ]);
  getCalendars.mockReturnValue([{ calendar: 'islamic-umalqura', uses24hourClock: true }]);

  expect(phoneDevice.getLocale()).toEqual({
    languageCodes: ['ar', 'en'],
    regionCode: 'SA',
    uses24HourClock: true,
  });
});

it('reads the zone anew at each call', () => {
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'Asia/Riyadh' }])
    .mockReturnValueOnce([{ timeZone: 'Europe/London' }]);

  expect([phoneDevice.getTimeZone(), phoneDevice.getTimeZone()]).toEqual([
    'Asia/Riyadh',
    'Europe/London',
  ]);
});

it('returns the color scheme to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneDevice.setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
