import { createStore, type StoreApi } from 'zustand/vanilla';

import { isKnownTimeZone } from '../domain/time';
import type { DeviceService } from '../services';
import type { SettingsStore } from './settings-store';

/** What the runtime last read from the phone. It is not persisted. */
interface DeviceState {
  /** The phone's zone, always an IANA identifier. */
  timeZone: string;
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

/** Android can report an identifier such as `GMT+03:00`; the saved location's zone replaces it. */
export function readPhoneTimeZone(device: DeviceService, settings: SettingsStore): string {
  const timeZone = device.getTimeZone();
  return isKnownTimeZone(timeZone) ? timeZone : (settings.getState().location?.timeZone ?? 'UTC');
}

export function createDeviceStore(device: DeviceService, settings: SettingsStore): DeviceStore {
  return createStore<DeviceState>(() => ({
    timeZone: readPhoneTimeZone(device, settings),
    isForeground: false,
  }));
}

/** Calls `listener` at launch and at each return from the background. Returns the unsubscribe function. */
export function subscribeToForeground(store: DeviceStore, listener: () => void): () => void {
  return store.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) {
      listener();
    }
  });
}
