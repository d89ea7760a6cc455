import { useLingui } from '@lingui/react/macro';

import { useToday } from '../../components';
import { calculatePrayerDay, type PrayerSettings, type PrayerTimeName } from '../../domain/prayer';
import { PRAYER_NAMES, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';

type TimesDescriber = (changes: Partial<PrayerSettings>, names: PrayerTimeName[]) => string;

/** Returns a function that lists today's times `names` as they would be after `changes`. */
export function useDescribeTimes(): TimesDescriber {
  const { t } = useLingui();
  const { formatTime, joinDetails } = useFormatter();
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  const today = useToday(location.timeZone);
  return (changes, names) => {
    const day = calculatePrayerDay(today, location, { ...settings, ...changes });
    return joinDetails(
      names.map(
        (name) => `${t(PRAYER_NAMES[name])}\u00A0${formatTime(day[name], location.timeZone)}`,
      ),
    );
  };
}
