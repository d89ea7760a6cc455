import { createStores } from '../../src/storage';
import type { FakeServices } from '../stand-ins';

/** Makes the simulated store account keep its purchase across reloads. */
export function connectBrowserBilling(services: FakeServices): void {
  const { purchase } = createStores(services).entitlement.getState();
  if (purchase !== null) {
    services.billing.check = { status: 'active', purchase };
  }
}
