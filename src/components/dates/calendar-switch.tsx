import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { CalendarSystem } from '../../domain/calendar';
import { SegmentedControl } from '../../ui';

interface CalendarSwitchProps {
  calendar: CalendarSystem;
  onChange: (calendar: CalendarSystem) => void;
}

export function CalendarSwitch({ calendar, onChange }: CalendarSwitchProps): ReactNode {
  const { t } = useLingui();
  return (
    <SegmentedControl
      label={t`Calendar`}
      options={[
        { value: 'hijri', title: t`Hijri` },
        { value: 'gregorian', title: t`Gregorian` },
      ]}
      selectedValue={calendar}
      onSelect={onChange}
    />
  );
}
