import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampNumber } from '../domain/math';
import { calculatePrayerDay, PRAYER_TIME_NAMES } from '../domain/prayer';
import { PRAYER_NAMES } from '../i18n';
import { useSavedLocation, useSetting } from '../storage';
import { Card, Icon, ICON_SIZE, SPACING, Text } from '../ui';
import { ClockTime } from './clock-time';
import { PRAYER_ICONS } from './prayer-icons';
import { useToday } from './use-now';

// The window width that one column needs at a font scale of 1.
const MIN_COLUMN_WIDTH = 95;
const MAX_COLUMN_COUNT = 3;

/** Today's six times under the current settings. */
export function TimesPreview(): ReactNode {
  const { t } = useLingui();
  const location = useSavedLocation();
  const day = calculatePrayerDay(useToday(location.timeZone), location, useSetting('prayer'));
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clampNumber(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  return (
    <Card role="list" aria-label={t`Today’s times`} style={styles.grid}>
      {PRAYER_TIME_NAMES.map((name) => (
        <View
          key={name}
          accessible
          role="listitem"
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View style={styles.name}>
            <Icon glyph={PRAYER_ICONS[name]} color="primary" size={ICON_SIZE.small} />
            <Text variant="caption" color="textSecondary">
              {t(PRAYER_NAMES[name])}
            </Text>
          </View>
          <ClockTime
            instant={day[name]}
            timeZone={location.timeZone}
            variant="bodyLarge"
            font="semibold"
            isCentered
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  cell: { flexGrow: 1, paddingVertical: SPACING.sm },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
