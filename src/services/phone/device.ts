import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import type { DeviceService } from '../device';

export const phoneDevice: DeviceService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getLocale: () => {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode: locales[0].regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    };
  },
  // Hermes caches the zone for `Date` and `Intl`, so only the native value follows a zone change.
  getTimeZone: () => getCalendars()[0].timeZone ?? '',
  setAppearance: (appearance) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  openAppSettings: () => Linking.openSettings(),
};
