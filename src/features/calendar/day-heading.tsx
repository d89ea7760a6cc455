import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { Button, IconButton, SPACING, Text } from '../../ui';

interface DayHeadingProps {
  date: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayHeading({ date, today, onSelect }: DayHeadingProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  return (
    <View style={styles.heading}>
      <View accessible role="heading" style={styles.dates}>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dates: { flex: 1, paddingStart: SPACING.xs },
});
