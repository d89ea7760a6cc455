import type { Entitlement, Receipt } from '../../contract/entitlements';

/** The receipt is forged, unknown to the store, or belongs to another app or product. */
export class InvalidReceiptError extends Error {
  override name = 'InvalidReceiptError';
}

/**
 * Returns the state at `now` of the purchase that `receipt` identifies. A rejection with anything
 * but `InvalidReceiptError` means that the store gave no answer.
 */
export type StoreVerifier = (receipt: Receipt, now: Date) => Promise<Entitlement>;
