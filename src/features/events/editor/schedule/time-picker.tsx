import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../../domain/math';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../domain/time';
import { useFormatter } from '../../../../i18n';
import { useSetting } from '../../../../storage';
import { OptionGrid, SegmentedControl, SPACING, Stepper } from '../../../../ui';

const NOON_MINUTE_OF_DAY = MINUTES_PER_DAY / 2;
const MINUTE_STEP = 5;
const COLUMN_COUNT = 6;

interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** The system's picker would follow the phone's language, digits and clock format, not the app's. */
export function TimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactNode {
  const { t } = useLingui();
  const { formatDigits, formatMinuteOfDay, getTimeParts } = useFormatter();
  const hasDayPeriods = useSetting('timeFormat') === '12h';
  const periodMinutes = hasDayPeriods ? NOON_MINUTE_OF_DAY : MINUTES_PER_DAY;
  const minuteOfPeriod = minuteOfDay % periodMinutes;
  const periodStart = minuteOfDay - minuteOfPeriod;
  const minute = minuteOfDay % MINUTES_PER_HOUR;

  const hourOptions = createRange(periodMinutes / MINUTES_PER_HOUR).map((value) => {
    const [hourText = ''] = getTimeParts(value * MINUTES_PER_HOUR).clockTime.split(':');
    return { value, title: hourText, label: t`Hour ${hourText}` };
  });
  const minuteOptions = createRange(MINUTES_PER_HOUR / MINUTE_STEP).map((index) => {
    const value = index * MINUTE_STEP;
    const minuteText = formatDigits(String(value).padStart(2, '0'));
    return { value, title: minuteText, label: t`Minute ${minuteText}` };
  });

  return (
    <>
      <OptionGrid
        title={t`Hour`}
        options={hourOptions}
        columnCount={COLUMN_COUNT}
        selectedValues={[Math.floor(minuteOfPeriod / MINUTES_PER_HOUR)]}
        onSelect={(hour) => onChange(periodStart + hour * MINUTES_PER_HOUR + minute)}
        testID="hour"
      />
      <OptionGrid
        title={t`Minute`}
        options={minuteOptions}
        columnCount={COLUMN_COUNT}
        selectedValues={[minute]}
        onSelect={(selectedMinute) => onChange(minuteOfDay - minute + selectedMinute)}
        testID="minute"
      />
      <View style={styles.footer}>
        <Stepper
          label={t`the time by a minute`}
          value={minuteOfDay}
          valueText={formatMinuteOfDay(minuteOfDay)}
          minimum={0}
          maximum={MINUTES_PER_DAY - 1}
          onChange={onChange}
        />
        {hasDayPeriods && (
          <View style={styles.dayPeriods}>
            <SegmentedControl
              label={t`Morning or afternoon`}
              options={[
                { value: 0, title: t`AM` },
                { value: NOON_MINUTE_OF_DAY, title: t`PM` },
              ]}
              selectedValue={periodStart}
              onSelect={(selectedStart) => onChange(selectedStart + minuteOfPeriod)}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  dayPeriods: { flexGrow: 1, minWidth: 104 },
});
