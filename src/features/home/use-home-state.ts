import { useMemo } from 'react';

import { useNow } from '../../components';
import {
  findPrayerPeriod,
  findRamadanFast,
  type PrayerPeriod,
  type RamadanFast,
} from '../../domain/prayer';
import { getLocalDate, type IsoDate } from '../../domain/time';
import { useSavedLocation, useSetting } from '../../storage';

export interface HomeState {
  /** Rounded down to the minute. */
  now: Date;
  /** In the saved location's zone. */
  today: IsoDate;
  period: PrayerPeriod;
  /** Null outside Ramadan. */
  fast: RamadanFast | null;
}

export function useHomeState(): HomeState {
  const now = useNow();
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  return useMemo(() => {
    const period = findPrayerPeriod(now, location, settings);
    return {
      now,
      today: getLocalDate(now, location.timeZone),
      period,
      fast: findRamadanFast(now, period, location, settings),
    };
  }, [now, location, settings]);
}
