import { useLingui } from '@lingui/react/macro';

import type { PrayerTime, RamadanFast } from '../../domain/prayer';
import { getPrayerName } from '../../i18n';

interface CountdownTarget {
  instant: Date;
  /** Stands above the countdown's digits. */
  heading: string;
  /** Returns the whole sentence, for screen readers. */
  getLabel: (duration: string) => string;
}

/** Returns the next prayer or, in Ramadan, iftar by day and the end of suhoor by night. */
export function useCountdownTarget(next: PrayerTime, fast: RamadanFast | null): CountdownTarget {
  const { t } = useLingui();
  if (fast === null) {
    const prayerName = t(getPrayerName(next.name, next.day.date));
    return {
      instant: next.instant,
      heading: t`${prayerName} in`,
      getLabel: (duration) => t`${prayerName} in ${duration}`,
    };
  }
  if (fast.hasStarted) {
    return {
      instant: fast.day.maghrib,
      heading: t`Iftar in`,
      getLabel: (duration) => t`Iftar in ${duration}`,
    };
  }
  return {
    instant: fast.day.fajr,
    heading: t`Suhoor ends in`,
    getLabel: (duration) => t`Suhoor ends in ${duration}`,
  };
}
