import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { type AlertStores, createAlertStores } from './alerts';
import { createDeviceStore, type DeviceStore } from './device-store';
import { createFootballStores, type FootballStores } from './football';
import { createOrganizerStores, type OrganizerStores } from './organizer';
import type { Persistence } from './persisted-store';
import { createPremiumStores, type PremiumStores } from './premium';
import { createQuranStores, type QuranStores } from './quran';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createWallpaperStores, type WallpaperStores } from './wallpaper';

export interface Stores
  extends
    AlertStores,
    OrganizerStores,
    QuranStores,
    FootballStores,
    PremiumStores,
    WallpaperStores {
  device: DeviceStore;
  settings: SettingsStore;
  /** The number of key-value writes that failed since launch. */
  writeFailureCount: StoreApi<number>;
}

export function createStores(services: Services): Stores {
  const writeFailureCount = createStore(() => 0);
  const persistence: Persistence = {
    keyValueStore: services.keyValueStore,
    reportWriteFailure: (key, error) => {
      services.logger.logError(`Writing the key "${key}" failed`, error);
      writeFailureCount.setState((count) => count + 1);
    },
  };
  const settings = createSettingsStore(persistence, services.device.getLocale());
  return {
    ...createAlertStores(persistence),
    ...createOrganizerStores(services),
    ...createQuranStores(persistence),
    ...createFootballStores(persistence),
    ...createPremiumStores(persistence),
    ...createWallpaperStores(persistence),
    device: createDeviceStore(services.device, settings),
    settings,
    writeFailureCount,
  };
}
