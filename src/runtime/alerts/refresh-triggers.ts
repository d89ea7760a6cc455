import { type Settings, type Stores, subscribeToForeground } from '../../storage';
import type { ReminderSource } from '../reminder-source';

/** The settings that the time or the text of a notification depends on. */
const RELEVANT_SETTINGS: (keyof Settings)[] = [
  'location',
  'prayer',
  'primaryCalendar',
  'hasOccasionReminders',
  'language',
  'digits',
  'timeFormat',
  'isOnboardingComplete',
];

/** Calls `listener` whenever the notifications can be outdated. Returns the unsubscribe functions. */
export function subscribeToRefreshTriggers(
  { alertCommands, alertSettings, device, settings }: Stores,
  reminderSources: ReminderSource[],
  listener: () => void,
): (() => void)[] {
  return [
    alertCommands.subscribe(listener),
    alertSettings.subscribe(listener),
    settings.subscribe((state, previousState) => {
      if (RELEVANT_SETTINGS.some((key) => state[key] !== previousState[key])) {
        listener();
      }
    }),
    device.subscribe((state, previousState) => {
      if (state.timeZone !== previousState.timeZone) {
        listener();
      }
    }),
    subscribeToForeground(device, () => {
      // At launch, `NotificationHost` requests the refresh once the first frame is rendered.
      if (alertCommands.getState().refreshCount > 0) {
        listener();
      }
    }),
    ...reminderSources.map((source) => source.subscribe(listener)),
  ];
}
