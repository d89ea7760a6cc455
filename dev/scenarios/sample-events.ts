import type { CalendarEvent } from '../../src/domain/events';

const CREATION_EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');

/** By default: a single event on the scenarios' date, 2027-01-18, from 10:00 to 11:00. */
export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: 'dentist',
    title: 'Dentist',
    notes: '',
    calendar: 'gregorian',
    start: { year: 2027, month: 1, day: 18 },
    time: { kind: 'fixed', startMinuteOfDay: 10 * 60, durationMinutes: 60 },
    recurrence: null,
    exceptions: [],
    reminderMinutes: [],
    createdAt: CREATION_EPOCH_MS,
    updatedAt: CREATION_EPOCH_MS,
    ...overrides,
  };
}

/** Every Monday, 20 minutes after Asr. */
export const QURAN_CIRCLE = buildEvent({
  id: 'quran-circle',
  title: 'Quran circle',
  start: { year: 2027, month: 1, day: 11 },
  time: { kind: 'prayer', prayer: 'asr', offsetMinutes: 20, durationMinutes: 45 },
  recurrence: { frequency: 'weekly', weekdays: [1], firstWeekday: 0, interval: 1, until: null },
});

/** On the 10th of each Hijri month, from 19:30 to 21:00. */
export const FAMILY_VISIT = buildEvent({
  id: 'family-visit',
  title: 'Family visit',
  notes: 'Bring dates and coffee. Pick up Grandmother on the way.',
  calendar: 'hijri',
  start: { year: 1448, month: 8, day: 10 },
  time: { kind: 'fixed', startMinuteOfDay: 19 * 60 + 30, durationMinutes: 90 },
  recurrence: { frequency: 'monthlyByDay', interval: 1, until: null },
  reminderMinutes: [15, 1440],
});

/** All day, from 2027-01-28 to 2027-01-30. */
export const UMRAH_TRIP = buildEvent({
  id: 'umrah-trip',
  title: 'Umrah trip',
  start: { year: 2027, month: 1, day: 28 },
  time: { kind: 'allDay', dayCount: 3 },
  reminderMinutes: [1440],
});
