import {
  NOTIFICATION_CAPACITY,
  type NotificationRequest,
  planNotifications,
  type ReminderNotification,
} from '../../domain/alerts';
import type { SavedLocation } from '../../domain/cities';
import type { IsoDate } from '../../domain/time';
import { createFormatter } from '../../i18n';
import { getNotificationContent } from '../../i18n/alerts/notification-content';
import type { RuntimeContext } from '../runtime-context';

interface RequestPlan {
  requests: NotificationRequest[];
  lastCompleteDate: IsoDate | null;
}

/** Plans from the current state of the stores, and words the result in the user's language. */
export function planRequests(
  { services, stores, i18n }: RuntimeContext,
  location: SavedLocation,
  reminders: ReminderNotification[],
  now: Date,
): RequestPlan {
  const settings = stores.settings.getState();
  const { testRequest } = stores.alertCommands.getState();
  const testRequests = testRequest && testRequest.instant > now ? [testRequest] : [];
  const { notifications, lastCompleteDate } = planNotifications({
    now,
    location,
    prayerSettings: settings.prayer,
    alertSettings: stores.alertSettings.getState(),
    reminders,
    capacity: NOTIFICATION_CAPACITY[services.device.platform] - testRequests.length,
  });

  const contentContext = { i18n, formatter: createFormatter(i18n, settings), location };
  const plannedRequests = notifications.map((notification) => ({
    id: notification.id,
    instant: notification.instant,
    channel: notification.channel,
    ...getNotificationContent(notification, contentContext),
  }));
  return { requests: [...testRequests, ...plannedRequests], lastCompleteDate };
}
