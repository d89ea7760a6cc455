import { useCallback, useEffect, useRef, useState } from 'react';

import { getSeason } from '../../../contract/season';
import { useIsScreenVisible, useNow, useToday } from '../../components';
import { isInProgress } from '../../domain/football';
import { MS_PER_MINUTE } from '../../domain/time';
import { useServices } from '../../services';
import {
  type FeedRefreshStatus,
  refreshBroadcasts,
  refreshLogos,
  refreshSeason,
  useFeedSnapshot,
  usePhoneTimeZone,
  useStores,
} from '../../storage';

export interface FeedRefresh {
  /** The outcome of the latest refresh; `loading` until the screen's first one ends. */
  status: FeedRefreshStatus | 'loading';
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  requestRefresh: () => void;
}

function useRefreshCache(fixtureId: string | undefined): () => Promise<FeedRefreshStatus> {
  const { clock, feed } = useServices();
  const cache = useStores().getFootballCache();
  const season = getSeason(useToday(usePhoneTimeZone()));
  return useCallback(async () => {
    const [seasonStatus, broadcastStatus] = await Promise.all([
      refreshSeason(cache, feed, season, clock.getNow()),
      fixtureId === undefined ? null : refreshBroadcasts(cache, feed, fixtureId),
    ]);
    if (seasonStatus !== 'loaded') {
      return seasonStatus;
    }
    void refreshLogos(cache, feed);
    return broadcastStatus ?? seasonStatus;
  }, [cache, clock, feed, fixtureId, season]);
}

/**
 * Refreshes the season, and the broadcasts of `fixtureId`, whenever the screen becomes visible and
 * each minute while a match is in progress.
 */
export function useFeedRefresh(fixtureId?: string): FeedRefresh {
  const refreshCache = useRefreshCache(fixtureId);
  const isVisible = useIsScreenVisible();
  const now = useNow();
  const hasMatchInProgress = useFeedSnapshot()?.fixtures.some((fixture) =>
    isInProgress(fixture, now),
  );
  const [status, setStatus] = useState<FeedRefresh['status']>('loading');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const runningRefreshRef = useRef<typeof refreshCache | null>(null);

  const startRefresh = useCallback(() => {
    // The same requests are not sent twice at once, so their responses cannot arrive out of order.
    if (runningRefreshRef.current === refreshCache) {
      return;
    }
    runningRefreshRef.current = refreshCache;
    void refreshCache().then((newStatus) => {
      runningRefreshRef.current = null;
      setStatus(newStatus);
      setIsRefreshing(false);
    });
  }, [refreshCache]);

  useEffect(() => {
    if (isVisible) {
      startRefresh();
    }
  }, [isVisible, startRefresh]);

  useEffect(() => {
    if (!isVisible || !hasMatchInProgress) {
      return;
    }
    const intervalId = setInterval(startRefresh, MS_PER_MINUTE);
    return () => clearInterval(intervalId);
  }, [isVisible, hasMatchInProgress, startRefresh]);

  function requestRefresh(): void {
    setIsRefreshing(true);
    startRefresh();
  }

  return { status, isRefreshing, requestRefresh };
}
