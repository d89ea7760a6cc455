import { screen } from '@testing-library/react-native';

import { buildFixture, NEOM } from '../../../test/support/football';
import { renderApp } from '../../../test/support/render-app';

const NEOM_FIXTURE = buildFixture({ homeTeam: NEOM, kickoff: '2027-01-21T20:30:00+03:00' });

function renderTools(fixtures, teamId = null) {
  const snapshot = { season: '2026-2027', fixtures, rightsHolders: [], updatedAtMs: 0 };
  return renderApp({
    path: '/tools',
    seedStores: ({ footballFilter, getFootballCache }) => {
      getFootballCache().feed.updateState({ snapshot });
      footballFilter.updateState({ teamId });
    },
  });
}

it.each([
  ['Saudi Pro League', []],
  ['2 matches today', [buildFixture(), buildFixture(), NEOM_FIXTURE]],
  ['Next match tomorrow', [buildFixture({ kickoff: '2027-01-19T20:30:00+03:00' })]],
  ['Next match in 3 days', [NEOM_FIXTURE]],
])('shows "%s" from the cache', async (text, fixtures) => {
  await renderTools(fixtures);

  expect(screen.getByText(text)).toBeVisible();
});

it('follows the selected club', async () => {
  await renderTools([buildFixture(), NEOM_FIXTURE], 'neom');

  expect(screen.getByText('Neom · Next match in 3 days')).toBeVisible();
});

it('makes no request before the user opens Football', async () => {
  const { services } = await renderTools([buildFixture()]);

  expect(services.feed.requests).toEqual([]);
});
