import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../dev/scenarios/sample-events';
import {
  enterTitle,
  getStoredEvents,
  renderWithEvents,
  selectOptions,
} from '../support/event-editor';
import { pressButton } from '../support/render-app';

/** Saves an event from 10:30 to 11:30 beside one from 10:00 to 11:00. */
async function saveOverlappingEvent() {
  const runtime = await renderWithEvents('/calendar', [buildEvent()]);
  await pressButton('New event');
  enterTitle('Family visit');
  await selectOptions(/^Starts at/, ['AM', 'Hour 10', 'Minute 30']);
  await pressButton('Save');
  return runtime;
}

it('shows what clashes and when', async () => {
  await saveOverlappingEvent();

  expect(screen.getByRole('heading', { name: 'This overlaps another event' })).toBeVisible();
  expect(screen.getByText('On 10 Sha’ban (18 January)')).toBeVisible();
  expect(screen.getByText('Dentist')).toBeVisible();
  expect(screen.getByText('10:00 – 11:00 AM')).toBeVisible();
});

it('saves the event with "Save anyway"', async () => {
  await saveOverlappingEvent();

  await pressButton('Save anyway');

  expect(screen.getByRole('button', { name: 'Family visit, 10:30 – 11:30 AM' })).toBeVisible();
});

it('returns to the unsaved form with "Edit"', async () => {
  const runtime = await saveOverlappingEvent();

  await pressButton('Edit');

  expect(screen.getByDisplayValue('Family visit')).toBeVisible();
  expect(getStoredEvents(runtime)).toEqual([buildEvent()]);
});
