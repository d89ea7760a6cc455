import type { SavedLocation } from '../domain/cities';
import { createRequiredContext } from '../services';
import type { Settings } from './settings-schema';
import type { Stores } from './stores';
import { useStoreValue } from './use-store-value';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreValue(useStores().settings, (settings) => settings[key]);
}

/** For the screens that the navigator shows only once a location is saved. */
export function useSavedLocation(): SavedLocation {
  const location = useSetting('location');
  if (location === null) {
    throw new Error('settings.location is null; the route must be guarded in RootLayout');
  }
  return location;
}

export function usePhoneTimeZone(): string {
  return useStoreValue(useStores().device, (device) => device.timeZone);
}

export function useIsForeground(): boolean {
  return useStoreValue(useStores().device, (device) => device.isForeground);
}

/** False also if the stored location was invalid, so that onboarding asks for it again. */
export function useIsSetupComplete(): boolean {
  return useStoreValue(
    useStores().settings,
    (settings) => settings.isOnboardingComplete && settings.location !== null,
  );
}
