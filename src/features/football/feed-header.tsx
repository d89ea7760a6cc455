import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../components';
import { getLocalDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { type FeedSnapshot, usePhoneTimeZone, useSetting } from '../../storage';
import { Banner, SPACING, Text } from '../../ui';
import { FAILURE_ICONS } from './feed-placeholder';
import type { FeedRefresh } from './use-feed-refresh';

function useUpdatedText(updatedAt: Date): string {
  const { t } = useLingui();
  const { formatDate, formatTime } = useFormatter();
  const timeZone = usePhoneTimeZone();
  const today = useToday(timeZone);
  const updatedDate = getLocalDate(updatedAt, timeZone);
  const date = formatDate(updatedDate, useSetting('primaryCalendar'));
  const time = formatTime(updatedAt, timeZone);
  return updatedDate === today ? t`Updated at ${time}` : t`Updated ${date}, ${time}`;
}

interface FeedHeaderProps {
  snapshot: FeedSnapshot;
  refresh: FeedRefresh;
  /** Shown at the start of the line that has the time of the update. */
  children: ReactNode;
}

/** Says how old the cached feed is: in a caption, or in a banner if the refresh failed. */
export function FeedHeader({ snapshot, refresh, children }: FeedHeaderProps): ReactNode {
  const { t } = useLingui();
  const updatedText = useUpdatedText(new Date(snapshot.updatedAtMs));
  const { status, isRefreshing, requestRefresh } = refresh;
  const hasFailed = status !== 'loading' && status !== 'loaded';
  const failureMessages = {
    offline: t`You’re offline.`,
    unavailable: t`Couldn’t refresh.`,
    unpublished: t`The new season isn’t published yet.`,
  };
  return (
    <View style={styles.header}>
      {hasFailed && (
        <Banner
          icon={FAILURE_ICONS[status]}
          message={`${failureMessages[status]}\n${updatedText}`}
          actions={[{ label: isRefreshing ? t`Retrying…` : t`Retry`, onPress: requestRefresh }]}
        />
      )}
      <View style={styles.line}>
        {children}
        {!hasFailed && (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {updatedText}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Names the content below a `FeedHeader`. */
export function FeedCaption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" font="semibold" color="textSecondary" style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  caption: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
