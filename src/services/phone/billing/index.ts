import { ErrorCode, type Purchase } from 'expo-iap';
import * as v from 'valibot';

import type { ProductId } from '../../../../contract/entitlements';
import type { EntitlementCheck } from '../../../domain/premium';
import type {
  BillingOptions,
  BillingOutcome,
  BillingService,
  EntitlementListener,
} from '../../billing';
import type { Logger } from '../../logger';
import { type CheckDependencies, checkEntitlement } from './entitlement-check';
import { createReceiptVerifier } from './receipt-verifier';
import { createStoreClient } from './store-client';

/** The store's error events are plain objects, not instances of `Error`. */
function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return v.is(v.object({ code: v.picklist(codes) }), error);
}

export function createPhoneBilling(serverUrl: string, logger: Logger): BillingService {
  const listeners = new Set<EntitlementListener>();
  const store = createStoreClient((purchase) => void queueCheck([purchase]));
  let options: BillingOptions | null = null;
  let lastCheck: Promise<unknown> = Promise.resolve();

  const dependencies: CheckDependencies = {
    listPurchases: store.listPurchases,
    verifyReceipt: createReceiptVerifier(serverUrl, logger),
    getCachedReceipt: () => options?.getCachedReceipt() ?? null,
    persistCheck: (check) => [...listeners].map((listener) => listener(check)).includes(true),
    logger,
  };

  /** Checks never overlap, so that an older result cannot replace a newer one. */
  function queueCheck(updatedPurchases: Purchase[] = []): Promise<EntitlementCheck> {
    const runCheck = (): Promise<EntitlementCheck> =>
      checkEntitlement(dependencies, updatedPurchases);
    const check = lastCheck.then(runCheck, runCheck);
    lastCheck = check;
    return check;
  }

  async function purchase(productId: ProductId): Promise<BillingOutcome> {
    try {
      return (await queueCheck([await store.requestPurchase(productId)])).status;
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.UserCancelled)) {
        return 'cancelled';
      }
      if (hasErrorCode(error, ErrorCode.AlreadyOwned, ErrorCode.DuplicatePurchase)) {
        return (await queueCheck()).status;
      }
      // The App Store reports Ask to Buy as an error, and lists no purchase until it is approved.
      if (hasErrorCode(error, ErrorCode.DeferredPayment, ErrorCode.Pending)) {
        dependencies.persistCheck({ status: 'pending' });
        return 'pending';
      }
      logger.logError(`Purchasing ${productId} failed`, error);
      return 'refused';
    }
  }

  async function restore(): Promise<BillingOutcome> {
    try {
      await store.restorePurchases();
    } catch (error) {
      if (hasErrorCode(error, ErrorCode.UserCancelled)) {
        return 'cancelled';
      }
      logger.logError('restorePurchases failed', error);
      return 'unavailable';
    }
    return (await queueCheck()).status;
  }

  return {
    configure: (billingOptions) => {
      options = billingOptions;
    },
    getOfferings: store.fetchOfferings,
    purchase,
    restore,
    getEntitlement: () => queueCheck(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
