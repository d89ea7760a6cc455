import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../ui';
import type { FeedRefresh } from './use-feed-refresh';

/** Not a component: on Android, a scroll view clones this element and makes itself the child. */
export function useRefreshControl(refresh: FeedRefresh): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.requestRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      tintColor={colors.primary}
    />
  );
}
