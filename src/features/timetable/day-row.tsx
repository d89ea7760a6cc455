import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { type CalendarSystem, getDateFields, getOtherCalendar } from '../../domain/calendar';
import { PRAYER_TIME_NAMES, type PrayerDay } from '../../domain/prayer';
import { FRIDAY, getLocalMinuteOfDay, getWeekday, type IsoDate } from '../../domain/time';
import { getPrayerName, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';
import { createStylesHook, Text, type TextProps } from '../../ui';
import { TableRow } from './table-row';
import { useTableLayout } from './use-table-layout';

const TEXT_STYLES = {
  today: { color: 'onPrimary', font: 'semibold' },
  friday: { color: 'primary', font: 'medium' },
  ordinary: { color: 'text', font: 'regular' },
} satisfies Record<string, TextProps>;

// Three times still fit on a line at this scale.
const MAX_TABLE_FONT_SCALE = 1.5;

interface DayRowProps extends Pick<ViewProps, 'onLayout'> {
  day: PrayerDay;
  calendar: CalendarSystem;
  isToday: boolean;
}

/** Returns the row as one sentence, since a screen reader does not see the column headings. */
function useDayLabel({ day, calendar, isToday }: DayRowProps): string {
  const { t } = useLingui();
  const { formatDate, formatTime } = useFormatter();
  const { timeZone } = useSavedLocation();
  const parts = [
    isToday && t`Today`,
    formatDate(day.date, calendar, { includesWeekday: true }),
    formatDate(day.date, getOtherCalendar(calendar)),
    ...PRAYER_TIME_NAMES.flatMap((name) => [
      `${t(getPrayerName(name, day.date))} ${formatTime(day[name], timeZone)}`,
      name in day.estimates && t`estimated`,
    ]),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Arabic keeps the full month name, since its short form is the same for both Jumadas. */
function useShortDate(date: IsoDate, calendar: CalendarSystem): string {
  const { formatDate, formatNumber, getShortMonthName, language } = useFormatter();
  const { month, day } = getDateFields(date, calendar, useSetting('prayer').hijriAdjustmentDays);
  return language === 'ar'
    ? formatDate(date, calendar)
    : `${formatNumber(day)} ${getShortMonthName(month, calendar)}`;
}

export const DayRow = memo(function DayRow(props: DayRowProps): ReactNode {
  const { day, calendar, isToday, onLayout } = props;
  const { formatNumber, getShortWeekdayName, getTimeParts } = useFormatter();
  const { timeZone } = useSavedLocation();
  const styles = useStyles();
  const { timeVariant } = useTableLayout();
  const label = useDayLabel(props);
  const otherDate = useShortDate(day.date, getOtherCalendar(calendar));
  const dateFields = getDateFields(day.date, calendar, useSetting('prayer').hijriAdjustmentDays);
  const weekday = getWeekday(day.date);
  const weekdayKind = weekday === FRIDAY ? 'friday' : 'ordinary';
  const kind = isToday ? 'today' : weekdayKind;
  const textProps: TextProps = {
    ...TEXT_STYLES[kind],
    variant: timeVariant,
    maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
  };
  return (
    <TableRow
      accessible
      role="listitem"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.row, kind !== 'ordinary' && styles[kind]]}
      dateCell={
        <>
          <Text {...textProps} variant="caption" font="semibold">
            {`${getShortWeekdayName(weekday)} ${formatNumber(dateFields.day)}`}
          </Text>
          <Text variant="micro" font="regular" color={isToday ? 'onPrimary' : 'textSecondary'}>
            {otherDate}
          </Text>
        </>
      }
      renderTimeCell={(name) => (
        <Text {...textProps} isCentered style={name in day.estimates && styles.estimated}>
          {getTimeParts(getLocalMinuteOfDay(day[name], timeZone)).clockTime}
        </Text>
      )}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  // The negative margin hides the first row's line under the header's.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
  today: { backgroundColor: colors.primary },
  friday: { backgroundColor: colors.primaryContainer },
  estimated: { textDecorationLine: 'underline' },
}));
