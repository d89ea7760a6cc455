import type { CalendarEvent } from '../../src/domain/events';
import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE, UMRAH_TRIP } from './sample-events';
import type { Scenario, ScenarioAction, Scenarios } from './scenario';

const LAST_MONDAY_VISIT: CalendarEvent = {
  ...FAMILY_VISIT,
  start: { year: 1448, month: 8, day: 24 },
  recurrence: { frequency: 'monthlyByWeekday', ordinal: -1, weekday: 1, interval: 1, until: null },
};

const STUDY_GROUP = buildEvent({
  id: 'study-group',
  title: 'Study group',
  time: { kind: 'fixed', startMinuteOfDay: 19 * 60, durationMinutes: 60 },
  recurrence: {
    frequency: 'weekly',
    weekdays: [1, 4],
    firstWeekday: 0,
    interval: 1,
    until: { year: 2028, month: 1, day: 31 },
  },
});

const NIGHT_SHIFT = buildEvent({
  id: 'night-shift',
  title: 'مناوبة ليلية في المستشفى',
  start: { year: 2027, month: 3, day: 8 },
  time: { kind: 'fixed', startMinuteOfDay: 20 * 60, durationMinutes: 10 * 60 },
});

function buildScenario(
  path: string,
  events: CalendarEvent[],
  pressedTestIds: string[] = [],
): Scenario {
  return {
    path: `/events/${path}`,
    seedStores: ({ organizer }) => organizer.saveChanges({ events }),
    actions: pressedTestIds.map((testId) => ({ kind: 'press', testId })),
  };
}

function buildEditorScenario(event: CalendarEvent, pressedTestIds?: string[]): Scenario {
  return buildScenario(`${event.id}/edit`, [event], pressedTestIds);
}

function buildConflictScenario(event: CalendarEvent, otherEvents: CalendarEvent[]): Scenario {
  return buildScenario(`${event.id}/edit`, [event, ...otherEvents], ['save-event']);
}

const TYPE_TITLE: ScenarioAction = { kind: 'type', testId: 'event-title', text: 'Family visit' };

export const EVENT_SCENARIOS: Scenarios = {
  'event-editor-new': buildScenario('new', []),
  'event-editor-series': buildEditorScenario(LAST_MONDAY_VISIT),
  'event-editor-end': {
    ...buildEditorScenario(LAST_MONDAY_VISIT),
    actions: [{ kind: 'scrollTo', testId: 'event-notes' }],
  },
  'event-editor-prayer': buildEditorScenario(QURAN_CIRCLE),
  'event-editor-all-day': buildEditorScenario(UMRAH_TRIP),
  'event-editor-overnight': buildEditorScenario(NIGHT_SHIFT),
  'event-editor-invalid': buildScenario('new', [], ['save-event']),
  'event-editor-discard': {
    path: '/events/new',
    actions: [TYPE_TITLE, { kind: 'press', testId: 'close-screen' }],
  },
  'event-editor-write-failure': {
    ...buildScenario('new', []),
    configureServices: ({ database }) => {
      database.isDiskFull = true;
    },
    actions: [TYPE_TITLE, { kind: 'press', testId: 'save-event' }],
  },
  'event-picker-date': buildEditorScenario(UMRAH_TRIP, ['end-date']),
  'event-picker-time': buildEditorScenario(FAMILY_VISIT, ['start-time']),
  'event-picker-time-24h': {
    ...buildEditorScenario(NIGHT_SHIFT, ['start-time']),
    settings: { timeFormat: '24h' },
  },
  'event-picker-prayer': buildEditorScenario(QURAN_CIRCLE, ['prayer-start']),
  'event-picker-weekly': buildEditorScenario(STUDY_GROUP, ['repeat']),
  'event-picker-monthly': buildEditorScenario(LAST_MONDAY_VISIT, ['repeat']),
  'event-picker-reminder': buildEditorScenario(FAMILY_VISIT, ['add-reminder']),
  'event-picker-reminder-custom': buildEditorScenario(FAMILY_VISIT, [
    'add-reminder',
    'custom-reminder',
  ]),
  'event-conflict-one': buildConflictScenario(LAST_MONDAY_VISIT, [STUDY_GROUP]),
  'event-conflict-several': buildConflictScenario(NIGHT_SHIFT, [
    LAST_MONDAY_VISIT,
    {
      ...QURAN_CIRCLE,
      time: { kind: 'prayer', prayer: 'isha', offsetMinutes: 60, durationMinutes: 45 },
    },
  ]),
  'event-conflict-all-day': buildConflictScenario(UMRAH_TRIP, [
    buildEvent({
      title: 'Book fair',
      start: UMRAH_TRIP.start,
      time: { kind: 'allDay', dayCount: 1 },
    }),
  ]),
  'event-details-series': buildScenario(FAMILY_VISIT.id, [FAMILY_VISIT]),
  'event-details-prayer': buildScenario(QURAN_CIRCLE.id, [
    { ...QURAN_CIRCLE, recurrence: STUDY_GROUP.recurrence },
  ]),
  'event-details-all-day': buildScenario(UMRAH_TRIP.id, [UMRAH_TRIP]),
  'event-details-alerts-blocked': {
    ...buildScenario(UMRAH_TRIP.id, [UMRAH_TRIP]),
    configureServices: ({ notifications }) => {
      notifications.permission = 'blocked';
    },
  },
  'event-details-scope': buildScenario(FAMILY_VISIT.id, [FAMILY_VISIT], ['delete-event']),
  'event-details-undo': buildScenario(
    FAMILY_VISIT.id,
    [FAMILY_VISIT],
    ['delete-event', 'scope-occurrence'],
  ),
  'event-details-missing': buildScenario(FAMILY_VISIT.id, []),
  'event-details-database-error': {
    ...buildScenario(FAMILY_VISIT.id, [FAMILY_VISIT]),
    configureServices: ({ database }) => {
      database.canOpen = false;
    },
  },
};
