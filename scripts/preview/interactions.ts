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

function pressLabel(label: string, name?: string): Interaction {
  return { name, locateControl: (page) => page.getByLabel(label, { exact: true }) };
}

function pressBack(name?: string): Interaction {
  return pressTestId('close-screen', name);
}

/** One visit to each screen and its main controls. Each is a first use, with nothing cached. */
export const INTERACTIONS: Interaction[] = [
  pressTestId('next-day', 'Home: next day'),
  pressTestId('tab-calendar', 'Calendar: open'),
  pressTestId('day-2027-01-26', 'Calendar: select a day'),
  pressTestId('switch-calendar', 'Calendar: switch calendars'),
  { ...pressTestId(/^event-event-/, 'Event details: open'), needsEvents: true },
  { ...pressBack('Event details: close'), needsEvents: true },
  pressTestId('new-event', 'Event editor: open'),
  typeText('event-title', 'Family visit', 'Event editor: type'),
  pressTestId('repeat', 'Event editor: open Repeat'),
  pressText('Weekly', 'Event editor: select Weekly'),
  pressTestId('close-picker'),
  pressTestId('save-event', 'Event editor: press Save'),
  { ...pressText('Save anyway', 'Event editor: save despite conflicts'), needsEvents: true },
  pressTestId('search-events', 'Event search: open'),
  typeText('search-field', 'e', 'Event search: type'),
  pressBack(),
  pressTestId('tab-qibla', 'Qibla: open'),
  pressTestId('open-ar', 'Paywall: open'),
  pressBack(),
  pressTestId('tab-tools', 'Tools: open'),
  pressText('Moon', 'Moon: open'),
  pressTestId('moon-day-2027-01-20', 'Moon: select a day'),
  pressBack('Moon: close'),
  pressText('Occasions', 'Occasions: open'),
  pressBack(),
  pressText('Football', 'Football: open'),
  pressText('Results', 'Football: show results'),
  pressTestId(/^fixture-(?!list)/, 'Match: open'),
  pressBack(),
  pressBack(),
  pressText('Timetable', 'Timetable: open'),
  pressTestId('segment-hijri', 'Timetable: switch calendars'),
  pressLabel('Next month', 'Timetable: next month'),
  pressBack(),
  pressText('Tasks', 'Tasks: open'),
  pressBack(),
  pressTestId('studio-card', 'Studio: open'),
  pressTestId(/^element-/, 'Studio: toggle an element'),
  pressTestId('background-lanterns', 'Studio: select a background'),
  pressBack(),
  pressText('Read the Quran', 'Quran page: open'),
  pressLabel('Next page', 'Quran page: turn'),
  pressBack(),
  pressLabel('Quran index', 'Quran index: open'),
  typeText('search-field', 'الرحمن', 'Quran index: search'),
  pressBack(),
  pressTestId('tab-settings', 'Settings: open'),
  pressText('Method', 'Method: open'),
  pressTestId('method-egypt', 'Method: select'),
  pressBack(),
  pressText('Prayer alerts', 'Alerts: open'),
  pressTestId('segment-silent', 'Alerts: change a mode'),
  pressText('Save', 'Alerts: save'),
  pressText('Location', 'Location: open'),
  pressText('Choose a city', 'City search: open'),
  typeText('search-field', 'l', 'City search: type'),
  pressText('London', 'City search: select'),
  pressBack(),
  pressText('Backup and import', 'Backup: open'),
  pressBack(),
  pressText('Language', 'Language: open'),
  pressTestId('option-ar', 'Language: select'),
  pressTestId('tab-index', 'Home: return'),
];
