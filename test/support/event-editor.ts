import { act, fireEvent, screen } from '@testing-library/react-native';

import { TRANSITION_MS } from '../../src/ui';
import { pressButton, pressControl, renderApp } from './render-app';

export function renderWithEvents(path, events, scenario = {}) {
  return renderApp({
    path,
    seedStores: ({ organizer }) => organizer.saveChanges({ events }),
    ...scenario,
  });
}

export function getStoredEvents({ stores }) {
  return stores.organizer.getState().events;
}

export function enterTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

export async function waitUntilSheetCloses() {
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

/** Opens a picker with the button named `buttonName`, selects each option and closes it. */
export async function selectOptions(buttonName, optionNames) {
  await pressButton(buttonName);
  for (const optionName of optionNames) {
    await pressControl('radio', optionName);
  }
  await pressButton('Done');
  await waitUntilSheetCloses();
}

export async function addReminder(optionName) {
  await pressButton('Add a reminder');
  await pressControl('checkbox', optionName);
  await waitUntilSheetCloses();
}

/** Returns the dates of the Calendar's grid that have an event's dot. */
export function listMarkedDates() {
  return screen
    .getAllByTestId(/^day-\d/)
    .filter(({ props }) => props.accessibilityLabel.includes('has events'))
    .map(({ props }) => props.testID.replace('day-', ''));
}

export async function openNewEvent(scenario, events = []) {
  const runtime = await renderWithEvents('/events/new', events, scenario);
  enterTitle('Lunch');
  return runtime;
}

/** Presses Save and returns the event stored last. */
export async function saveEvent(runtime) {
  await pressButton('Save');
  return getStoredEvents(runtime).at(-1);
}

export async function selectDate(buttonName, dayName) {
  await pressButton(buttonName);
  await pressControl('radio', dayName);
  await waitUntilSheetCloses();
}
