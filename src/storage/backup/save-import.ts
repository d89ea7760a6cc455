import type { CalendarEvent } from '../../domain/events';
import type { ImportEntry } from '../../domain/icalendar';
import type { Job } from '../../domain/progress';
import type { Stores } from '../stores';

// SQLite writes synchronously, so one transaction for a large file would freeze the screen.
const EVENTS_PER_TRANSACTION = 1000;

/**
 * Saves the result of `planImport`. Returns false if a write fails. No transaction splits a group,
 * so importing the file again adds exactly what is missing.
 */
export function* saveImport(
  organizer: Pick<Stores['organizer'], 'saveChanges'>,
  groups: ImportEntry[][],
): Job<boolean> {
  let events: CalendarEvent[] = [];
  for (const [index, group] of groups.entries()) {
    for (const event of group.flatMap((entry) => (entry.status === 'added' ? entry.events : []))) {
      events.push(event);
    }
    if (events.length >= EVENTS_PER_TRANSACTION || index === groups.length - 1) {
      if (!organizer.saveChanges({ events })) {
        return false;
      }
      events = [];
      yield (index + 1) / groups.length;
    }
  }
  return true;
}
