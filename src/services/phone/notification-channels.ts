import * as Notifications from 'expo-notifications';

import { NOTIFICATION_CHANNELS, type NotificationChannel } from '../../domain/alerts';

interface ChannelStyle {
  /** Android never changes a channel's sound or vibration: a new recording needs a new version. */
  androidId: string;
  /** A bundled file, true for the system's tone, or false for no sound. */
  androidSound: string | boolean;
  iosSound: string | boolean;
  vibrationPattern?: number[];
}

const ALERT_VIBRATION_PATTERN = [0, 600, 300, 600, 300, 600];

const ADHAN_STYLE = {
  androidSound: 'adhan_full.ogg',
  // iOS replaces a sound of 30 seconds or more with its default tone.
  iosSound: 'adhan_short.wav',
  vibrationPattern: ALERT_VIBRATION_PATTERN,
};
const TONE_STYLE = { androidSound: true, iosSound: true, vibrationPattern: [0, 250, 250, 250] };

export const CHANNEL_STYLES: Record<NotificationChannel, ChannelStyle> = {
  adhan: { androidId: 'adhan_v1', ...ADHAN_STYLE },
  adhanAlarm: { androidId: 'adhan_alarm_v1', ...ADHAN_STYLE },
  vibration: {
    androidId: 'vibration_v1',
    androidSound: false,
    // iOS vibrates only for a notification that has a sound.
    iosSound: 'silence.wav',
    vibrationPattern: ALERT_VIBRATION_PATTERN,
  },
  silent: { androidId: 'silent_v1', androidSound: false, iosSound: false },
  preAlert: { androidId: 'pre_alert_v1', ...TONE_STYLE },
  reminder: { androidId: 'reminder_v1', ...TONE_STYLE },
  notice: { androidId: 'notice_v1', ...TONE_STYLE },
};

function createChannel(channel: NotificationChannel, name: string): Promise<unknown> {
  const { androidId, androidSound, vibrationPattern } = CHANNEL_STYLES[channel];
  const { ALARM, NOTIFICATION } = Notifications.AndroidAudioUsage;
  return Notifications.setNotificationChannelAsync(androidId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    // An absent `sound` is the system's tone, and only null is silent.
    ...(androidSound !== true && { sound: androidSound === false ? null : androidSound }),
    audioAttributes: { usage: channel === 'adhanAlarm' ? ALARM : NOTIFICATION },
    enableVibrate: vibrationPattern !== undefined,
    ...(vibrationPattern && { vibrationPattern }),
    showBadge: false,
  });
}

export async function createAndroidChannels(
  names: Record<NotificationChannel, string>,
): Promise<void> {
  await Promise.all(NOTIFICATION_CHANNELS.map((channel) => createChannel(channel, names[channel])));
}

function isMuted(
  channel: NotificationChannel,
  { importance, sound, enableVibrate }: Notifications.NotificationChannel,
): boolean {
  if (channel === 'silent') {
    return importance === Notifications.AndroidImportance.NONE;
  }
  const hasEffect = channel === 'vibration' ? enableVibrate : sound !== null;
  // Below the default importance, a channel neither sounds nor vibrates.
  return importance < Notifications.AndroidImportance.DEFAULT || !hasEffect;
}

export async function listMutedAndroidChannels(): Promise<NotificationChannel[]> {
  const systemChannels = await Notifications.getNotificationChannelsAsync();
  return NOTIFICATION_CHANNELS.filter((channel) => {
    const systemChannel = systemChannels.find(({ id }) => id === CHANNEL_STYLES[channel].androidId);
    // Android 7 has no channels.
    return systemChannel !== undefined && isMuted(channel, systemChannel);
  });
}
