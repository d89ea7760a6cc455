import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type CalendarSystem, getDateFields, getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { createStylesHook, RADIUS, SIZE, Text, Touchable } from '../../ui';

const DOT_SIZE = 5;
// Seven columns leave no room for more.
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: IsoDate;
  calendar: CalendarSystem;
  hijriAdjustmentDays: number;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  hasOccasion: boolean;
  hasEntry: boolean;
  onSelect: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  calendar,
  hijriAdjustmentDays,
  isToday,
  isSelected,
  isDisabled,
  hasOccasion,
  hasEntry,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatNumber, getShortMonthName } = useFormatter();
  const styles = useStyles();
  const otherCalendar = getOtherCalendar(calendar);
  const { month: otherMonth, day: otherDay } = getDateFields(
    date,
    otherCalendar,
    hijriAdjustmentDays,
  );
  const labelParts = [
    formatDate(date, calendar, { includesWeekday: true }),
    formatDate(date, otherCalendar),
    isToday && t`Today`,
    hasOccasion && t`has an occasion`,
    hasEntry && t`has events or tasks`,
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      hasHaptic
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
      testID={`day-${date}`}
    >
      <Text
        variant="bodyLarge"
        font="medium"
        color={isSelected ? 'onPrimary' : 'text'}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.day}
      >
        {formatNumber(getDateFields(date, calendar, hijriAdjustmentDays).day)}
      </Text>
      <Text
        variant="micro"
        font={otherDay === 1 ? 'semibold' : 'regular'}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={otherDay === 1 ? 1 : MAX_FONT_SCALE}
        numberOfLines={1}
        style={styles.otherDay}
      >
        {otherDay === 1 ? getShortMonthName(otherMonth, otherCalendar) : formatNumber(otherDay)}
      </Text>
      <View style={styles.dots}>
        {hasOccasion && (
          <View style={[styles.dot, styles.occasionDot, isSelected && styles.selectedDot]} />
        )}
        {hasEntry && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    minHeight: SIZE.row,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Digits have no marks, so they need no taller line in Arabic.
  day: { lineHeight: 24 },
  otherDay: { lineHeight: 15 },
  dots: { height: DOT_SIZE, flexDirection: 'row', justifyContent: 'center', gap: 3, marginTop: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  occasionDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
