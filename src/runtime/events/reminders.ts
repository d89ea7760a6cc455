import type { ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';

export function createEventReminderSource(context: RuntimeContext): ReminderSource {
  return { listReminders: () => [], subscribe: () => () => undefined };
}
