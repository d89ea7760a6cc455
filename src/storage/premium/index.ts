import type { Persistence } from '../persisted-store';
import { createEntitlementStore, type EntitlementStore } from './entitlement-store';

export interface PremiumStores {
  entitlement: EntitlementStore;
}

export function createPremiumStores(persistence: Persistence): PremiumStores {
  return { entitlement: createEntitlementStore(persistence) };
}
