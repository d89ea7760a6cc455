import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { useToday } from '../../components';
import { beginsInEvening, listUpcomingOccasions, type Occasion } from '../../domain/occasions';
import { countDaysBetween, type IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';

interface UpcomingOccasions {
  today: IsoDate;
  occasions: Occasion[];
  /** Returns "In 21 days", "Tomorrow" or that the occasion is running. */
  describeTiming: (occasion: Occasion) => string;
}

export function useUpcomingOccasions(): UpcomingOccasions {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { hijriAdjustmentDays } = useSetting('prayer');
  const today = useToday(useSavedLocation().timeZone);
  const occasions = useMemo(
    () => listUpcomingOccasions(today, hijriAdjustmentDays),
    [today, hijriAdjustmentDays],
  );

  function describeTiming(occasion: Occasion): string {
    const dayCount = countDaysBetween(today, occasion.firstDate);
    const dayText = formatNumber(dayCount);
    if (dayCount > 0) {
      return t`${plural(dayCount, { one: 'Tomorrow', other: `In ${dayText} days` })}`;
    }
    if (dayCount === 0) {
      return beginsInEvening(occasion) ? t`Tonight` : t`Today`;
    }
    return t({ message: 'Under way', context: 'occasion' });
  }

  return { today, occasions, describeTiming };
}
