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
} from '../../ui';

const STATUS_STYLES = {
  past: { color: 'textSecondary', font: 'regular' },
  next: { color: 'primary', font: 'semibold' },
  upcoming: { color: 'text', font: 'medium' },
} satisfies Record<string, TextProps>;

export type PrayerRowStatus = keyof typeof STATUS_STYLES;

interface PrayerRowProps {
  time: PrayerTime;
  status: PrayerRowStatus;
}

export function PrayerRow({ time: { name, instant, day }, status }: PrayerRowProps): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useFormatter();
  const { timeZone } = useSavedLocation();
  const styles = useStyles();
  const textStyle = STATUS_STYLES[status];
  const isNext = status === 'next';
  const isEstimated = name in day.estimates;
  const prayerName = t(getPrayerName(name, day.date));
  const labelParts = [
    prayerName,
    formatTime(instant, timeZone),
    isEstimated && t`estimated`,
    isNext && t`next`,
  ];
  return (
    <View role="listitem" style={[styles.row, isNext && styles.nextRow]}>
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
        <Text variant="bodyLarge" {...textStyle} style={styles.name}>
          {prayerName}
        </Text>
        {isEstimated && (
          <Icon glyph={ApproximateEqualsIcon} color="accent" size={ICON_SIZE.small} />
        )}
        <ClockTime instant={instant} timeZone={timeZone} variant="bodyLarge" {...textStyle} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  nextRow: { backgroundColor: colors.primaryContainer },
  summary: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  name: { flexGrow: 1 },
}));
