import { getDateFields } from '../calendar';
import { applyDraft, convertToEvent, type RecordMetadata } from './draft-conversion';
import type { CalendarEvent } from './event';
import type { EventDraft } from './event-draft';
import type { ExpansionContext } from './expansion-context';
import { findNearestOccurrence } from './find-occurrences';
import type { Occurrence } from './occurrence';

/** What an edit or a deletion applies to. A single event is its own series. */
export const EDIT_SCOPES = ['occurrence', 'series'] as const;

export type EditScope = (typeof EDIT_SCOPES)[number];

export interface EventChanges {
  events: CalendarEvent[];
  deletedEventIds: string[];
}

/** Returns the changes that delete `occurrence` or its series. A series left empty is deleted. */
export function planDeletion(
  { event, date }: Occurrence,
  scope: EditScope,
  updatedAt: number,
  context: ExpansionContext,
): EventChanges {
  if (scope === 'occurrence' && event.recurrence !== null) {
    const exception = getDateFields(date, event.calendar, context.hijriAdjustmentDays);
    const series = { ...event, exceptions: [...event.exceptions, exception], updatedAt };
    if (findNearestOccurrence(series, date, context) !== null) {
      return { events: [series], deletedEventIds: [] };
    }
  }
  return { events: [], deletedEventIds: [event.id] };
}

/** The stored occurrence or series that the editor changes. */
export interface EditTarget {
  occurrence: Occurrence;
  scope: EditScope;
}

export interface SavePlan {
  /** The event that the draft becomes. */
  event: CalendarEvent;
  changes: EventChanges;
}

/** An edited occurrence leaves its series and becomes a single event with `metadata`, as a new one does. */
export function planSave(
  draft: EventDraft,
  target: EditTarget | null,
  metadata: RecordMetadata,
  context: ExpansionContext,
): SavePlan {
  const { hijriAdjustmentDays } = context;
  const { updatedAt } = metadata;
  if (target?.scope === 'series') {
    const series = applyDraft(target.occurrence.event, draft, updatedAt, hijriAdjustmentDays);
    // A series shortened to its deleted dates alone could never be opened again.
    const isEmpty = findNearestOccurrence(series, draft.date, context) === null;
    const event = isEmpty ? { ...series, exceptions: [] } : series;
    return { event, changes: { events: [event], deletedEventIds: [] } };
  }
  const event = convertToEvent(draft, metadata, hijriAdjustmentDays);
  const { events, deletedEventIds } = target
    ? planDeletion(target.occurrence, 'occurrence', updatedAt, context)
    : { events: [], deletedEventIds: [] };
  return { event, changes: { events: [...events, event], deletedEventIds } };
}
