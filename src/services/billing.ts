import type { ProductId, Receipt } from '../../contract/entitlements';
import type { EntitlementCheck, Offering } from '../domain/premium';

/** `cancelled`: the user closed the store's sheet. `refused`: the store declined the purchase. */
export type BillingOutcome = EntitlementCheck['status'] | 'cancelled' | 'refused';

/** Returns whether it persisted `check`. A store transaction is finished only after that. */
export type EntitlementListener = (check: EntitlementCheck) => boolean;

export interface BillingOptions {
  /**
   * Returns the receipt of the cached entitlement. It is verified when the store lists no purchase,
   * which also happens when a subscription renews while the phone is offline.
   */
  getCachedReceipt: () => Receipt | null;
}

export interface BillingService {
  /** Call it once, before any other method. It takes no user identifier: the app has no account. */
  configure: (options: BillingOptions) => void;
  /** Returns the products on sale, in display order. Rejects if the store is unavailable. */
  getOfferings: () => Promise<Offering[]>;
  /** Shows the store's payment sheet, then checks the entitlement. It never rejects. */
  purchase: (productId: ProductId) => Promise<BillingOutcome>;
  /** Reloads the store account's purchases, then checks the entitlement. It never rejects. */
  restore: () => Promise<BillingOutcome>;
  /** Verifies the store's purchases, notifies the listeners and finishes them. It never rejects. */
  getEntitlement: () => Promise<EntitlementCheck>;
  /** Calls `listener` with the result of every check. Returns the unsubscribe function. */
  subscribe: (listener: EntitlementListener) => () => void;
}
