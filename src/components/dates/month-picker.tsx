import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type CalendarSystem, getDateFields, resolveDateFields } from '../../domain/calendar';
import { clampNumber, createRange } from '../../domain/math';
import { type IsoDate, MONTHS_PER_YEAR } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { OptionGrid } from '../../ui';
import { PickerHeader } from './picker-header';

const YEARS_PER_PAGE = 12;
const YEAR_RANGES: Record<CalendarSystem, [first: number, last: number]> = {
  hijri: [1308, 1631],
  gregorian: [1896, 2207],
};

interface MonthPickerProps {
  date: IsoDate;
  calendar: CalendarSystem;
  /** Receives the same day of the chosen month. */
  onSelect: (date: IsoDate) => void;
}

/** The months of a year. Pressing the year shows a page of years. */
export function MonthPicker({ date, calendar, onSelect }: MonthPickerProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber, getMonthName } = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const selectedFields = getDateFields(date, calendar, hijriAdjustmentDays);
  const [year, setYear] = useState(selectedFields.year);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const firstYear = year - (year % YEARS_PER_PAGE);

  const years = createRange(YEARS_PER_PAGE).map((index) => firstYear + index);
  const months = createRange(MONTHS_PER_YEAR).map((index) => index + 1);

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  function selectMonth(month: number): void {
    onSelect(resolveDateFields({ ...selectedFields, year, month }, calendar, hijriAdjustmentDays));
  }

  function stepYear(step: number): void {
    setYear(
      clampNumber(year + step * (isChoosingYear ? YEARS_PER_PAGE : 1), ...YEAR_RANGES[calendar]),
    );
  }

  return (
    <View>
      <PickerHeader
        title={
          isChoosingYear
            ? `${formatNumber(firstYear)} – ${formatNumber(firstYear + YEARS_PER_PAGE - 1)}`
            : formatNumber(year)
        }
        previousLabel={isChoosingYear ? t`Earlier years` : t`Previous year`}
        nextLabel={isChoosingYear ? t`Later years` : t`Next year`}
        onStep={stepYear}
        onPressTitle={() => setIsChoosingYear(!isChoosingYear)}
      />
      {isChoosingYear ? (
        <OptionGrid
          title={t`Year`}
          isTitleHidden
          options={years.map((value) => ({ value, title: formatNumber(value) }))}
          columnCount={2}
          selectedValues={[selectedFields.year]}
          onSelect={selectYear}
          testID="year"
        />
      ) : (
        <OptionGrid
          title={t`Month`}
          isTitleHidden
          options={months.map((value) => ({ value, title: getMonthName(value, calendar) }))}
          columnCount={2}
          selectedValues={year === selectedFields.year ? [selectedFields.month] : []}
          onSelect={selectMonth}
          testID="month"
        />
      )}
    </View>
  );
}
