import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { MAX_PRAYER_OFFSET_MINUTES, type PrayerEventTime } from '../../../../domain/events';
import { PRAYER_TIME_NAMES } from '../../../../domain/prayer';
import { PRAYER_NAMES, useFormatter } from '../../../../i18n';
import { OptionGrid, SegmentedControl } from '../../../../ui';

const OFFSET_MINUTES = [0, 5, 10, 15, 20, 25, 30, 45, 60, 90, 120, MAX_PRAYER_OFFSET_MINUTES];

type Direction = 'before' | 'after';

interface PrayerOffsetPickerProps {
  time: PrayerEventTime;
  onChange: (changes: Partial<PrayerEventTime>) => void;
}

export function PrayerOffsetPicker({ time, onChange }: PrayerOffsetPickerProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration, formatNumber } = useFormatter();
  // An offset of 0 has no sign, so the direction is separate state.
  const [direction, setDirection] = useState<Direction>(
    time.offsetMinutes < 0 ? 'before' : 'after',
  );
  const distanceMinutes = Math.abs(time.offsetMinutes);

  function selectOffset(selectedDirection: Direction, minuteCount: number): void {
    setDirection(selectedDirection);
    // Subtracting from 0 avoids storing -0.
    onChange({ offsetMinutes: selectedDirection === 'before' ? 0 - minuteCount : minuteCount });
  }

  return (
    <>
      <OptionGrid
        title={t`Prayer`}
        options={PRAYER_TIME_NAMES.map((value) => ({ value, title: t(PRAYER_NAMES[value]) }))}
        columnCount={3}
        selectedValues={[time.prayer]}
        onSelect={(prayer) => onChange({ prayer })}
        testID="prayer"
      />
      <SegmentedControl
        label={t`Before or after the prayer`}
        options={[
          { value: 'before', title: t`Before` },
          { value: 'after', title: t`After` },
        ]}
        selectedValue={direction}
        onSelect={(selectedDirection) => selectOffset(selectedDirection, distanceMinutes)}
      />
      <OptionGrid
        title={t`Minutes`}
        options={OFFSET_MINUTES.map((value) => ({
          value,
          title: formatNumber(value),
          label: formatDuration(value),
        }))}
        columnCount={6}
        selectedValues={[distanceMinutes]}
        onSelect={(minuteCount) => selectOffset(direction, minuteCount)}
        testID="offset"
      />
    </>
  );
}
