import { setupI18n } from '@lingui/core';

import type { Services } from '../services';
import { createStores } from '../storage';
import { startDeviceSync } from './device-sync';
import { startLocationRefresh } from './location-refresh';
import { startPreferenceSync } from './preference-sync';
import type { RuntimeContext } from './runtime-context';

export interface AppRuntime extends RuntimeContext {
  /** Removes every subscription. */
  dispose: () => void;
}

/** Creates the stores and keeps the phone in step with them. It needs no React tree. */
export function createAppRuntime(services: Services): AppRuntime {
  const context: RuntimeContext = { services, stores: createStores(services), i18n: setupI18n() };
  const stopFunctions = [
    startPreferenceSync(context),
    startLocationRefresh(context),
    // Last, since it announces the launch to the subscribers above.
    startDeviceSync(context),
  ];
  return {
    ...context,
    dispose: () => stopFunctions.forEach((stopSubscription) => stopSubscription()),
  };
}
