import { useSavedLocation, useSetting } from '../storage';

/** Returns the saved location's name in the user's language. */
export function useCityName(): string {
  const { name } = useSavedLocation();
  return name[useSetting('language')];
}
