import type { Fixture } from '../../contract/feed';
import type { Stores } from '../../src/storage';
import { createSampleFixtures } from '../football/sample-fixtures';
import { SAMPLE_BROADCASTERS, SAMPLE_TEAMS } from '../football/sample-league';
import type { FakeFeed } from '../stand-ins/fake-feed';
import { OSLO } from './locations';
import type { Scenario, Scenarios } from './scenario';

// One match has ended, one is live and one is upcoming.
const NOW = '2027-01-18T18:42:00+03:00';
const CACHED_AT = '2027-01-18T18:20:00+03:00';
const LIVE_FIXTURE_PATH = '/football/sample-17-5';

function seedCache(stores: Stores): void {
  const { feed, logos } = stores.getFootballCache();
  feed.updateState({
    snapshot: {
      season: '2026-2027',
      fixtures: createSampleFixtures(SAMPLE_TEAMS, new Date(CACHED_AT)),
      rightsHolders: SAMPLE_BROADCASTERS,
      updatedAtMs: Date.parse(CACHED_AT),
    },
  });
  const logoUrls = SAMPLE_TEAMS.flatMap(({ logoUrl }) => logoUrl ?? []);
  logos.updateState({ imageUrisByLogoUrl: Object.fromEntries(logoUrls.map((url) => [url, url])) });
}

function buildScenario(status: FakeFeed['status'], scenario: Scenario = {}): Scenario {
  return {
    path: '/football',
    now: NOW,
    configureServices: ({ feed }) => {
      feed.status = status;
    },
    ...scenario,
  };
}

function buildFixturesScenario(createFixtures: () => Fixture[], scenario?: Scenario): Scenario {
  return buildScenario('loaded', {
    configureServices: ({ feed }) => {
      feed.fixtures = createFixtures();
    },
    ...scenario,
  });
}

function buildPress(testId: string): Scenario {
  return { actions: [{ kind: 'press', testId }] };
}

export const FOOTBALL_SCENARIOS: Scenarios = {
  'football-fixtures': buildScenario('loaded'),
  'football-results': buildScenario('loaded', buildPress('segment-results')),
  'football-club-sheet': buildScenario('loaded', {
    seedStores: ({ footballFilter }) => footballFilter.updateState({ teamId: 'al-hilal' }),
    ...buildPress('club-filter'),
  }),
  'football-club': buildScenario('loaded', {
    seedStores: ({ footballFilter }) => footballFilter.updateState({ teamId: 'al-fayha' }),
  }),
  'football-no-logos': buildFixturesScenario(() =>
    createSampleFixtures(
      SAMPLE_TEAMS.map((team) => ({ ...team, logoUrl: null })),
      new Date(NOW),
    ),
  ),
  'football-empty-season': buildFixturesScenario(() => []),
  'football-empty-results': buildFixturesScenario(() => [], buildPress('segment-results')),
  'football-loading': buildScenario('pending'),
  'football-offline': buildScenario('offline', {
    now: '2027-01-18T20:40:00+03:00',
    seedStores: seedCache,
  }),
  'football-offline-no-cache': buildScenario('offline'),
  'football-server-error': buildScenario('unavailable', {
    now: '2027-01-19T12:00:00+03:00',
    seedStores: seedCache,
  }),
  'football-server-error-no-cache': buildScenario('unavailable'),
  'football-unpublished': buildScenario('notFound', {
    now: '2027-07-10T12:00:00+03:00',
    seedStores: seedCache,
  }),
  'football-unpublished-no-cache': buildScenario('notFound'),
  'football-hub': buildScenario('loaded', buildPress('segment-broadcasters')),
  'football-hub-not-covered': buildScenario('loaded', {
    settings: { location: OSLO },
    ...buildPress('segment-broadcasters'),
  }),
  'football-hub-empty': buildScenario('loaded', {
    configureServices: ({ feed }) => {
      feed.broadcasters = [];
    },
    ...buildPress('segment-broadcasters'),
  }),
  'football-match': buildScenario('loaded', { path: LIVE_FIXTURE_PATH }),
  'football-match-offline': buildScenario('offline', {
    path: '/football/sample-17-7',
    seedStores: seedCache,
  }),
  'football-match-unknown': buildScenario('loaded', { path: '/football/unknown' }),
  'football-tile': buildScenario('loaded', { path: '/tools', seedStores: seedCache }),
};
