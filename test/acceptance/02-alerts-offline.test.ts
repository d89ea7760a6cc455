import '../support/mock-expo-notifications';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { saveAlert } from '../../dev/scenarios/alerts';
import { createPhoneNotifications } from '../../src/services/phone/notifications';
import { pressButton, pressControl, renderApp } from '../support/render-app';

// The system plays the sound once the app is closed, so this check ends at the library's interface.
// test/native/app-configuration.test.ts checks the sounds, permissions and entitlement.

const IDENTIFIER = 'alert:2027-01-19:fajr';
const CONTENT = {
  title: 'It’s time for Fajr',
  body: 'Fajr at 5:18\u00A0AM in Riyadh',
  data: { channel: 'adhan', instant: '2027-01-19T02:18:00.000Z', path: '/' },
};
const VIBRATION_PATTERN = [0, 600, 300, 600, 300, 600];

const EXPECTED_REQUEST = Platform.select({
  ios: {
    identifier: IDENTIFIER,
    content: { ...CONTENT, sound: 'adhan_short.wav', interruptionLevel: 'timeSensitive' },
    trigger: {
      type: 'calendar',
      timezone: 'UTC',
      year: 2027,
      month: 1,
      day: 19,
      hour: 2,
      minute: 18,
      second: 0,
    },
  },
  android: {
    identifier: IDENTIFIER,
    content: { ...CONTENT, sound: 'adhan_full.ogg', vibrate: VIBRATION_PATTERN },
    trigger: { type: 'date', date: new Date('2027-01-19T05:18:00+03:00'), channelId: 'adhan_v1' },
  },
});

const EXPECTED_CHANNEL = Platform.select({
  ios: undefined,
  android: {
    name: 'Adhan alerts',
    importance: Notifications.AndroidImportance.HIGH,
    sound: 'adhan_full.ogg',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN,
    showBadge: false,
  },
});

async function saveFajrSoundOffline() {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  await renderApp({
    seedStores: (stores) => saveAlert(stores, 'fajr', { mode: 'off' }),
    configureServices: (services) => {
      services.device.platform = Platform.OS;
      services.notifications = createPhoneNotifications(services.logger);
    },
  });
  await pressButton('Alert for Fajr: Off');
  await pressControl('radio', 'Adhan');
  await pressButton('Save');
}

it('gives the system the Fajr adhan with no network', async () => {
  await saveFajrSoundOffline();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(EXPECTED_REQUEST);
});

it('creates a channel with the full adhan on Android only', async () => {
  await saveFajrSoundOffline();

  const channelById = new Map(Notifications.setNotificationChannelAsync.mock.calls);
  expect(channelById.get('adhan_v1')).toEqual(EXPECTED_CHANNEL);
});
