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

interface CheckResult {
  check: EntitlementCheck;
  /** The purchases that the server accepted as genuine, active or not. */
  genuinePurchases: Purchase[];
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

async function verifyPurchases(
  { verifyReceipt, getCachedReceipt }: CheckDependencies,
  purchases: Purchase[],
): Promise<CheckResult> {
  const verifications: Verification[] = [];
  const genuinePurchases: Purchase[] = [];
  for (const purchase of purchases) {
    const receipt = createReceipt(purchase);
    const verification = receipt && (await verifyReceipt(receipt));
    if (verification !== null) {
      verifications.push(verification);
    }
    if (verification?.status === 'verified') {
      genuinePurchases.push(purchase);
    }
  }
  const hasPaidPurchase = verifications.length > 0;
  const cachedReceipt = getCachedReceipt();
  if (!hasPaidPurchase && cachedReceipt !== null) {
    verifications.push(await verifyReceipt(cachedReceipt));
  }

  const activePurchase = findActivePurchase(verifications);
  if (activePurchase !== undefined) {
    return { check: { status: 'active', purchase: activePurchase }, genuinePurchases };
  }
  if (verifications.some(({ status }) => status === 'unreachable')) {
    return { check: { status: hasPaidPurchase ? 'unverified' : 'unavailable' }, genuinePurchases };
  }
  const isPending = purchases.some(({ purchaseState }) => purchaseState === 'pending');
  return { check: { status: isPending ? 'pending' : 'none' }, genuinePurchases };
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
  const { listPurchases, persistCheck, getCachedReceipt, logger } = dependencies;
  const listedPurchases = await listPurchases().catch((error: unknown) => {
    logger.logError('Listing the purchases failed', error);
    return null;
  });
  const purchases = [...updatedPurchases, ...(listedPurchases ?? [])];
  const purchasesById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
  const hasNoInput = listedPurchases === null && purchases.length === 0 && !getCachedReceipt();
  const { check, genuinePurchases }: CheckResult = hasNoInput
    ? { check: { status: 'unavailable' }, genuinePurchases: [] }
    : await verifyPurchases(dependencies, [...purchasesById.values()]);
  if (persistCheck(check)) {
    await Promise.all(genuinePurchases.map((purchase) => finishPurchase(purchase, logger)));
  }
  return check;
}
