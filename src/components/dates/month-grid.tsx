import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type CalendarSystem,
  listMonthDates,
  listWeekdays,
  splitIntoWeeks,
} from '../../domain/calendar';
import { FRIDAY, type IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { usePhoneTimeZone, useSetting } from '../../storage';
import { createStylesHook, RADIUS, SPACING, Text } from '../../ui';
import { useToday } from '../use-now';
import { DayCell } from './day-cell';
import { useFirstWeekday } from './use-first-weekday';

// The longest Arabic weekday name then just fits a column of the narrowest screen.
const MAX_WEEKDAY_FONT_SCALE = 1.1;

interface MonthGridProps {
  /** Any date of the month to show. */
  monthDate: IsoDate;
  calendar: CalendarSystem;
  selectedDate: IsoDate | null;
  /** Earlier dates are disabled. */
  minimumDate?: IsoDate;
  occasionDates?: ReadonlySet<IsoDate>;
  /** The dates that have an event or a task. */
  entryDates?: ReadonlySet<IsoDate>;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({
  monthDate,
  calendar,
  selectedDate,
  minimumDate = '',
  occasionDates,
  entryDates,
  onSelect,
}: MonthGridProps): ReactNode {
  const { formatMonth } = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const styles = useStyles();
  const today = useToday(usePhoneTimeZone());
  const weeks = splitIntoWeeks(
    listMonthDates(monthDate, calendar, hijriAdjustmentDays),
    useFirstWeekday(),
  );
  const hasOccasion = (date?: IsoDate | null): boolean => occasionDates?.has(date ?? '') ?? false;
  return (
    <View role="radiogroup" aria-label={formatMonth(monthDate, calendar)} style={styles.grid}>
      <WeekdayHeader />
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((date, index) => (
            <View
              key={index}
              style={[
                styles.column,
                hasOccasion(date) && styles.occasionBand,
                !hasOccasion(week[index - 1]) && styles.bandStart,
                !hasOccasion(week[index + 1]) && styles.bandEnd,
              ]}
            >
              {date !== null && (
                <DayCell
                  date={date}
                  calendar={calendar}
                  hijriAdjustmentDays={hijriAdjustmentDays}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  isDisabled={date < minimumDate}
                  hasOccasion={hasOccasion(date)}
                  hasEntry={entryDates?.has(date) ?? false}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function WeekdayHeader(): ReactNode {
  const { getShortWeekdayName } = useFormatter();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.week, styles.header]}>
      {listWeekdays(useFirstWeekday()).map((weekday) => (
        <Text
          key={weekday}
          variant="micro"
          font="semibold"
          color={weekday === FRIDAY ? 'primary' : 'textSecondary'}
          isCentered
          maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
          numberOfLines={1}
          style={styles.column}
        >
          {getShortWeekdayName(weekday)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: 2 },
  header: { paddingVertical: SPACING.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  occasionBand: { backgroundColor: colors.accentContainer },
  bandStart: { borderTopStartRadius: RADIUS.control, borderBottomStartRadius: RADIUS.control },
  bandEnd: { borderTopEndRadius: RADIUS.control, borderBottomEndRadius: RADIUS.control },
}));
