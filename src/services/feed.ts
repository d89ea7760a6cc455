import type { Broadcast, Broadcaster, Fixture } from '../../contract/feed';

/** `unavailable` covers a timeout, a server error and a body that is not the expected one. */
export type FeedFailure = 'offline' | 'notFound' | 'unavailable';

export type FeedResult<Value> = { status: 'loaded'; value: Value } | { status: FeedFailure };

/** The football feed. No method rejects. */
export interface FeedService {
  fetchFixtures: (season: string) => Promise<FeedResult<Fixture[]>>;
  fetchBroadcasters: (season: string) => Promise<FeedResult<Broadcaster[]>>;
  fetchBroadcasts: (fixtureId: string) => Promise<FeedResult<Broadcast[]>>;
  /** The value is an image URI that needs no connection. */
  fetchLogo: (logoUrl: string) => Promise<FeedResult<string>>;
}
