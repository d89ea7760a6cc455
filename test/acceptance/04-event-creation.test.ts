import { screen } from '@testing-library/react-native';

import { enterTitle } from '../support/event-editor';
import { pressButton, renderApp, restartApp } from '../support/render-app';

async function createFamilyVisit() {
  const runtime = await renderApp({ path: '/calendar' });
  await pressButton('New event');
  enterTitle('Family visit');
  await pressButton('Save');
  return runtime;
}

it('lists a new event in the Calendar under both dates', async () => {
  await createFamilyVisit();

  expect(screen.getByRole('button', { name: /^Family visit/ })).toBeVisible();
  expect(screen.getByText('Monday, 10 Sha’ban')).toBeVisible();
  expect(screen.getByText('18 January 2027')).toBeVisible();
});

it('shows both dates in its details', async () => {
  await createFamilyVisit();

  await pressButton(/^Family visit/);

  expect(screen.getByText('Monday, 10 Sha’ban 1448')).toBeVisible();
  expect(screen.getByText('18 January 2027')).toBeVisible();
});

it('keeps it after a restart', async () => {
  const runtime = await createFamilyVisit();

  await restartApp(runtime, '/calendar');

  expect(screen.getByRole('button', { name: /^Family visit/ })).toBeVisible();
});
