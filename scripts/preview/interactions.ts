import type { Locator, Page } from '@playwright/test';

export interface Interaction {
  /** Absent: the step only leads to the next one, and is not reported. */
  name?: string;
  locateControl: (page: Page) => Locator;
  /** Typed into the control. Absent: the control is pressed. */
  text?: string;
  /** Skipped in an empty calendar. */
  needsEvents?: boolean;
}

function pressTestId(testId: string | RegExp, name?: string): Interaction {
  return { name, locateControl: (page) => page.getByTestId(testId) };
}

function pressText(text: string, name?: string): Interaction {
  return { name, locateControl: (page) => page.getByText(text, { exact: true }) };
}

function typeText(testId: string, text: string, name: string): Interaction {
  return { ...pressTestId(testId, name), text };
}

const BACK = pressTestId('close-screen');

/** One visit to each screen and its main control. Each is a first use, with nothing cached. */
export const INTERACTIONS: Interaction[] = [
  pressTestId('next-day', 'Home: next day'),
  pressTestId('tab-calendar', 'Calendar: open'),
  pressTestId('day-2027-01-26', 'Calendar: select a day'),
  pressTestId('switch-calendar', 'Calendar: switch calendars'),
  { ...pressTestId(/^event-event-/, 'Event details: open'), needsEvents: true },
  { ...BACK, needsEvents: true },
  pressTestId('new-event', 'Event editor: open'),
  typeText('event-title', 'Family visit', 'Event editor: type'),
  pressTestId('save-event', 'Event editor: press Save'),
  { ...pressText('Save anyway', 'Event editor: save despite conflicts'), needsEvents: true },
  pressTestId('search-events', 'Event search: open'),
  typeText('search-field', 'e', 'Event search: type'),
  BACK,
  pressTestId('tab-qibla', 'Qibla: open'),
  pressTestId('tab-tools', 'Tools: open'),
  pressText('Moon', 'Moon: open'),
  pressTestId('moon-day-2027-01-20', 'Moon: select a day'),
  BACK,
  pressText('Occasions', 'Occasions: open'),
  BACK,
  pressText('Football', 'Football: open'),
  pressText('Results', 'Football: show results'),
  BACK,
  pressText('Timetable', 'Timetable: open'),
  pressTestId('segment-hijri', 'Timetable: switch calendars'),
  BACK,
  pressText('Tasks', 'Tasks: open'),
  BACK,
  pressTestId('studio-card', 'Studio: open'),
  pressTestId(/^element-/, 'Studio: toggle an element'),
  BACK,
  pressText('Read the Quran', 'Quran page: open'),
  BACK,
  { name: 'Quran index: open', locateControl: (page) => page.getByLabel('Quran index') },
  typeText('search-field', 'الرحمن', 'Quran index: search'),
  BACK,
  pressTestId('tab-settings', 'Settings: open'),
  pressText('Method', 'Method: open'),
  pressTestId('method-egypt', 'Method: select'),
  BACK,
  pressText('Prayer alerts', 'Alerts: open'),
  pressTestId('segment-silent', 'Alerts: change a mode'),
];
