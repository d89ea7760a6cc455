import { areRequestsEqual, type NotificationRequest } from '../../domain/alerts';
import { MS_PER_MINUTE } from '../../domain/time';
import type { NotificationService } from '../../services';

// Doze can defer a due alarm, and canceling its request in that interval would lose the alert.
const DELIVERY_GRACE_MS = 15 * MS_PER_MINUTE;

interface Reconciliation {
  /** Sent in this order. */
  plannedRequests: NotificationRequest[];
  scheduledRequests: NotificationRequest[];
  now: Date;
  /** Also sends the requests that the system already lists unchanged. */
  resendsAll: boolean;
}

function isAwaitingDelivery({ instant }: NotificationRequest, now: Date): boolean {
  const delayMs = now.getTime() - instant.getTime();
  return delayMs >= 0 && delayMs < DELIVERY_GRACE_MS;
}

/**
 * Makes the system hold `plannedRequests`. A planned request is replaced in place and never
 * canceled first, so an interruption loses no alert. Returns the errors of the rejected calls.
 */
export async function reconcileRequests(
  notifications: NotificationService,
  { plannedRequests, scheduledRequests, now, resendsAll }: Reconciliation,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const plannedIds = new Set(plannedRequests.map(({ id }) => id));
  const scheduledById = new Map(scheduledRequests.map((request) => [request.id, request]));

  async function cancelRequest(id: string): Promise<void> {
    await notifications.cancelRequest(id).catch((error: unknown) => errors.push(error));
  }

  // Before scheduling, since iOS silently discards the requests above its capacity.
  for (const request of scheduledRequests) {
    if (!plannedIds.has(request.id) && !isAwaitingDelivery(request, now)) {
      await cancelRequest(request.id);
    }
  }

  for (const request of plannedRequests) {
    const scheduledRequest = scheduledById.get(request.id);
    const isOutdated =
      scheduledRequest !== undefined && !areRequestsEqual(scheduledRequest, request);
    if (scheduledRequest !== undefined && !isOutdated && !resendsAll) {
      continue;
    }
    try {
      await notifications.scheduleRequest(request);
    } catch (error) {
      errors.push(error);
      // An adhan at another city's time could end a fast early.
      if (isOutdated) {
        await cancelRequest(request.id);
      }
    }
  }
  return errors;
}
