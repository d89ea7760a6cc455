import { screen } from '@testing-library/react-native';

import { buildFeedScenario } from '../support/football';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/render-app';

beforeEach(async () => {
  const runtime = await renderApp(buildFeedScenario());
  runtime.services.feed.status = 'offline';
  await advanceTime(runtime, 5 * 60_000);
  await restartApp(runtime, '/football');
});

it('shows the cached fixtures offline', () => {
  expect(screen.getByRole('button', { name: 'Al-Hilal versus Al-Nassr, 8:30 PM' })).toBeVisible();
});

it('shows the offline banner with the time of the last update', () => {
  expect(screen.getByText('You’re offline. Updated at 1:42 PM')).toBeVisible();
});

it('shows the cached logos offline', () => {
  expect(screen.getByTestId('logo-al-hilal', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the cached broadcasters offline', async () => {
  await pressControl('radio', 'Broadcasts');

  expect(screen.getByText('Thmanyah app')).toBeVisible();
});
