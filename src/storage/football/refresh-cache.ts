import { listTeams } from '../../domain/football';
import type { FeedResult, FeedService } from '../../services';
import type { FootballCache } from './football-stores';

/** `unpublished`: the server does not have the season yet. */
export type FeedRefreshFailure = 'offline' | 'unavailable' | 'unpublished';

/** Every failure leaves the cache as it was. */
export type FeedRefreshStatus = 'loaded' | FeedRefreshFailure;

// Four rounds.
const MAX_BROADCAST_ENTRY_COUNT = 36;

function getFailure({ status }: FeedResult<unknown>): FeedRefreshFailure {
  return status === 'offline' ? 'offline' : 'unavailable';
}

export async function refreshSeason(
  cache: FootballCache,
  feed: FeedService,
  season: string,
  now: Date,
): Promise<FeedRefreshStatus> {
  const [fixtures, broadcasters] = await Promise.all([
    feed.fetchFixtures(season),
    feed.fetchBroadcasters(season),
  ]);
  if (fixtures.status === 'notFound' && cache.feed.getState().snapshot?.season !== season) {
    return 'unpublished';
  }
  if (fixtures.status !== 'loaded') {
    return getFailure(fixtures);
  }
  if (broadcasters.status !== 'loaded') {
    return getFailure(broadcasters);
  }
  const snapshot = {
    season,
    fixtures: fixtures.value,
    rightsHolders: broadcasters.value,
    updatedAtMs: now.getTime(),
  };
  return cache.feed.updateState({ snapshot }) ? 'loaded' : 'unavailable';
}

export async function refreshBroadcasts(
  cache: FootballCache,
  feed: FeedService,
  fixtureId: string,
): Promise<FeedRefreshStatus> {
  const result = await feed.fetchBroadcasts(fixtureId);
  if (result.status !== 'loaded') {
    return getFailure(result);
  }
  const entries = [
    { fixtureId, broadcasters: result.value },
    ...cache.broadcasts.getState().entries.filter((entry) => entry.fixtureId !== fixtureId),
  ].slice(0, MAX_BROADCAST_ENTRY_COUNT);
  return cache.broadcasts.updateState({ entries }) ? 'loaded' : 'unavailable';
}

/** Downloads the logos that the cached season lacks, and drops those that it no longer names. */
export async function refreshLogos(cache: FootballCache, feed: FeedService): Promise<void> {
  const teams = listTeams(cache.feed.getState().snapshot?.fixtures ?? []);
  const logoUrls = teams.flatMap(({ logoUrl }) => logoUrl ?? []);
  const cachedUris = cache.logos.getState().imageUrisByLogoUrl;
  if (logoUrls.every((logoUrl) => logoUrl in cachedUris)) {
    return;
  }

  async function loadEntry(logoUrl: string): Promise<[string, string] | null> {
    const cachedUri = cachedUris[logoUrl];
    if (cachedUri !== undefined) {
      return [logoUrl, cachedUri];
    }
    const result = await feed.fetchLogo(logoUrl);
    return result.status === 'loaded' ? [logoUrl, result.value] : null;
  }

  const entries = await Promise.all(logoUrls.map(loadEntry));
  cache.logos.updateState({
    imageUrisByLogoUrl: Object.fromEntries(entries.filter((entry) => entry !== null)),
  });
}
