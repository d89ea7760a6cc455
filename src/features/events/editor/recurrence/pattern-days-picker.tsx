import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFirstWeekday } from '../../../../components';
import { listWeekdays } from '../../../../domain/calendar';
import {
  LAST_ORDINAL,
  type RecurrencePattern,
  WEEKDAY_ORDINALS,
  type WeekdayOrdinal,
} from '../../../../domain/events';
import { DAYS_PER_WEEK, type Weekday } from '../../../../domain/time';
import { useFormatter } from '../../../../i18n';
import { OptionGrid } from '../../../../ui';

// Seven touch targets need this screen width at the default text size.
const MIN_SINGLE_ROW_WIDTH = 360;

interface PatternDaysPickerProps {
  pattern: RecurrencePattern;
  onChange: (pattern: RecurrencePattern) => void;
}

/** The last selected weekday cannot be removed. */
function toggleWeekday(weekdays: Weekday[], weekday: Weekday): Weekday[] {
  if (!weekdays.includes(weekday)) {
    return [...weekdays, weekday];
  }
  return weekdays.length > 1 ? weekdays.filter((value) => value !== weekday) : weekdays;
}

/** Renders nothing for a pattern that has no weekday. */
export function PatternDaysPicker({ pattern, onChange }: PatternDaysPickerProps): ReactNode {
  const { t } = useLingui();
  const { getShortWeekdayName, getWeekdayName } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const rowCount = width >= MIN_SINGLE_ROW_WIDTH * fontScale ? 1 : 2;
  const weekdayGrid = {
    options: listWeekdays(useFirstWeekday()).map((value) => ({
      value,
      title: getShortWeekdayName(value),
      label: getWeekdayName(value),
    })),
    columnCount: Math.ceil(DAYS_PER_WEEK / rowCount),
    testID: 'weekday',
  };
  if (pattern.frequency === 'weekly') {
    return (
      <OptionGrid
        {...weekdayGrid}
        title={t`Days of the week`}
        isMultiple
        selectedValues={pattern.weekdays}
        onSelect={(weekday) =>
          onChange({ ...pattern, weekdays: toggleWeekday(pattern.weekdays, weekday) })
        }
      />
    );
  }
  if (pattern.frequency !== 'monthlyByWeekday') {
    return null;
  }
  return (
    <>
      <OptionGrid<WeekdayOrdinal>
        title={t`Which one in the month`}
        options={[
          { value: 1, title: t`First` },
          { value: 2, title: t`Second` },
          { value: 3, title: t`Third` },
          { value: 4, title: t`Fourth` },
          { value: LAST_ORDINAL, title: t`Last` },
        ]}
        columnCount={Math.ceil(WEEKDAY_ORDINALS.length / rowCount)}
        selectedValues={[pattern.ordinal]}
        onSelect={(ordinal) => onChange({ ...pattern, ordinal })}
        testID="ordinal"
      />
      <OptionGrid
        {...weekdayGrid}
        title={t`Day of the week`}
        selectedValues={[pattern.weekday]}
        onSelect={(weekday) => onChange({ ...pattern, weekday })}
      />
    </>
  );
}
