import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { SystemSettingsPage } from '../notifications';
import { CHANNEL_STYLES } from './notification-channels';

/** Rejects if this Android version has no such page. */
export function openAndroidSettings(page: SystemSettingsPage): Promise<void> {
  if (page === 'exactAlarms') {
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  }
  if (page === 'batteryOptimization') {
    return Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
  }
  const packageName = Constants.expoConfig?.android?.package;
  if (packageName === undefined) {
    return Linking.openSettings();
  }
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: packageName },
    { key: 'android.provider.extra.CHANNEL_ID', value: CHANNEL_STYLES[page].androidId },
  ]);
}
