import { NOTIFICATION_CAPACITY } from '../../domain/alerts';
import { getOccurrenceKey, getOccurrencePath, listEventReminders } from '../../domain/events';
import { createFormatter } from '../../i18n';
import { describeEventReminder } from '../../i18n/events';
import { getExpansionContext } from '../../storage';
import type { Reminder, ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';

export function createEventReminderSource({
  services,
  stores,
  i18n,
}: RuntimeContext): ReminderSource {
  function listReminders(now: Date, end: Date): Reminder[] | null {
    // A load of several pages finishes later, and then notifies the subscribers.
    void stores.organizer.loadRecords();
    const { status, events } = stores.organizer.getState();
    const context = getExpansionContext(stores);
    if (status !== 'ready' || context === null) {
      return null;
    }
    const settings = stores.settings.getState();
    const formatter = createFormatter(i18n, settings);
    const capacity = NOTIFICATION_CAPACITY[services.device.platform];
    return listEventReminders(events, { now, end, capacity }, context).map((reminder) => {
      const { occurrence, minutesBefore, instant } = reminder;
      return {
        id: `event:${getOccurrenceKey(occurrence)}:${minutesBefore}`,
        sourceId: `event:${occurrence.event.id}`,
        instant,
        getContent: () => ({
          title: occurrence.event.title,
          body: describeEventReminder(i18n, formatter, reminder, {
            calendar: settings.primaryCalendar,
            timeZone: context.timeZone,
          }),
          path: getOccurrencePath(occurrence),
        }),
      };
    });
  }

  return { listReminders, subscribe: stores.organizer.subscribe };
}
