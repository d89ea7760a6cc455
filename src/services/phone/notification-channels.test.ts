import '../../../test/support/mock-expo-notifications';

import * as Notifications from 'expo-notifications';

import { createAndroidChannels, listMutedAndroidChannels } from './notification-channels';

const { NONE, LOW, HIGH } = Notifications.AndroidImportance;

async function getCreatedChannel(id) {
  await createAndroidChannels({});
  return new Map(Notifications.setNotificationChannelAsync.mock.calls).get(id);
}

it.each([
  ['vibration_v1', { sound: null, enableVibrate: true }],
  ['silent_v1', { sound: null, enableVibrate: false }],
  ['adhan_alarm_v1', { audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM } }],
])('creates %s with %j', async (id, expectedOptions) => {
  expect(await getCreatedChannel(id)).toMatchObject(expectedOptions);
});

it.each(['pre_alert_v1', 'reminder_v1'])('leaves %s with the system’s tone', async (id) => {
  expect(await getCreatedChannel(id)).not.toHaveProperty('sound');
});

it.each([
  [{ id: 'adhan_v1', importance: HIGH, sound: 'custom' }, []],
  [{ id: 'adhan_v1', importance: HIGH, sound: null }, ['adhan']],
  [{ id: 'adhan_v1', importance: LOW, sound: 'custom' }, ['adhan']],
  [{ id: 'vibration_v1', importance: HIGH, sound: null, enableVibrate: true }, []],
  [{ id: 'vibration_v1', importance: HIGH, sound: null, enableVibrate: false }, ['vibration']],
  [{ id: 'silent_v1', importance: LOW, sound: null }, []],
  [{ id: 'silent_v1', importance: NONE, sound: null }, ['silent']],
])('for the system channel %j lists %j as muted', async (systemChannel, expectedChannels) => {
  Notifications.getNotificationChannelsAsync.mockResolvedValue([systemChannel]);

  expect(await listMutedAndroidChannels()).toEqual(expectedChannels);
});
