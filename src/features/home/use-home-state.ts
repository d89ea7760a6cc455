import { useMemo } from 'react';

import { useNow } from '../../components';
import { findPrayerPeriod, type PrayerPeriod } from '../../domain/prayer';
import { getLocalDate, type IsoDate } from '../../domain/time';
import { useSavedLocation, useSetting } from '../../storage';

export interface HomeState {
  /** Rounded down to the minute. */
  now: Date;
  /** In the saved location's zone. */
  today: IsoDate;
  period: PrayerPeriod;
}

export function useHomeState(): HomeState {
  const now = useNow();
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  return useMemo(
    () => ({
      now,
      today: getLocalDate(now, location.timeZone),
      period: findPrayerPeriod(now, location, settings),
    }),
    [now, location, settings],
  );
}
