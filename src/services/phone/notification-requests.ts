import * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import { NOTIFICATION_CHANNELS, type NotificationRequest } from '../../domain/alerts';
import { CHANNEL_STYLES } from './notification-channels';

// The platforms return sounds and triggers in lossy forms, so `data` repeats them. A request with
// other data reads as long overdue, and the next refresh replaces or cancels it.
const dataSchema = v.fallback(
  v.object({
    channel: v.picklist(NOTIFICATION_CHANNELS),
    instant: v.pipe(v.string(), v.isoTimestamp()),
    path: v.pipe(v.string(), v.regex(/^\/(?!\/)/)),
  }),
  { channel: 'notice', instant: '1970-01-01T00:00:00.000Z', path: '/' },
);

function createContent(request: NotificationRequest): Notifications.NotificationContentInput {
  const { title, body, channel, instant, path } = request;
  return { title, body, data: { channel, instant: instant.toISOString(), path } };
}

export function createAndroidRequest(
  request: NotificationRequest,
): Notifications.NotificationRequestInput {
  const { androidId, androidSound, vibrationPattern } = CHANNEL_STYLES[request.channel];
  return {
    identifier: request.id,
    content: {
      ...createContent(request),
      sound: androidSound,
      // Content with neither a sound nor a pattern is posted as silent, whatever its channel.
      ...(vibrationPattern && { vibrate: vibrationPattern }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: request.instant,
      channelId: androidId,
    },
  };
}

export function createIosRequest(
  request: NotificationRequest,
): Notifications.NotificationRequestInput {
  const { id, channel, instant } = request;
  return {
    identifier: id,
    content: {
      ...createContent(request),
      sound: CHANNEL_STYLES[channel].iosSound,
      interruptionLevel: channel === 'notice' ? 'active' : 'timeSensitive',
    },
    // On iOS a DATE trigger becomes an interval, which drifts when the clock is changed.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
      timezone: 'UTC',
      year: instant.getUTCFullYear(),
      month: instant.getUTCMonth() + 1,
      day: instant.getUTCDate(),
      hour: instant.getUTCHours(),
      minute: instant.getUTCMinutes(),
      second: instant.getUTCSeconds(),
    },
  };
}

export function parseSystemRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  const { channel, instant, path } = v.parse(dataSchema, content.data);
  return {
    id: identifier,
    instant: new Date(instant),
    channel,
    title: content.title ?? '',
    body: content.body ?? '',
    path,
  };
}
