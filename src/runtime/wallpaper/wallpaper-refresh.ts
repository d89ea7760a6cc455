import { type Refresher, serializeTask } from '../refresher';
import type { RuntimeContext } from '../runtime-context';
import { createIdleDetector } from './idle-detector';
import { renewEntitlement } from './renew-entitlement';
import { updateImages } from './update-images';

/** Keeps the stored images, and Android's lock screen, in step with the stores. */
export function startWallpaperRefresh(context: RuntimeContext): Refresher {
  const { services, stores } = context;
  const idleDetector = createIdleDetector(stores.touchEventCount);
  // Not derived from `isForeground`, which can also be false early in an ordinary launch.
  let isInBackground = false;

  const isRefreshOn = (): boolean => stores.wallpaper.getState().isDailyRefreshOn;
  // Deleting does not block, and timers do not fire in the background on Android.
  const needsIdleWait = (): boolean => isRefreshOn() && !isInBackground;

  const requestRun = serializeTask('Refreshing the wallpapers', services.logger, async () => {
    try {
      await updateImages(context, () =>
        needsIdleWait() ? idleDetector.waitUntilIdle() : Promise.resolve(),
      );
      stores.hasWallpaperRefreshFailed.setState(false);
    } catch (error) {
      stores.hasWallpaperRefreshFailed.setState(true);
      throw error;
    }
  });

  function refreshImages(): Promise<void> {
    if (!needsIdleWait()) {
      idleDetector.endWait();
    }
    return requestRun();
  }

  function handleInputChange(): void {
    if (isRefreshOn()) {
      void refreshImages();
    }
  }

  const stopFunctions = [
    idleDetector.stop,
    stores.wallpaper.subscribe(() => void refreshImages()),
    stores.settings.subscribe(handleInputChange),
    stores.organizer.subscribe(handleInputChange),
    stores.entitlement.subscribe(handleInputChange),
    stores.device.subscribe(({ isForeground }, previousState) => {
      if (isForeground !== previousState.isForeground) {
        isInBackground = !isForeground;
        handleInputChange();
      }
    }),
  ];

  return {
    refresh: async () => {
      await renewEntitlement(context);
      isInBackground = !stores.device.getState().isForeground;
      return refreshImages();
    },
    stop: () => stopFunctions.forEach((stopSubscription) => stopSubscription()),
  };
}
