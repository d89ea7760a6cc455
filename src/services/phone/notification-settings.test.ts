import '../../../test/support/mock-expo-notifications';

import { Linking } from 'react-native';

import { openAndroidSettings } from './notification-settings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));

it('opens the page of a channel', async () => {
  await openAndroidSettings('adhan');

  expect(Linking.sendIntent).toHaveBeenLastCalledWith(
    'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    [
      { key: 'android.provider.extra.APP_PACKAGE', value: 'app.example' },
      { key: 'android.provider.extra.CHANNEL_ID', value: 'adhan_v1' },
    ],
  );
});

it.each([
  ['exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'],
  ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
])('opens the page %s with the action %s', async (page, expectedAction) => {
  await openAndroidSettings(page);

  expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
});
