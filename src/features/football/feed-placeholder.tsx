import { useLingui } from '@lingui/react/macro';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';

import type { FeedRefreshFailure } from '../../storage';
import { Button, type IconGlyph, ScreenScrollView, StatusView } from '../../ui';
import { FixtureSkeleton } from './fixture-skeleton';
import type { FeedRefresh } from './use-feed-refresh';

export const FAILURE_ICONS: Record<FeedRefreshFailure, IconGlyph> = {
  offline: CloudSlashIcon,
  unavailable: CloudWarningIcon,
  unpublished: CalendarBlankIcon,
};

/** Fills a screen whose content is not cached: the loading state, or the failure with Retry. */
export function FeedPlaceholder({ refresh }: { refresh: FeedRefresh }): ReactNode {
  const { t } = useLingui();
  const { status, isRefreshing, requestRefresh } = refresh;
  if (status === 'loading' || status === 'loaded') {
    return <FixtureSkeleton />;
  }
  const failureTexts = {
    offline: {
      title: t`No internet connection`,
      message: t`Matches need a connection to load the first time. Prayer times and the calendar work offline.`,
    },
    unavailable: {
      title: t`Couldn’t load the matches`,
      message: t`The football service isn’t responding. Try again in a moment.`,
    },
    unpublished: {
      title: t`The season hasn’t started`,
      message: t`Matches appear here once their dates are announced.`,
    },
  };
  return (
    <ScreenScrollView>
      <StatusView icon={FAILURE_ICONS[status]} {...failureTexts[status]}>
        <Button
          icon={ArrowClockwiseIcon}
          label={t`Retry`}
          isBusy={isRefreshing}
          onPress={requestRefresh}
        />
      </StatusView>
    </ScreenScrollView>
  );
}
