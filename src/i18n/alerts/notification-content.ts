import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type {
  NotificationContent,
  PlannedNotification,
  PrayerNotification,
} from '../../domain/alerts';
import type { SavedLocation } from '../../domain/cities';
import { MS_PER_MINUTE } from '../../domain/time';
import type { Formatter } from '../formatter';
import { getPrayerName } from '../prayer-names';

interface ContentContext {
  i18n: I18n;
  formatter: Formatter;
  location: SavedLocation;
}

function getPrayerTitle(
  prayerName: string,
  offsetMinutes: number,
  { formatDuration }: Formatter,
): MessageDescriptor {
  if (offsetMinutes === 0) {
    return msg`It’s time for ${prayerName}`;
  }
  const duration = formatDuration(Math.abs(offsetMinutes));
  return offsetMinutes < 0
    ? msg`${prayerName} in ${duration}`
    : msg`${prayerName} began ${duration} ago`;
}

function getPrayerContent(
  { instant, time }: PrayerNotification,
  { i18n, formatter, location }: ContentContext,
): NotificationContent {
  const prayerName = i18n.t(getPrayerName(time.name, time.day.date));
  const prayerTime = formatter.formatTime(time.instant, location.timeZone);
  const cityName = location.name[formatter.language];
  const offsetMinutes = (instant.getTime() - time.instant.getTime()) / MS_PER_MINUTE;
  return {
    title: i18n.t(getPrayerTitle(prayerName, offsetMinutes, formatter)),
    body: i18n.t(msg`${prayerName} at ${prayerTime} in ${cityName}`),
    path: '/',
  };
}

export function getNotificationContent(
  notification: PlannedNotification,
  context: ContentContext,
): NotificationContent {
  switch (notification.kind) {
    case 'alert':
    case 'preAlert':
      return getPrayerContent(notification, context);
    case 'reminder':
      return notification.getContent();
    case 'notice':
      return {
        title: context.i18n.t(msg`Open the app to keep your alerts`),
        body: context.i18n.t(msg`The alerts scheduled on this phone are about to run out.`),
        path: '/alerts',
      };
  }
}
