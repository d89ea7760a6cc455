import { setupI18n } from '@lingui/core';

import type { Services } from '../services';
import { createStores } from '../storage';
import { startAlertRefresh } from './alerts/alert-refresh';
import { deletePreviousExport } from './backup/export-cleanup';
import { startDeviceSync } from './device-sync';
import { createEventReminderSource } from './events/reminders';
import { startLocationRefresh } from './location-refresh';
import { createOccasionReminderSource } from './occasions/reminders';
import { startPreferenceSync } from './preference-sync';
import { startEntitlementSync } from './premium/entitlement-sync';
import type { RuntimeContext } from './runtime-context';
import { startWallpaperRefresh } from './wallpaper/wallpaper-refresh';

export interface AppRuntime extends RuntimeContext {
  /** The work of the background task. It never rejects. */
  refreshInBackground: () => Promise<void>;
  /** Removes every subscription. */
  dispose: () => void;
}

/** Creates the stores and keeps the phone in step with them. It needs no React tree. */
export function createAppRuntime(services: Services): AppRuntime {
  const context: RuntimeContext = { services, stores: createStores(services), i18n: setupI18n() };
  deletePreviousExport(services);
  const stopPreferenceSync = startPreferenceSync(context);
  const alerts = startAlertRefresh(context, [
    createEventReminderSource(context),
    createOccasionReminderSource(context),
  ]);
  const wallpapers = startWallpaperRefresh(context);
  const stopFunctions = [
    stopPreferenceSync,
    alerts.stop,
    wallpapers.stop,
    startEntitlementSync(context),
    startLocationRefresh(context),
    // Last, since it announces the launch to the subscribers above.
    startDeviceSync(context),
  ];
  return {
    ...context,
    refreshInBackground: () =>
      context.stores.organizer.loadRecords().then(alerts.refresh).then(wallpapers.refresh),
    dispose: () => stopFunctions.forEach((stopSubscription) => stopSubscription()),
  };
}
