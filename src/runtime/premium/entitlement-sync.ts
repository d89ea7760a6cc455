import { subscribeToForeground } from '../../storage';
import type { RuntimeContext } from '../runtime-context';

/**
 * Caches the result of every entitlement check, and starts one whenever the app comes to the
 * foreground. Nothing waits for it. Returns the stop function.
 */
export function startEntitlementSync({ services, stores }: RuntimeContext): () => void {
  const { billing, clock } = services;
  billing.configure({
    getCachedReceipt: () => stores.entitlement.getState().purchase?.receipt ?? null,
  });
  const stopCaching = billing.subscribe((check) =>
    stores.entitlement.saveCheck(check, clock.getNow()),
  );
  const stopChecking = subscribeToForeground(stores.device, () => void billing.getEntitlement());
  return () => {
    stopChecking();
    stopCaching();
  };
}
