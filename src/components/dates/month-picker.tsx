import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CalendarSystem, getDateFields, resolveDateFields } from '../../domain/calendar';
import { clampNumber, createRange } from '../../domain/math';
import { type IsoDate, MONTHS_PER_YEAR } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { Chip, SPACING } from '../../ui';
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

  const yearOptions = createRange(YEARS_PER_PAGE).map((index) => ({
    title: formatNumber(firstYear + index),
    isSelected: firstYear + index === selectedFields.year,
    onPress: (): void => {
      setYear(firstYear + index);
      setIsChoosingYear(false);
    },
  }));
  const monthOptions = createRange(MONTHS_PER_YEAR).map((index) => {
    const fields = { year, month: index + 1, day: selectedFields.day };
    return {
      title: getMonthName(fields.month, calendar),
      isSelected: year === selectedFields.year && fields.month === selectedFields.month,
      onPress: (): void => onSelect(resolveDateFields(fields, calendar, hijriAdjustmentDays)),
    };
  });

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
      <View style={styles.options}>
        {(isChoosingYear ? yearOptions : monthOptions).map((option) => (
          <View key={option.title} style={styles.option}>
            <Chip {...option} role="radio" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1, minWidth: '50%', paddingHorizontal: SPACING.xs },
});
