import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { useToday } from '../../components';
import {
  EDIT_SCOPES,
  findNearestOccurrence,
  findOccurrence,
  isEventDate,
  type Occurrence,
} from '../../domain/events';
import { useExpansionContext, useOrganizer } from '../../storage';

// A link can hold anything, so each invalid parameter has a fallback.
const parametersSchema = v.object({
  id: v.fallback(v.string(), ''),
  date: v.fallback(v.nullable(v.pipe(v.string(), v.check(isEventDate))), null),
  scope: v.fallback(v.picklist(EDIT_SCOPES), 'series'),
});

export function useRouteParameters(): v.InferOutput<typeof parametersSchema> {
  return v.parse(parametersSchema, useLocalSearchParams());
}

/** Returns the route's occurrence, or the event's nearest if it has none on that date. */
export function useRouteOccurrence(): Occurrence | null {
  const { id, date } = useRouteParameters();
  const context = useExpansionContext();
  const today = useToday(context.timeZone);
  const event = useOrganizer().events.find((storedEvent) => storedEvent.id === id);
  if (event === undefined) {
    return null;
  }
  const occurrence = date === null ? null : findOccurrence(event, date, context);
  return occurrence ?? findNearestOccurrence(event, date ?? today, context);
}
