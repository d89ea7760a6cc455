import type { NotificationRequest, ReminderNotification } from '../../domain/alerts';
import type { Logger } from '../../services';
import type { Reminder, ReminderSource } from '../reminder-source';

interface PlanInterval {
  now: Date;
  horizon: Date;
}

/** A source that throws counts as unreadable, so that it cannot stop the prayer alerts. */
function readSource(
  source: ReminderSource,
  { now, horizon }: PlanInterval,
  logger: Logger,
): Reminder[] | null {
  try {
    return source.listReminders(now, horizon);
  } catch (error) {
    logger.logError('Listing the reminders failed', error);
    return null;
  }
}

/** Each gets its own `sourceId`, and with it the priority of an event's next reminder. */
function recoverReminders(scheduledRequests: NotificationRequest[], idPrefix: string): Reminder[] {
  return scheduledRequests
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ id, instant, title, body, path }) => ({
      id: id.slice(idPrefix.length),
      sourceId: id,
      instant,
      getContent: () => ({ title, body, path }),
    }));
}

/** Returns the reminders of `sources`. An unreadable source keeps those in `scheduledRequests`. */
export function collectReminders(
  sources: ReminderSource[],
  scheduledRequests: NotificationRequest[],
  interval: PlanInterval,
  logger: Logger,
): ReminderNotification[] {
  return sources.flatMap((source, sourceIndex) => {
    const idPrefix = `reminder:${sourceIndex}:`;
    const reminders =
      readSource(source, interval, logger) ?? recoverReminders(scheduledRequests, idPrefix);
    return reminders.map((reminder) => ({
      ...reminder,
      kind: 'reminder',
      id: idPrefix + reminder.id,
      channel: 'reminder',
    }));
  });
}
