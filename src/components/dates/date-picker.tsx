import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { usePhoneTimeZone, useSetting } from '../../storage';
import { SwipeArea } from '../../ui';
import { TabularCalendarNote } from '../tabular-calendar-note';
import { useToday } from '../use-now';
import { CalendarSwitch } from './calendar-switch';
import { MonthGrid } from './month-grid';
import { MonthPicker } from './month-picker';
import { PickerHeader } from './picker-header';

interface DatePickerProps {
  date: IsoDate | null;
  minimumDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** Picks a date in either calendar. It is the content of a `Sheet`. */
export function DatePicker({ date, minimumDate, onSelect }: DatePickerProps): ReactNode {
  const { t } = useLingui();
  const { formatMonth } = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const today = useToday(usePhoneTimeZone());
  const [calendar, setCalendar] = useState(useSetting('primaryCalendar'));
  const [monthDate, setMonthDate] = useState(date ?? minimumDate ?? today);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const gridDate = useDeferredValue(monthDate);
  const gridCalendar = useDeferredValue(calendar);

  function stepMonth(step: number): void {
    setMonthDate(addMonths(monthDate, step, calendar, hijriAdjustmentDays));
  }

  function selectMonth(dateInMonth: IsoDate): void {
    setMonthDate(dateInMonth);
    setIsChoosingMonth(false);
  }

  return (
    <>
      <CalendarSwitch calendar={calendar} onChange={setCalendar} />
      {isChoosingMonth ? (
        <MonthPicker key={calendar} date={monthDate} calendar={calendar} onSelect={selectMonth} />
      ) : (
        <View style={styles.month}>
          <PickerHeader
            title={formatMonth(monthDate, calendar)}
            previousLabel={t`Previous month`}
            nextLabel={t`Next month`}
            onStep={stepMonth}
            onPressTitle={() => setIsChoosingMonth(true)}
          />
          <SwipeArea onSwipe={stepMonth} testID="picker-swipe">
            <MonthGrid
              monthDate={gridDate}
              calendar={gridCalendar}
              selectedDate={date}
              minimumDate={minimumDate}
              onSelect={onSelect}
            />
          </SwipeArea>
        </View>
      )}
      <TabularCalendarNote date={monthDate} />
    </>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks, so that the buttons stay in place from month to month.
  month: { minHeight: 394 },
});
