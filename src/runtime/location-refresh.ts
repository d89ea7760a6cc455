import { createAutomaticLocation, isLocationOutdated } from '../domain/cities';
import { loadCityTable, subscribeToForeground } from '../storage';
import type { RuntimeContext } from './runtime-context';

async function refreshLocation({ services, stores: { settings } }: RuntimeContext): Promise<void> {
  const { location } = settings.getState();
  if (location?.mode !== 'automatic') {
    return;
  }
  const result = await services.location.getPosition();
  // The user can choose another location while the request is pending.
  if (result.status !== 'found' || settings.getState().location !== location) {
    return;
  }
  const phoneTimeZone = services.device.getTimeZone();
  if (isLocationOutdated(location, result.position, phoneTimeZone)) {
    settings.saveLocation(createAutomaticLocation(loadCityTable(), result.position, phoneTimeZone));
  }
}

/** Updates an automatic location whenever the app comes to the foreground. Returns the stop function. */
export function startLocationRefresh(context: RuntimeContext): () => void {
  return subscribeToForeground(context.stores.device, () => {
    refreshLocation(context).catch((error: unknown) => {
      context.services.logger.logError('Refreshing the location failed', error);
    });
  });
}
