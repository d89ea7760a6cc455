import { type FirstWeekday, getCountryFirstWeekday } from '../../domain/calendar';
import { useSavedLocation, useSetting } from '../../storage';

export function useFirstWeekday(): FirstWeekday {
  const { countryCode } = useSavedLocation();
  return useSetting('firstWeekday') ?? getCountryFirstWeekday(countryCode);
}
