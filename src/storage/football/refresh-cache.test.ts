import { createScenarioServices } from '../../../dev/scenarios/scenario';
import { buildFeedScenario, buildFixture, HILAL } from '../../../test/support/football';
import { createStores } from '../stores';
import { refreshBroadcasts, refreshLogos, refreshSeason } from './refresh-cache';

const SEASON = '2026-2027';
const NOW = new Date('2027-01-18T13:00:00+03:00');
const LATER = new Date('2027-01-18T14:00:00+03:00');

let services;
let feed;
let cache;

beforeEach(async () => {
  services = createScenarioServices(buildFeedScenario());
  feed = services.feed;
  cache = createStores(services).getFootballCache();
  await refreshSeason(cache, feed, SEASON, NOW);
});

it.each([
  ['offline', 'offline'],
  ['unavailable', 'unavailable'],
  ['notFound', 'unavailable'],
])('reports the feed failure %s of a cached season as %s', async (failure, expected) => {
  feed.status = failure;

  expect(await refreshSeason(cache, feed, SEASON, LATER)).toBe(expected);
});

it.each(['fetchFixtures', 'fetchBroadcasters'])(
  'keeps the cache if %s fails',
  async (methodName) => {
    feed.fixtures = [];
    feed[methodName] = async () => ({ status: 'unavailable' });

    await refreshSeason(cache, feed, SEASON, LATER);

    expect(cache.feed.getState().snapshot).toMatchObject({
      fixtures: [buildFixture()],
      updatedAtMs: NOW.getTime(),
    });
  },
);

it('reports a new season that the server lacks as unpublished', async () => {
  feed.status = 'notFound';

  expect(await refreshSeason(cache, feed, '2027-2028', LATER)).toBe('unpublished');
});

it('reports a season that it cannot store as unavailable', async () => {
  services.keyValueStore.isDiskFull = true;

  expect(await refreshSeason(cache, feed, SEASON, LATER)).toBe('unavailable');
});

it('discards a damaged cache at the next launch', () => {
  services.keyValueStore.values['football-feed'] =
    '{"version":1,"state":{"snapshot":{"season":7}}}';

  expect(createStores(services).getFootballCache().feed.getState().snapshot).toBeNull();
});

it('does not read the cache at start-up', () => {
  const getString = jest.spyOn(services.keyValueStore, 'getString');

  createStores(services);

  expect(getString).not.toHaveBeenCalledWith('football-feed');
});

it('keeps the broadcasts of at most 36 fixtures', async () => {
  await Promise.all(
    Array.from({ length: 37 }, (_, index) => refreshBroadcasts(cache, feed, `fixture-${index}`)),
  );

  expect(cache.broadcasts.getState().entries.at(-1).fixtureId).toBe('fixture-1');
});

it('downloads a logo once', async () => {
  feed.requests = [];

  await refreshLogos(cache, feed);
  await refreshLogos(cache, feed);

  expect(feed.requests).toEqual(['logo /logos/al-hilal.png']);
});

it('downloads a logo again after a failure', async () => {
  feed.status = 'offline';
  await refreshLogos(cache, feed);
  feed.status = 'loaded';

  await refreshLogos(cache, feed);

  expect(Object.keys(cache.logos.getState().imageUrisByLogoUrl)).toEqual([HILAL.logoUrl]);
});

it('replaces a logo whose URL changed', async () => {
  const logoUrl = '/logos/al-hilal.png?v=2';
  await refreshLogos(cache, feed);
  feed.fixtures = [buildFixture({ homeTeam: { ...HILAL, logoUrl } })];
  await refreshSeason(cache, feed, SEASON, LATER);

  await refreshLogos(cache, feed);

  expect(Object.keys(cache.logos.getState().imageUrisByLogoUrl)).toEqual([logoUrl]);
});
