import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildFeedScenario,
  buildFixture,
  FINISHED,
  LIVE,
  NEOM,
} from '../../../test/support/football';
import { pressButton, pressControl, renderApp, restartApp } from '../../../test/support/render-app';

const HIDDEN = { includeHiddenElements: true };
const NEOM_FIXTURE = buildFixture({
  id: 'neom',
  homeTeam: NEOM,
  kickoff: '2027-01-21T20:30:00+03:00',
});

function renderFixtures(fixtures, scenario) {
  return renderApp(buildFeedScenario({ fixtures }, scenario));
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

async function selectClub(name) {
  await pressButton(/^Filter by club/);
  await pressControl('radio', name);
}

it('groups fixtures as Today and Upcoming, each day with both dates', async () => {
  await renderFixtures([NEOM_FIXTURE, buildFixture()]);

  expect(listHeadings()).toEqual([
    'Saudi Pro League',
    'Today',
    'Monday, 10 Sha’ban · 18 January',
    'Upcoming',
    'Thursday, 13 Sha’ban · 21 January',
  ]);
});

it('dates a fixture by the zone of the phone', async () => {
  await renderFixtures([buildFixture()], { phoneTimeZone: 'Asia/Jakarta' });

  expect(listHeadings().slice(-2)).toEqual(['Upcoming', 'Tuesday, 11 Sha’ban · 19 January']);
});

it.each([
  ['13:00', LIVE, 'Al-Hilal 1, Al-Nassr 0, Live'],
  ['11:00', FINISHED, 'Al-Hilal 2, Al-Nassr 1, Full time'],
  ['09:00', {}, 'Al-Hilal versus Al-Nassr, 9:00 AM, Awaiting result'],
  ['09:00', LIVE, 'Al-Hilal versus Al-Nassr, 9:00 AM, Awaiting result'],
  ['18:00', { status: 'postponed' }, 'Al-Hilal versus Al-Nassr, 6:00 PM, Postponed'],
  ['18:00', {}, 'Al-Hilal versus Al-Nassr, 6:00 PM, Isha at 6:58'],
])('describes at 13:42 a %s fixture with %j', async (time, fields, name) => {
  await renderFixtures([buildFixture({ kickoff: `2027-01-18T${time}:00+03:00`, ...fields })]);

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it('shows an earlier score under Results', async () => {
  await renderFixtures([buildFixture({ ...FINISHED, kickoff: '2027-01-10T20:30:00+03:00' })]);

  await pressControl('radio', 'Results');

  expect(screen.getByTestId('fixture-derby')).toHaveTextContent(/2–1Full time/);
});

it('uses the Arabic names and digits in Arabic', async () => {
  await renderFixtures([buildFixture(FINISHED)], { settings: { language: 'ar' } });

  expect(screen.getByRole('button', { name: 'الهلال ٢, النصر ١, انتهت' })).toBeVisible();
});

it('says when no match is today', async () => {
  await renderFixtures([NEOM_FIXTURE]);

  expect(screen.getByText('No matches today')).toBeVisible();
});

it('explains an empty season', async () => {
  await renderFixtures([]);

  expect(screen.getByRole('heading', { name: 'No upcoming matches' })).toBeVisible();
});

it('mounts only a window of a full season', async () => {
  await renderApp({ path: '/football' });

  expect(screen.getAllByTestId(/^fixture-sample/).length).toBeLessThan(30);
});

it('filters by club', async () => {
  await renderFixtures([buildFixture(), NEOM_FIXTURE]);

  await selectClub('Neom');

  expect(screen.getByRole('button', { name: /versus/ })).toHaveAccessibleName(/^Neom versus/);
});

it('keeps the club after a restart', async () => {
  const runtime = await renderFixtures([NEOM_FIXTURE]);
  await selectClub('Neom');

  await restartApp(runtime, '/football');

  expect(screen.getByRole('button', { name: 'Filter by club: Neom' })).toBeVisible();
});

it('ignores a stored club that has left the league', async () => {
  await renderFixtures([buildFixture()], {
    seedStores: ({ footballFilter }) => footballFilter.updateState({ teamId: 'damac' }),
  });

  expect(screen.getByTestId('fixture-derby')).toBeVisible();
});

it('draws the initial of a club whose logo fails to load', async () => {
  await renderFixtures([buildFixture()]);

  fireEvent(screen.getByTestId('logo-al-hilal', HIDDEN), 'error');

  expect(screen.getByText('H', HIDDEN)).toBeOnTheScreen();
});
