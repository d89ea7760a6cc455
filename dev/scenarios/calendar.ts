import { FAMILY_VISIT, QURAN_CIRCLE, UMRAH_TRIP } from './sample-events';
import { SAMPLE_TASKS } from './sample-tasks';
import type { Scenario, Scenarios } from './scenario';

export const WITH_ORGANIZER_DATA = {
  seedStores: ({ organizer }): void => {
    organizer.saveChanges({
      events: [QURAN_CIRCLE, FAMILY_VISIT, UMRAH_TRIP],
      tasks: SAMPLE_TASKS,
    });
  },
} satisfies Scenario;

const CALENDAR: Scenario = { ...WITH_ORGANIZER_DATA, path: '/calendar' };

function buildSearchScenario(text: string): Scenario {
  return {
    ...WITH_ORGANIZER_DATA,
    path: '/event-search',
    actions: [{ kind: 'type', testId: 'search-field', text }],
  };
}

export const CALENDAR_SCENARIOS: Scenarios = {
  'calendar-hijri': CALENDAR,
  'calendar-gregorian': {
    ...CALENDAR,
    path: '/calendar?date=2027-05-15',
    settings: { primaryCalendar: 'gregorian' },
  },
  'calendar-ramadan': { ...CALENDAR, path: '/calendar?date=2027-03-01' },
  'calendar-empty-day': { path: '/calendar?date=2026-11-12' },
  'calendar-occasion-only': { path: '/calendar?date=2027-02-10' },
  'calendar-month-picker': { ...CALENDAR, actions: [{ kind: 'press', testId: 'month-title' }] },
  'calendar-year-picker': {
    ...CALENDAR,
    actions: [
      { kind: 'press', testId: 'month-title' },
      { kind: 'press', testId: 'picker-title' },
    ],
  },
  'calendar-database-error': {
    path: '/calendar',
    configureServices: ({ database }) => {
      database.canOpen = false;
    },
  },
  'calendar-search': buildSearchScenario(''),
  'calendar-search-results': buildSearchScenario('r'),
  'calendar-search-no-result': buildSearchScenario('dentist'),
  'home-agenda': {
    ...WITH_ORGANIZER_DATA,
    actions: [{ kind: 'scrollTo', testId: 'today-agenda' }],
  },
  'occasions-upcoming': { path: '/occasions', now: '2027-01-25T10:00:00+03:00' },
  'occasions-running': {
    path: '/occasions',
    now: '2027-03-01T10:00:00+03:00',
    settings: { hasOccasionReminders: true },
  },
  'occasions-alerts-blocked': {
    path: '/occasions',
    settings: { hasOccasionReminders: true },
    configureServices: ({ notifications }) => {
      notifications.permission = 'blocked';
    },
  },
};
