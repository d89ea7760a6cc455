import { MS_PER_MINUTE } from '../time';
import type { AlertPrayer, AlertSettings } from './alert-settings';

/** Each is a channel on Android and a sound on iOS. */
export const NOTIFICATION_CHANNELS = [
  'adhan',
  'adhanAlarm',
  'vibration',
  'silent',
  'preAlert',
  'reminder',
  'notice',
] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface NotificationContent {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationRequest extends NotificationContent {
  /** Scheduling an `id` again replaces the earlier request. */
  id: string;
  instant: Date;
  channel: NotificationChannel;
}

const ADHAN_WINDOW_MS = 5 * MS_PER_MINUTE;

/** Returns null if the alert of `prayer` is off. */
export function getAlertChannel(
  prayer: AlertPrayer,
  { prayers, usesAlarmVolume }: AlertSettings,
): NotificationChannel | null {
  const { mode } = prayers[prayer];
  if (mode === 'sound') {
    return usesAlarmVolume ? 'adhanAlarm' : 'adhan';
  }
  return mode === 'off' ? null : mode;
}

export function hasAdhanSound({ channel }: NotificationRequest): boolean {
  return channel === 'adhan' || channel === 'adhanAlarm';
}

/** Returns whether the app plays the full adhan when `request` arrives or is tapped at `now`. */
export function shouldPlayAdhan(request: NotificationRequest, now: Date): boolean {
  return hasAdhanSound(request) && now.getTime() - request.instant.getTime() <= ADHAN_WINDOW_MS;
}

export function areRequestsEqual(first: NotificationRequest, second: NotificationRequest): boolean {
  return (
    first.instant.getTime() === second.instant.getTime() &&
    first.channel === second.channel &&
    first.title === second.title &&
    first.body === second.body &&
    first.path === second.path
  );
}
