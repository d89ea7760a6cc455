import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { Button, IconButton, SPACING, Text } from '../../ui';

// At the default text size. With less room, the buttons move below the dates.
const MIN_DATES_WIDTH = 112;

interface DayHeadingProps {
  date: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayHeading({ date, today, onSelect }: DayHeadingProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const minWidth = MIN_DATES_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.heading}>
      <View accessible role="heading" style={[styles.dates, { flexBasis: minWidth }]}>
        <Text font="semibold">{formatDate(date, calendar, { includesWeekday: true })}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(date, getOtherCalendar(calendar), { includesYear: true })}
        </Text>
      </View>
      {date !== today && (
        <Button label={t`Today`} variant="secondary" isCompact onPress={() => onSelect(today)} />
      )}
      <IconButton
        icon={MagnifyingGlassIcon}
        label={t`Search events`}
        onPress={() => router.push('/event-search')}
        testID="search-events"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  dates: { flexGrow: 1, flexShrink: 1, paddingStart: SPACING.xs },
});
