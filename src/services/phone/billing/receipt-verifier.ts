import { FetchError, ofetch } from 'ofetch';
import * as v from 'valibot';

import {
  ENTITLEMENTS_PATH,
  entitlementSchema,
  type Receipt,
} from '../../../../contract/entitlements';
import type { VerifiedPurchase } from '../../../domain/premium';
import type { Logger } from '../../logger';
import { runWithTimeout } from '../../run-with-timeout';

// Longer than the server's own timeout for the store.
const REQUEST_TIMEOUT_MS = 15_000;
const INVALID_RECEIPT_STATUS = 422;

export type Verification =
  { status: 'verified'; purchase: VerifiedPurchase } | { status: 'invalid' | 'unreachable' };

/** It never rejects. */
export type ReceiptVerifier = (receipt: Receipt) => Promise<Verification>;

export function createReceiptVerifier(serverUrl: string, logger: Logger): ReceiptVerifier {
  return async function verifyReceipt(receipt) {
    try {
      const body = await runWithTimeout(REQUEST_TIMEOUT_MS, (signal) =>
        ofetch<unknown>(ENTITLEMENTS_PATH, {
          baseURL: serverUrl,
          method: 'POST',
          body: receipt,
          credentials: 'omit',
          signal,
        }),
      );
      const entitlement = v.parse(entitlementSchema, body);
      return { status: 'verified', purchase: { entitlement, receipt } };
    } catch (error) {
      // A FetchError holds the request body, so only its text is logged.
      logger.logError(`Verifying the receipt of ${receipt.productId} failed`, String(error));
      const isInvalid = error instanceof FetchError && error.status === INVALID_RECEIPT_STATUS;
      return { status: isInvalid ? 'invalid' : 'unreachable' };
    }
  };
}
