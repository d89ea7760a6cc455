import type { Refresher } from '../refresher';
import type { ReminderSource } from '../reminder-source';
import type { RuntimeContext } from '../runtime-context';

export function startAlertRefresh(
  context: RuntimeContext,
  reminderSources: ReminderSource[],
): Refresher {
  return { refresh: () => Promise.resolve(), stop: () => undefined };
}
