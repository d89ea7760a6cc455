import { useMemo } from 'react';

import { useNow } from '../../components';
import { calculateMoonAppearance, type MoonAppearance } from '../../domain/moon';
import { getLocalDate, type IsoDate } from '../../domain/time';
import { useSavedLocation } from '../../storage';

interface CurrentMoon {
  appearance: MoonAppearance;
  today: IsoDate;
  timeZone: string;
}

/** Returns the moon at the saved location, updated each minute. */
export function useCurrentMoon(): CurrentMoon {
  const { latitude, timeZone } = useSavedLocation();
  const now = useNow();
  const appearance = useMemo(() => calculateMoonAppearance(now, latitude), [now, latitude]);
  return { appearance, today: getLocalDate(now, timeZone), timeZone };
}
