import type { NotificationRequest } from '../../domain/alerts';
import type { Services } from '../../services';

/** Dismisses the displayed notifications that match `predicate`. It never rejects. */
export async function dismissNotifications(
  { notifications, logger }: Services,
  predicate: (request: NotificationRequest) => boolean,
): Promise<void> {
  try {
    const requests = (await notifications.listDeliveredRequests()).filter(predicate);
    await Promise.all(requests.map(({ id }) => notifications.dismissNotification(id)));
  } catch (error) {
    logger.logError('Dismissing the notifications failed', error);
  }
}
