import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MoonRow } from '../../components/moon/moon-canvas';
import { getDateFields } from '../../domain/calendar';
import { clampNumber } from '../../domain/math';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { createStylesHook, RADIUS, SIZE, SPACING, Text, Touchable, useTheme } from '../../ui';
import type { MoonDay } from './use-moon-days';

const MOON_DIAMETER = 30;
// Applies until the frame is measured.
const MIN_SCREEN_WIDTH = 280;

/** Returns the strip's width, and the largest odd number of touch targets that fit in it. */
export function useStripLayout(): { width: number; dayCount: number } {
  const frame = useSafeAreaFrame();
  const width =
    clampNumber(frame.width, MIN_SCREEN_WIDTH, SIZE.maxContentWidth) - 2 * SIZE.screenMargin;
  const sideDayCount = Math.floor((width / SIZE.touchTarget - 1) / 2);
  return { width, dayCount: 2 * sideDayCount + 1 };
}

interface DayStripProps {
  days: MoonDay[];
  width: number;
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DayStrip({ days, width, selectedDate, today, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles();
  const { direction } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const { hijriAdjustmentDays } = useSetting('prayer');
  const appearances = days.map((day) => day.appearance);
  return (
    <View role="radiogroup" style={styles.strip}>
      {days.map(({ date }) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          aria-label={formatDate(date, calendar, { includesWeekday: true })}
          hasHaptic
          onPress={() => onSelect(date)}
          style={[styles.day, date === selectedDate && styles.selectedDay]}
          testID={`moon-day-${date}`}
        >
          <Text
            variant="caption"
            font={date === selectedDate ? 'semibold' : 'regular'}
            color={date === today ? 'accent' : 'text'}
            isCentered
          >
            {formatNumber(getDateFields(date, calendar, hijriAdjustmentDays).day)}
          </Text>
        </Touchable>
      ))}
      <View style={styles.moons}>
        <MoonRow
          appearances={direction === 'rtl' ? appearances.reverse() : appearances}
          diameter={MOON_DIAMETER}
          width={width}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    paddingTop: MOON_DIAMETER + SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selectedDay: { backgroundColor: colors.surfaceMuted },
  moons: { position: 'absolute', top: SPACING.xs, start: 0, pointerEvents: 'none' },
}));
