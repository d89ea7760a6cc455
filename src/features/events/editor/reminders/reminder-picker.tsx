import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { MAX_REMINDER_MINUTES } from '../../../../domain/events';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../../domain/time';
import { useFormatter } from '../../../../i18n';
import { describeLeadTime } from '../../../../i18n/events';
import { Button, Card, OptionGrid, Row, SegmentedControl, Stepper } from '../../../../ui';

const convertDaysToMinutes = (dayCount: number): number => dayCount * MINUTES_PER_DAY;

const TIMED_PRESET_MINUTES = [0, 5, 10, 15, 30, 60, 120, ...[1, 2, 7].map(convertDaysToMinutes)];
const ALL_DAY_PRESET_MINUTES = [0, 1, 2, 3, 7, 14].map(convertDaysToMinutes);

/** The range of the custom lead time in each unit, in minutes. */
const CUSTOM_RANGES = {
  minutes: { unitMinutes: 1, step: 5, initial: 20, maximum: 2 * MINUTES_PER_HOUR },
  hours: {
    unitMinutes: MINUTES_PER_HOUR,
    step: MINUTES_PER_HOUR,
    initial: 3 * MINUTES_PER_HOUR,
    maximum: 2 * MINUTES_PER_DAY,
  },
  days: {
    unitMinutes: MINUTES_PER_DAY,
    step: MINUTES_PER_DAY,
    initial: 4 * MINUTES_PER_DAY,
    maximum: MAX_REMINDER_MINUTES,
  },
};

type Unit = keyof typeof CUSTOM_RANGES;

interface CustomReminderPickerProps {
  isAllDay: boolean;
  onSelect: (minutesBefore: number) => void;
}

interface ReminderPickerProps extends CustomReminderPickerProps {
  selectedMinutes: number[];
  onDeselect: (minutesBefore: number) => void;
}

export function ReminderPicker({
  isAllDay,
  selectedMinutes,
  onSelect,
  onDeselect,
}: ReminderPickerProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) {
    return <CustomReminderPicker isAllDay={isAllDay} onSelect={onSelect} />;
  }
  return (
    <>
      <OptionGrid
        title={t`Remind me`}
        options={(isAllDay ? ALL_DAY_PRESET_MINUTES : TIMED_PRESET_MINUTES).map((value) => ({
          value,
          title: describeLeadTime(i18n, formatter, value, isAllDay),
        }))}
        columnCount={2}
        isMultiple
        selectedValues={selectedMinutes}
        onSelect={(value) =>
          selectedMinutes.includes(value) ? onDeselect(value) : onSelect(value)
        }
        testID="reminder"
      />
      <Button
        label={t`Another time`}
        variant="secondary"
        onPress={() => setIsCustom(true)}
        testID="custom-reminder"
      />
    </>
  );
}

function CustomReminderPicker({ isAllDay, onSelect }: CustomReminderPickerProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const [unit, setUnit] = useState<Unit>('minutes');
  const { unitMinutes, step, initial, maximum } = CUSTOM_RANGES[unit];
  const [minutesBefore, setMinutesBefore] = useState(initial);

  function selectUnit(selectedUnit: Unit): void {
    setUnit(selectedUnit);
    setMinutesBefore(CUSTOM_RANGES[selectedUnit].initial);
  }

  return (
    <>
      <SegmentedControl
        label={t`Unit`}
        options={[
          { value: 'minutes', title: t`Minutes` },
          { value: 'hours', title: t`Hours` },
          { value: 'days', title: t`Days` },
        ]}
        selectedValue={unit}
        onSelect={selectUnit}
      />
      <Card>
        <Row title={describeLeadTime(i18n, formatter, minutesBefore, isAllDay)}>
          <Stepper
            label={t`the time before the event`}
            value={minutesBefore}
            valueText={formatter.formatNumber(minutesBefore / unitMinutes)}
            minimum={step}
            maximum={maximum}
            step={step}
            onChange={setMinutesBefore}
          />
        </Row>
      </Card>
      <Button label={t`Add this reminder`} onPress={() => onSelect(minutesBefore)} />
    </>
  );
}
