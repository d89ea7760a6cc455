import { CALENDAR_SYSTEMS, type CalendarSystem } from '../../src/domain/calendar';
import {
  type CalendarEvent,
  convertToEvent,
  createClockRange,
  createEmptyDraft,
  createPattern,
  type EventDraft,
} from '../../src/domain/events';
import { createRange, getElement } from '../../src/domain/math';
import { addDays } from '../../src/domain/time';

export const TODAY = '2027-01-18';

const FREQUENCIES = ['daily', 'weekly', 'monthlyByDay', 'monthlyByWeekday', 'yearly'] as const;
const MAX_AGE_DAYS = 3652;
// A prime, so that its multiples spread over the whole range of ages.
const AGE_STEP_DAYS = 7919;

function selectCyclically<Value>(values: readonly Value[], index: number): Value {
  return getElement(values, index % values.length);
}

function createSeries(
  index: number,
  calendar: CalendarSystem,
  changes: Partial<EventDraft>,
): CalendarEvent {
  const date = addDays(TODAY, -((index * AGE_STEP_DAYS) % MAX_AGE_DAYS));
  const frequency = selectCyclically(FREQUENCIES, index);
  const draft = {
    ...createEmptyDraft(date, calendar, null),
    ...createClockRange(6 * 60 + (index % 31) * 30, 60),
    title: `Event ${index}`,
    pattern: createPattern(frequency, { date, calendar, hijriAdjustmentDays: 0 }, 0),
    interval: selectCyclically([1, 1, 2], index),
    reminderMinutes: [15],
    ...changes,
  };
  return convertToEvent(draft, { id: `event-${index}`, createdAt: 0, updatedAt: 0 }, 0);
}

/** Endless one-hour series, a fifth of each frequency, begun up to 10 years ago. */
export function createFixedSeries(count: number, calendar: CalendarSystem): CalendarEvent[] {
  return createRange(count).map((index) => createSeries(index, calendar, {}));
}

/** As `createFixedSeries`, in both calendars. A seventh is all-day and a seventh prayer-relative. */
export function createMixedSeries(count: number): CalendarEvent[] {
  return createRange(count).map((index) =>
    createSeries(index, selectCyclically(CALENDAR_SYSTEMS, index), {
      isAllDay: index % 7 === 0,
      timeKind: index % 7 === 1 ? 'prayer' : 'fixed',
    }),
  );
}
