import * as v from 'valibot';

import { entitlementSchema, receiptSchema } from '../../../contract/entitlements';
import {
  applyEntitlementCheck,
  type EntitlementCache,
  type EntitlementCheck,
  getPremiumStatus,
} from '../../domain/premium';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';

export interface EntitlementStore extends PersistedStore<EntitlementCache> {
  /** Returns false if the write fails. */
  saveCheck: (check: EntitlementCheck, now: Date) => boolean;
  isPremium: (now: Date) => boolean;
}

const cachedPurchaseSchema = v.object({
  entitlement: entitlementSchema,
  receipt: receiptSchema,
  verifiedAtMs: v.number(),
  latestCheckAtMs: v.number(),
});

const entitlementCacheSchema = v.object({
  purchase: v.fallback(v.nullable(cachedPurchaseSchema), null),
  incompleteStatus: v.fallback(v.nullable(v.picklist(['pending', 'unverified'])), null),
});

export function createEntitlementStore(persistence: Persistence): EntitlementStore {
  const store = createPersistedStore<EntitlementCache>(persistence, {
    key: 'entitlement',
    version: 1,
    schema: entitlementCacheSchema,
  });

  function saveCheck(check: EntitlementCheck, now: Date): boolean {
    const cache = store.getState();
    const { purchase, incompleteStatus } = applyEntitlementCheck(cache, check, now);
    const isUnchanged = purchase === cache.purchase && incompleteStatus === cache.incompleteStatus;
    return isUnchanged || store.updateState({ purchase, incompleteStatus });
  }

  return {
    ...store,
    saveCheck,
    isPremium: (now) => getPremiumStatus(store.getState(), now) === 'active',
  };
}
