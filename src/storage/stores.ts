import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { createDeviceStore, type DeviceStore } from './device-store';
import type { Persistence } from './persisted-store';
import { createSettingsStore, type SettingsStore } from './settings-store';

export interface Stores {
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
    device: createDeviceStore(services.device, settings),
    settings,
    writeFailureCount,
  };
}
