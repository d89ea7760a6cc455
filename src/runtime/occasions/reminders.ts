import type { ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';

export function createOccasionReminderSource(context: RuntimeContext): ReminderSource {
  return { listReminders: () => [], subscribe: () => () => undefined };
}
