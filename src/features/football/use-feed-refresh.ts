import { useLingui } from '@lingui/react/macro';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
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
import { useShowToast } from '../../ui';

export interface FeedRefresh {
  /** The outcome of the latest refresh; `loading` until the screen's first one ends. */
  status: FeedRefreshStatus | 'loading';
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  requestRefresh: () => void;
}

type CacheRefresher = () => Promise<FeedRefreshStatus>;

interface RunningRefresh {
  refreshCache: CacheRefresher;
  result: Promise<FeedRefreshStatus>;
}

function useRefreshCache(fixtureId: string | undefined): CacheRefresher {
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
  const { t } = useLingui();
  const showToast = useShowToast();
  const refreshCache = useRefreshCache(fixtureId);
  const isVisible = useIsScreenVisible();
  const now = useNow();
  const hasMatchInProgress = useFeedSnapshot()?.fixtures.some((fixture) =>
    isInProgress(fixture, now),
  );
  const [status, setStatus] = useState<FeedRefresh['status']>('loading');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const runningRefreshRef = useRef<RunningRefresh | null>(null);

  const startRefresh = useCallback(() => {
    // The same requests are not sent twice at once, so their responses cannot arrive out of order.
    if (runningRefreshRef.current?.refreshCache === refreshCache) {
      return runningRefreshRef.current.result;
    }
    const result = refreshCache().then((newStatus) => {
      runningRefreshRef.current = null;
      setStatus(newStatus);
      return newStatus;
    });
    runningRefreshRef.current = { refreshCache, result };
    return result;
  }, [refreshCache]);

  useEffect(() => {
    if (isVisible) {
      void startRefresh();
    }
  }, [isVisible, startRefresh]);

  useEffect(() => {
    if (!isVisible || !hasMatchInProgress) {
      return;
    }
    const intervalId = setInterval(() => void startRefresh(), MS_PER_MINUTE);
    return () => clearInterval(intervalId);
  }, [isVisible, hasMatchInProgress, startRefresh]);

  async function runRequestedRefresh(): Promise<void> {
    setIsRefreshing(true);
    const newStatus = await startRefresh();
    setIsRefreshing(false);
    // Without a connection the request fails at once, and the screen would not change.
    if (status === 'offline' && newStatus === 'offline') {
      showToast({ icon: CloudSlashIcon, message: t`Still no connection. Try again in a while.` });
    }
  }

  return { status, isRefreshing, requestRefresh: () => void runRequestedRefresh() };
}
