import { useMemo } from 'react';

import type { Broadcaster, Team } from '../../../contract/feed';
import { listTeams } from '../../domain/football';
import { useStores } from '../store-hooks';
import { useStoreValue } from '../use-store-value';
import type { FeedSnapshot } from './football-stores';

export function useFeedSnapshot(): FeedSnapshot | null {
  return useStoreValue(useStores().getFootballCache().feed, ({ snapshot }) => snapshot);
}

/** Returns null until the fixture's own list has been downloaded. */
export function useFixtureBroadcasters(fixtureId: string): Broadcaster[] | null {
  return useStoreValue(
    useStores().getFootballCache().broadcasts,
    ({ entries }) => entries.find((entry) => entry.fixtureId === fixtureId)?.broadcasters ?? null,
  );
}

export function useLogoImageUri({ logoUrl }: Team): string | null {
  return useStoreValue(useStores().getFootballCache().logos, ({ imageUrisByLogoUrl }) =>
    logoUrl === null ? null : (imageUrisByLogoUrl[logoUrl] ?? null),
  );
}

/** Returns the club that the user filters by; null also if it is not in the cached season. */
export function useSelectedTeam(): Team | null {
  const teamId = useStoreValue(useStores().footballFilter, (filter) => filter.teamId);
  const fixtures = useFeedSnapshot()?.fixtures;
  return useMemo(
    () => listTeams(fixtures ?? []).find(({ id }) => id === teamId) ?? null,
    [fixtures, teamId],
  );
}
