import { useNow } from '../../components';
import { getLocalMinuteOfDay } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { usePhoneTimeZone } from '../../storage';

/** Returns the current time as a lock screen shows it, such as "1:42". */
export function useClockTime(): string {
  const minuteOfDay = getLocalMinuteOfDay(useNow(), usePhoneTimeZone());
  return useFormatter().getTimeParts(minuteOfDay).clockTime;
}
