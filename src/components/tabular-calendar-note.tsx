import { useLingui } from '@lingui/react/macro';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactNode } from 'react';

import { convertToHijri, isUmmAlQuraYear } from '../domain/hijri';
import type { IsoDate } from '../domain/time';
import { useSetting } from '../storage';
import { Banner } from '../ui';

/** Renders nothing while `date` is inside the Umm al-Qura table. */
export function TabularCalendarNote({ date }: { date: IsoDate }): ReactNode {
  const { t } = useLingui();
  const { year } = convertToHijri(date, useSetting('prayer').hijriAdjustmentDays);
  if (isUmmAlQuraYear(year)) {
    return null;
  }
  return (
    <Banner
      icon={CalendarBlankIcon}
      message={t`The Umm al-Qura calendar doesn’t cover this date. The Hijri date is tabular and may be a day or two off.`}
    />
  );
}
