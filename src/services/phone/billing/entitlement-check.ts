import { finishTransaction, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import { isProductId, type Receipt } from '../../../../contract/entitlements';
import type { EntitlementCheck, VerifiedPurchase } from '../../../domain/premium';
import type { BillingOptions, EntitlementListener } from '../../billing';
import type { Logger } from '../../logger';
import type { ReceiptVerifier, Verification } from './receipt-verifier';

export interface CheckDependencies extends BillingOptions {
  listPurchases: () => Promise<Purchase[]>;
  verifyReceipt: ReceiptVerifier;
  persistCheck: EntitlementListener;
  logger: Logger;
}

interface PaidPurchase {
  purchase: Purchase;
  verification: Verification;
}

/** Returns null unless `purchase` is a paid purchase of one of the app's products. */
function createReceipt({ productId, purchaseState, purchaseToken }: Purchase): Receipt | null {
  if (purchaseState !== 'purchased' || !isProductId(productId) || !purchaseToken) {
    return null;
  }
  return { store: Platform.OS === 'ios' ? 'app-store' : 'google-play', productId, purchaseToken };
}

function getExpiryMs({ entitlement: { expiresAt } }: VerifiedPurchase): number {
  return expiresAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(expiresAt);
}

/** Returns the active purchase that lasts longest. */
function findActivePurchase(verifications: Verification[]): VerifiedPurchase | undefined {
  return verifications
    .flatMap((verification) => (verification.status === 'verified' ? verification.purchase : []))
    .sort((first, second) => getExpiryMs(second) - getExpiryMs(first))
    .find(({ entitlement }) => entitlement.active);
}

/** Returns null if the server answered for every receipt and none is active. */
function summarizeVerifications(
  verifications: Verification[],
  unreachableStatus: 'unverified' | 'unavailable',
): EntitlementCheck | null {
  const purchase = findActivePurchase(verifications);
  if (purchase !== undefined) {
    return { status: 'active', purchase };
  }
  const isUnreachable = verifications.some(({ status }) => status === 'unreachable');
  return isUnreachable ? { status: unreachableStatus } : null;
}

async function verifyPaidPurchases(
  purchases: Purchase[],
  verifyReceipt: ReceiptVerifier,
): Promise<PaidPurchase[]> {
  const paidPurchasesById = new Map<string, PaidPurchase>();
  for (const purchase of purchases) {
    const receipt = createReceipt(purchase);
    if (receipt !== null && !paidPurchasesById.has(purchase.id)) {
      paidPurchasesById.set(purchase.id, { purchase, verification: await verifyReceipt(receipt) });
    }
  }
  return [...paidPurchasesById.values()];
}

/** Falls back to the cached receipt if there is no paid purchase. Null: nothing is active. */
async function checkReceipts(
  { getCachedReceipt, verifyReceipt }: CheckDependencies,
  paidPurchases: PaidPurchase[],
  isStoreAvailable: boolean,
): Promise<EntitlementCheck | null> {
  if (paidPurchases.length > 0) {
    const verifications = paidPurchases.map(({ verification }) => verification);
    return summarizeVerifications(verifications, 'unverified');
  }
  const cachedReceipt = getCachedReceipt();
  if (cachedReceipt !== null) {
    return summarizeVerifications([await verifyReceipt(cachedReceipt)], 'unavailable');
  }
  return isStoreAvailable ? null : { status: 'unavailable' };
}

/** Google Play refunds a purchase that is not finished in three days. The next check retries. */
async function finishPurchase(purchase: Purchase, logger: Logger): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) {
    return;
  }
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch (error) {
    logger.logError(`finishTransaction failed for ${purchase.productId}`, error);
  }
}

/**
 * Verifies, persists and finishes, in that order, so that the next check completes an interrupted
 * one. `updatedPurchases` come from store events; the store's list can lack them. It never rejects.
 */
export async function checkEntitlement(
  dependencies: CheckDependencies,
  updatedPurchases: Purchase[],
): Promise<EntitlementCheck> {
  const { listPurchases, verifyReceipt, persistCheck, logger } = dependencies;
  const listedPurchases = await listPurchases().catch((error: unknown) => {
    logger.logError('Listing the purchases failed', error);
    return null;
  });
  const purchases = [...updatedPurchases, ...(listedPurchases ?? [])];
  const paidPurchases = await verifyPaidPurchases(purchases, verifyReceipt);
  const receiptCheck = await checkReceipts(dependencies, paidPurchases, listedPurchases !== null);
  const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
  const check = receiptCheck ?? { status: isPending ? 'pending' : 'none' };
  if (persistCheck(check)) {
    const genuinePurchases = paidPurchases.filter(
      ({ verification }) => verification.status === 'verified',
    );
    await Promise.all(genuinePurchases.map(({ purchase }) => finishPurchase(purchase, logger)));
  }
  return check;
}
