import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertSettings, DeliveryStatus, NotificationRequest } from '../../domain/alerts';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';
import { alertSettingsSchema } from './alert-settings-schema';

export { alertSettingsSchema };

/** What the screens ask of the runtime. Each change causes a refresh of the notifications. */
interface AlertCommands {
  refreshCount: number;
  testRequest: NotificationRequest | null;
}

export type AdhanPlayback =
  | { kind: 'stopped' | 'preview' | 'previewFailed' }
  | { kind: 'alert' | 'alertFailed'; request: NotificationRequest };

/** Only `alertSettings` is persisted. */
export interface AlertStores {
  alertSettings: PersistedStore<AlertSettings>;
  alertCommands: StoreApi<AlertCommands>;
  /** Null until the first refresh ends. */
  deliveryStatus: StoreApi<DeliveryStatus | null>;
  /** The runtime keeps the audio player in step with it. */
  adhan: StoreApi<{ playback: AdhanPlayback }>;
}

export function createAlertStores(persistence: Persistence): AlertStores {
  return {
    alertSettings: createPersistedStore(persistence, {
      key: 'alerts',
      version: 1,
      schema: alertSettingsSchema,
    }),
    alertCommands: createStore<AlertCommands>(() => ({ refreshCount: 0, testRequest: null })),
    deliveryStatus: createStore<DeliveryStatus | null>(() => null),
    adhan: createStore<{ playback: AdhanPlayback }>(() => ({ playback: { kind: 'stopped' } })),
  };
}
