import type { PrayerDay, PrayerTime } from '../prayer';
import { MS_PER_MINUTE } from '../time';
import { ALERT_PRAYERS, type AlertSettings } from './alert-settings';
import { getAlertChannel, type NotificationChannel } from './notification-request';

export interface PrayerNotification {
  kind: 'alert' | 'preAlert';
  id: string;
  instant: Date;
  channel: NotificationChannel;
  time: PrayerTime;
}

function createNotification(
  kind: PrayerNotification['kind'],
  time: PrayerTime,
  offsetMinutes: number,
  channel: NotificationChannel,
): PrayerNotification {
  return {
    kind,
    // The prayer's own date, since an Isha after midnight can share its local date with the next.
    id: `${kind}:${time.day.date}:${time.name}`,
    instant: new Date(time.instant.getTime() + offsetMinutes * MS_PER_MINUTE),
    channel,
    time,
  };
}

/** Returns the alerts and pre-alerts of `day`. A prayer that is off has neither. */
export function listPrayerNotifications(
  day: PrayerDay,
  settings: AlertSettings,
): PrayerNotification[] {
  return ALERT_PRAYERS.flatMap((name) => {
    const channel = getAlertChannel(name, settings);
    if (channel === null) {
      return [];
    }
    const { offsetMinutes, preAlertMinutes } = settings.prayers[name];
    const time = { name, instant: day[name], day };
    const alert = createNotification('alert', time, offsetMinutes, channel);
    return preAlertMinutes === null
      ? [alert]
      : [createNotification('preAlert', time, offsetMinutes - preAlertMinutes, 'preAlert'), alert];
  });
}
