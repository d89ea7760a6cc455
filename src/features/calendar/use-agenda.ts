import { useDeferredValue, useMemo } from 'react';

import { expandOccurrences, getOccurrenceKey, type Occurrence } from '../../domain/events';
import { listOccasions, type Occasion } from '../../domain/occasions';
import { listTasksOn, type Task } from '../../domain/tasks';
import type { IsoDate } from '../../domain/time';
import { useExpansionContext, useOrganizer, usePhoneTimeZone } from '../../storage';

export type AgendaItem = { key: string } & (
  | { kind: 'occasion'; occasion: Occasion }
  | { kind: 'event'; occurrence: Occurrence }
  | { kind: 'task'; task: Task }
);

/** Returns the occasions, events and tasks of `date`, in that order. */
export function useAgenda(date: IsoDate, today: IsoDate): AgendaItem[] {
  // Deferred, since a save or a changed setting also updates the agendas of covered screens.
  const { events, tasks } = useDeferredValue(useOrganizer());
  const context = useDeferredValue(useExpansionContext());
  const timeZone = usePhoneTimeZone();
  const occurrences = useMemo(
    () => expandOccurrences(events, date, date, context),
    [events, date, context],
  );
  return useMemo(
    () => [
      ...listOccasions(date, date, context.hijriAdjustmentDays).map((occasion): AgendaItem => ({
        kind: 'occasion',
        key: occasion.key,
        occasion,
      })),
      ...occurrences.map((occurrence): AgendaItem => ({
        kind: 'event',
        key: getOccurrenceKey(occurrence),
        occurrence,
      })),
      ...listTasksOn(tasks, date, today, timeZone).map((task): AgendaItem => ({
        kind: 'task',
        key: task.id,
        task,
      })),
    ],
    [context, date, occurrences, tasks, timeZone, today],
  );
}
