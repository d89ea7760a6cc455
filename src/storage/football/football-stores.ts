import * as v from 'valibot';

import {
  type Broadcaster,
  broadcasterSchema,
  type Fixture,
  fixtureSchema,
} from '../../../contract/feed';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';

/** The last season that the server sent. */
export interface FeedSnapshot {
  season: string;
  fixtures: Fixture[];
  rightsHolders: Broadcaster[];
  updatedAtMs: number;
}

export interface FootballCache {
  feed: PersistedStore<{ snapshot: FeedSnapshot | null }>;
  /** The fixtures that the user opened, the latest first. */
  broadcasts: PersistedStore<{ entries: { fixtureId: string; broadcasters: Broadcaster[] }[] }>;
  logos: PersistedStore<{ imageUrisByLogoUrl: Record<string, string> }>;
}

export interface FootballStores {
  /** Reads the cache at the first call, so that start-up does not parse a season. */
  getFootballCache: () => FootballCache;
  footballFilter: PersistedStore<{ teamId: string | null }>;
}

function readCache(persistence: Persistence): FootballCache {
  const broadcastersSchema = v.array(broadcasterSchema);
  const snapshotSchema = v.object({
    season: v.string(),
    fixtures: v.array(fixtureSchema),
    rightsHolders: broadcastersSchema,
    updatedAtMs: v.number(),
  });
  const entrySchema = v.object({ fixtureId: v.string(), broadcasters: broadcastersSchema });
  return {
    feed: createPersistedStore(persistence, {
      key: 'football-feed',
      version: 1,
      schema: v.object({ snapshot: v.fallback(v.nullable(snapshotSchema), null) }),
    }),
    broadcasts: createPersistedStore(persistence, {
      key: 'football-broadcasts',
      version: 1,
      schema: v.object({ entries: v.fallback(v.array(entrySchema), []) }),
    }),
    logos: createPersistedStore(persistence, {
      key: 'football-logos',
      version: 1,
      schema: v.object({ imageUrisByLogoUrl: v.fallback(v.record(v.string(), v.string()), {}) }),
    }),
  };
}

export function createFootballStores(persistence: Persistence): FootballStores {
  let cache: FootballCache | undefined;
  return {
    getFootballCache: () => (cache ??= readCache(persistence)),
    footballFilter: createPersistedStore(persistence, {
      key: 'football-filter',
      version: 1,
      schema: v.object({ teamId: v.fallback(v.nullable(v.string()), null) }),
    }),
  };
}
