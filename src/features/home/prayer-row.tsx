import { useLingui } from '@lingui/react/macro';
import { ApproximateEqualsIcon } from 'phosphor-react-native/src/icons/ApproximateEquals';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClockTime, PRAYER_ICONS } from '../../components';
import type { PrayerTime } from '../../domain/prayer';
import { getPrayerName, useFormatter } from '../../i18n';
import { useSavedLocation } from '../../storage';
import {
  createStylesHook,
  Icon,
  ICON_SIZE,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  type TextProps,
  Touchable,
} from '../../ui';
import { AlertModeButton, openPrayerAlert } from '../alerts';
import { useIsStacked } from './use-is-stacked';

const STATUS_STYLES = {
  past: { color: 'textSecondary', font: 'regular' },
  next: { color: 'primary', font: 'semibold' },
  upcoming: { color: 'text', font: 'medium' },
} satisfies Record<string, TextProps>;

export type PrayerRowStatus = keyof typeof STATUS_STYLES;

interface PrayerRowProps {
  time: PrayerTime;
  status: PrayerRowStatus;
  /** Shown beside the name. */
  note?: string;
}

export function PrayerRow(props: PrayerRowProps): ReactNode {
  const styles = useStyles();
  const { name } = props.time;
  const isNext = props.status === 'next';
  const rowStyle = [styles.row, isNext && styles.nextRow];
  if (name === 'sunrise') {
    return (
      <View role="listitem" style={[rowStyle, styles.rowWithoutAlert]}>
        <PrayerSummary {...props} />
      </View>
    );
  }
  // The row enlarges the button's touch target. A screen reader focuses the summary and the button.
  return (
    <Touchable
      role="listitem"
      accessible={false}
      tabIndex={-1}
      onPress={() => openPrayerAlert(name)}
      style={rowStyle}
    >
      <PrayerSummary {...props} />
      <AlertModeButton prayer={name} color={isNext ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
}

function PrayerSummary({ time: { name, instant, day }, status, note }: PrayerRowProps): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useFormatter();
  const { timeZone } = useSavedLocation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const textStyle = STATUS_STYLES[status];
  const isNext = status === 'next';
  const isEstimated = name in day.estimates;
  const prayerName = t(getPrayerName(name, day.date));
  const labelParts = [
    prayerName,
    formatTime(instant, timeZone),
    note,
    isEstimated && t`estimated`,
    isNext && t`next`,
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.summary}
    >
      <Icon
        glyph={PRAYER_ICONS[name]}
        color={textStyle.color}
        weight={isNext ? 'fill' : 'regular'}
      />
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <View style={styles.name}>
          <Text variant="bodyLarge" {...textStyle}>
            {prayerName}
          </Text>
          {note !== undefined && (
            <Text variant="micro" color={isNext ? 'primary' : 'accent'}>
              {note}
            </Text>
          )}
        </View>
        <View style={styles.time}>
          {isEstimated && (
            <Icon glyph={ApproximateEqualsIcon} color="accent" size={ICON_SIZE.small} />
          )}
          <ClockTime instant={instant} timeZone={timeZone} variant="bodyLarge" {...textStyle} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  nextRow: { backgroundColor: colors.primaryContainer },
  rowWithoutAlert: { paddingEnd: SIZE.touchTarget },
  summary: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedContent: { flex: 1, paddingVertical: SPACING.md },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
