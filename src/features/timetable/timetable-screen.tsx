import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarSwitch, MonthPicker, PickerHeader, useToday } from '../../components';
import { addMonths, listMonthDates } from '../../domain/calendar';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';
import {
  ContentColumn,
  Deferred,
  Screen,
  ScreenHeader,
  Sheet,
  SPACING,
  useSheetState,
} from '../../ui';
import { ExportTimetableButton } from '../backup';
import { MonthTable } from './month-table';

export function TimetableScreen(): ReactNode {
  const { t } = useLingui();
  const { formatMonth } = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const today = useToday(useSavedLocation().timeZone);
  const [calendar, setCalendar] = useState(useSetting('primaryCalendar'));
  const [dateInMonth, setDateInMonth] = useState(today);
  const [picker, openPicker] = useSheetState();
  const dates = useMemo(
    () => listMonthDates(dateInMonth, calendar, hijriAdjustmentDays),
    [dateInMonth, calendar, hijriAdjustmentDays],
  );
  // The title names another month at once, and the table follows.
  const tableDates = useDeferredValue(dates);
  const tableCalendar = useDeferredValue(calendar);

  function stepMonth(monthCount: number): void {
    setDateInMonth(addMonths(dateInMonth, monthCount, calendar, hijriAdjustmentDays));
  }

  return (
    <Screen>
      <ScreenHeader title={t`Monthly timetable`}>
        <ExportTimetableButton dates={dates} />
      </ScreenHeader>
      <ContentColumn style={styles.controls}>
        <CalendarSwitch calendar={calendar} onChange={setCalendar} />
        <PickerHeader
          title={formatMonth(dateInMonth, calendar)}
          previousLabel={t`Previous month`}
          nextLabel={t`Next month`}
          onStep={stepMonth}
          onPressTitle={openPicker}
        />
      </ContentColumn>
      <Deferred>
        <MonthTable dates={tableDates} calendar={tableCalendar} today={today} onSwipe={stepMonth} />
      </Deferred>
      <Sheet {...picker} title={t`Choose a month`}>
        <MonthPicker
          date={dateInMonth}
          calendar={calendar}
          onSelect={(date) => {
            setDateInMonth(date);
            picker.onClose();
          }}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
