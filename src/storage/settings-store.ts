import type { SavedLocation } from '../domain/cities';
import { getCountryConvention, type PrayerSettings } from '../domain/prayer';
import type { DeviceLocale } from '../services';
import { createPersistedStore, type PersistedStore, type Persistence } from './persisted-store';
import { createSettingsSchema, type Settings } from './settings-schema';

export interface SettingsStore extends PersistedStore<Settings> {
  /** During onboarding, also applies the country's method and Asr school. */
  saveLocation: (location: SavedLocation) => void;
  /** A `methodId` in `changes` counts as the user's choice for the current country. */
  updatePrayerSettings: (changes: Partial<PrayerSettings>) => void;
}

export function createSettingsStore(persistence: Persistence, locale: DeviceLocale): SettingsStore {
  const store = createPersistedStore(persistence, {
    key: 'settings',
    version: 1,
    schema: createSettingsSchema(locale),
  });

  function saveLocation(location: SavedLocation): void {
    const { isOnboardingComplete, prayer } = store.getState();
    if (isOnboardingComplete) {
      store.updateState({ location });
      return;
    }
    store.updateState({
      location,
      prayer: { ...prayer, ...getCountryConvention(location.countryCode) },
      methodCountryCode: location.countryCode,
    });
  }

  function updatePrayerSettings(changes: Partial<PrayerSettings>): void {
    const { location, methodCountryCode, prayer } = store.getState();
    store.updateState({
      prayer: { ...prayer, ...changes },
      methodCountryCode: changes.methodId && location ? location.countryCode : methodCountryCode,
    });
  }

  return { ...store, saveLocation, updatePrayerSettings };
}
