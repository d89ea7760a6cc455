import { act, screen } from '@testing-library/react-native';

import { FOOTBALL_SCENARIOS } from '../../../dev/scenarios/football';
import { buildFeedScenario, buildFixture, LIVE } from '../../../test/support/football';
import { advanceTime, pressButton, renderApp, restartApp } from '../../../test/support/render-app';
import { returnToForeground, setAppState } from '../../../test/support/runtime';

const MINUTE_MS = 60_000;
const LIVE_FIXTURE = buildFixture({ ...LIVE, kickoff: '2027-01-18T13:00:00+03:00' });

function countSeasonRequests({ services }) {
  return services.feed.requests.filter((request) => request.startsWith('fixtures')).length;
}

it('requests the season of the current date', async () => {
  const { services } = await renderApp(buildFeedScenario({}, { now: '2027-08-20T12:00:00+03:00' }));

  expect(services.feed.requests).toContain('fixtures 2027-2028');
});

it('shows a loading state during the first download', async () => {
  await renderApp(buildFeedScenario({ status: 'pending' }));

  expect(screen.getByRole('progressbar', { name: 'Loading matches…' })).toBeVisible();
});

it('shows the cache and its time before the server answers', async () => {
  const runtime = await renderApp(buildFeedScenario());
  runtime.services.feed.status = 'pending';
  runtime.services.clock.fixedInstant = new Date('2027-01-19T09:00:00+03:00');

  await restartApp(runtime, '/football');

  expect(screen.getByText('Updated 10 Sha’ban, 1:42 PM')).toBeVisible();
});

it.each([
  ['offline', 'No internet connection'],
  ['unavailable', 'Couldn’t load the matches'],
  ['notFound', 'The season hasn’t started'],
])('explains the failure %s when nothing is cached', async (status, name) => {
  await renderApp(buildFeedScenario({ status }));

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

it('loads the fixtures on Retry', async () => {
  const { services } = await renderApp(buildFeedScenario({ status: 'offline' }));
  services.feed.status = 'loaded';

  await pressButton('Retry');

  expect(screen.getByTestId('fixture-derby')).toBeVisible();
});

it('reports a Retry that is still offline', async () => {
  await renderApp(buildFeedScenario({ status: 'offline' }));

  await pressButton('Retry');

  expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
});

it('shows in the banner that a Retry is in progress', async () => {
  const { services } = await renderApp(FOOTBALL_SCENARIOS['football-match-offline']);
  services.feed.status = 'pending';

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Retrying…' })).toBeVisible();
});

it('reports a pull to refresh that fails', async () => {
  const { services } = await renderApp(buildFeedScenario());
  services.feed.status = 'unavailable';

  await act(async () => screen.getByTestId('fixture-list').props.refreshControl.props.onRefresh());

  expect(screen.getByText('Couldn’t refresh. Updated at 1:42 PM')).toBeVisible();
});

it('shows a goal of a live match after a minute', async () => {
  const runtime = await renderApp(buildFeedScenario({ fixtures: [LIVE_FIXTURE] }));
  runtime.services.feed.fixtures = [{ ...LIVE_FIXTURE, awayScore: 1 }];

  await advanceTime(runtime, MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Al-Hilal 1, Al-Nassr 1, Live' })).toBeVisible();
});

it('does not call a score live after hours offline', async () => {
  await renderApp(FOOTBALL_SCENARIOS['football-offline']);

  expect(
    screen.getByRole('button', { name: /^Al-Hilal 2, Al-Nassr 1, Not updated/ }),
  ).toBeVisible();
});

it('starts to poll when a kickoff passes', async () => {
  const runtime = await renderApp(buildFeedScenario({}, { now: '2027-01-18T20:29:00+03:00' }));

  await advanceTime(runtime, MINUTE_MS);
  await advanceTime(runtime, MINUTE_MS);

  expect(countSeasonRequests(runtime)).toBe(2);
});

it('does not poll while no match is in progress', async () => {
  const runtime = await renderApp(buildFeedScenario());

  await advanceTime(runtime, 3 * MINUTE_MS);

  expect(countSeasonRequests(runtime)).toBe(1);
});

it('does not poll in the background', async () => {
  const runtime = await renderApp(buildFeedScenario({ fixtures: [LIVE_FIXTURE] }));

  await setAppState('background');
  await advanceTime(runtime, 3 * MINUTE_MS);

  expect(countSeasonRequests(runtime)).toBe(1);
});

it('stops polling when the user leaves Football', async () => {
  const runtime = await renderApp(buildFeedScenario({ fixtures: [LIVE_FIXTURE] }));

  await pressButton('Back');
  await advanceTime(runtime, MINUTE_MS);

  expect(countSeasonRequests(runtime)).toBe(1);
});

it('refreshes on a return to the foreground', async () => {
  const runtime = await renderApp(buildFeedScenario());

  await returnToForeground();

  expect(countSeasonRequests(runtime)).toBe(2);
});
