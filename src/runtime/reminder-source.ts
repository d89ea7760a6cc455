/** One notification before an event or an occasion. */
export interface Reminder {
  /** Deterministic, and unique among all reminders. */
  id: string;
  /** Shared by the reminders of one event. */
  sourceId: string;
  instant: Date;
  /** Called only for the reminders that fit the platform's capacity. `path` is the route that a tap opens. */
  getContent: () => { title: string; body: string; path: string };
}

export interface ReminderSource {
  /**
   * Returns the reminders after `now` and up to `end`, and each event's next reminder however
   * distant. Returns null if the source cannot be read; its scheduled reminders must then be kept.
   */
  listReminders: (now: Date, end: Date) => Reminder[] | null;
  /** Calls `listener` when the source's own data changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
