import { type DeliveryStatus, findDeliveryProblem, getHorizon } from '../../domain/alerts';
import { MS_PER_DAY } from '../../domain/time';
import { getChannelNames } from '../../i18n/alerts/channel-names';
import { type Refresher, serializeTask } from '../refresher';
import type { ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';
import { startAdhanPlayback } from './adhan-playback';
import { collectReminders } from './collect-reminders';
import { dismissNotifications } from './dismiss-notifications';
import { planRequests } from './plan-requests';
import { reconcileRequests } from './reconcile-requests';
import { subscribeToRefreshTriggers } from './refresh-triggers';

const FAILED_STATUS: DeliveryStatus = {
  problem: { kind: 'schedulingFailed' },
  lastCompleteDate: null,
};

/** Returns null, and schedules nothing, until the setup is complete. */
async function refreshNotifications(
  context: RuntimeContext,
  reminderSources: ReminderSource[],
  resendsAll: boolean,
): Promise<DeliveryStatus | null> {
  const { services, stores, i18n } = context;
  const { clock, logger, notifications } = services;
  await notifications.createChannels(getChannelNames(i18n));
  const scheduledRequests = await notifications.listScheduledRequests();
  const { location, isOnboardingComplete } = stores.settings.getState();
  if (location === null || !isOnboardingComplete) {
    return null;
  }

  const now = clock.getNow();
  const horizon = getHorizon(now, location.timeZone);
  const reminders = collectReminders(reminderSources, scheduledRequests, { now, horizon }, logger);
  const { requests, lastCompleteDate } = planRequests(context, location, reminders, now);
  const errors = await reconcileRequests(notifications, {
    plannedRequests: requests,
    scheduledRequests,
    now,
    resendsAll,
  });
  if (errors.length > 0) {
    logger.logError(`The system rejected ${errors.length} notification calls`, errors[0]);
  }
  // Android silently drops new notifications while it displays 25 to 50.
  await dismissNotifications(
    services,
    ({ instant }) => now.getTime() - instant.getTime() > MS_PER_DAY,
  );

  const access = await notifications.getAccess();
  return { problem: findDeliveryProblem(requests, access, errors.length), lastCompleteDate };
}

/** Keeps the system's notifications in step with the stores, and plays the adhan in the foreground. */
export function startAlertRefresh(
  context: RuntimeContext,
  reminderSources: ReminderSource[],
): Refresher {
  const { services, stores } = context;
  // A force-stop clears Android's alarms but not the library's list of them. The app then runs
  // again only when the user opens it, so a background launch can trust that list.
  let canAlarmsBeLost = services.device.platform === 'android';

  const refresh = serializeTask('Refreshing the notifications', services.logger, async () => {
    const resendsAll = canAlarmsBeLost && stores.device.getState().isForeground;
    try {
      const status = await refreshNotifications(context, reminderSources, resendsAll);
      stores.deliveryStatus.setState(status, true);
      if (resendsAll && status?.problem?.kind !== 'schedulingFailed') {
        canAlarmsBeLost = false;
      }
    } catch (error) {
      stores.deliveryStatus.setState(FAILED_STATUS, true);
      throw error;
    }
  });

  const stopFunctions = [
    ...subscribeToRefreshTriggers(stores, reminderSources, () => void refresh()),
    ...startAdhanPlayback(context),
  ];
  return { refresh, stop: () => stopFunctions.forEach((stopSubscription) => stopSubscription()) };
}
