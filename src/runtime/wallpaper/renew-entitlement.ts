import { getPremiumStatus } from '../../domain/premium';
import { MS_PER_DAY } from '../../domain/time';
import { isPremiumBackground } from '../../domain/wallpaper';
import { runWithTimeout } from '../../services/run-with-timeout';
import type { RuntimeContext } from '../runtime-context';

// Connecting to the store has no timeout of its own.
const CHECK_TIMEOUT_MS = 20_000;

/**
 * Checks the entitlement if the daily refresh needs it and its offline grace period ends within a
 * day, since the user may not open the app before then. It never rejects.
 */
export async function renewEntitlement({ services, stores }: RuntimeContext): Promise<void> {
  const { backgroundId, isDailyRefreshOn } = stores.wallpaper.getState();
  const tomorrow = new Date(services.clock.getNow().getTime() + MS_PER_DAY);
  const isCheckDue = getPremiumStatus(stores.entitlement.getState(), tomorrow) === 'unverified';
  if (!isDailyRefreshOn || !isPremiumBackground(backgroundId) || !isCheckDue) {
    return;
  }
  try {
    await runWithTimeout(CHECK_TIMEOUT_MS, services.billing.getEntitlement);
  } catch (error) {
    services.logger.logError('Checking the entitlement in the background failed', error);
  }
}
