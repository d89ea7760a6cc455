import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as v from 'valibot';

import { type Entitlement, LIFETIME_PRODUCT_ID, type Receipt } from '../../contract/entitlements';
import { InvalidReceiptError, type StoreVerifier } from './store-verifier';

export interface GooglePlayOptions {
  packageName: string;
  apiClient: androidpublisher_v3.Androidpublisher;
}

// The other values of `purchaseState` are 1, canceled or refunded, and 2, pending.
const PURCHASED_STATE = 0;
// A canceled subscription is paid until its expiry. A revoked one is reported as expired.
const PAID_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
// Google answers 410 for a subscription that expired more than 60 days ago.
const INVALID_TOKEN_STATUS_CODES = [400, 404, 410];

const invalidTokenErrorSchema = v.object({
  status: v.picklist(INVALID_TOKEN_STATUS_CODES),
  response: v.object({
    data: v.object({
      error: v.object({
        // This reason is a fault of the server's configuration, not of the token.
        errors: v.array(
          v.object({ reason: v.pipe(v.string(), v.notValue('applicationNotFound')) }),
        ),
      }),
    }),
  }),
});

async function fetchLifetimeEntitlement(
  { apiClient, packageName }: GooglePlayOptions,
  { productId, purchaseToken: token }: Receipt,
): Promise<Entitlement> {
  const { data } = await apiClient.purchases.products.get({ packageName, productId, token });
  if (typeof data.purchaseState !== 'number') {
    throw new Error('purchases.products.get returned no purchaseState');
  }
  if ((data.productId ?? productId) !== productId) {
    throw new InvalidReceiptError(`purchaseToken is not a purchase of productId ${productId}`);
  }
  const active = data.purchaseState === PURCHASED_STATE;
  return { active, productId, expiresAt: null, willRenew: false };
}

async function fetchSubscriptionEntitlement(
  { apiClient, packageName }: GooglePlayOptions,
  { productId, purchaseToken: token }: Receipt,
  now: Date,
): Promise<Entitlement> {
  const { data } = await apiClient.purchases.subscriptionsv2.get({ packageName, token });
  if (typeof data.subscriptionState !== 'string') {
    throw new Error('purchases.subscriptionsv2.get returned no subscriptionState');
  }
  const lineItem = data.lineItems?.find((item) => item.productId === productId);
  if (lineItem === undefined) {
    throw new InvalidReceiptError(`purchaseToken is not a purchase of productId ${productId}`);
  }
  // A pending subscription has no expiry yet.
  const expiry = lineItem.expiryTime ? new Date(lineItem.expiryTime) : null;
  const active =
    PAID_SUBSCRIPTION_STATES.includes(data.subscriptionState) && expiry !== null && expiry > now;
  return {
    active,
    productId,
    expiresAt: expiry?.toISOString() ?? null,
    willRenew: active && lineItem.autoRenewingPlan?.autoRenewEnabled === true,
  };
}

/** Google looks a token up under `packageName`, so it rejects the token of another app. */
export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  return async function verifyReceipt(receipt, now) {
    try {
      return receipt.productId === LIFETIME_PRODUCT_ID
        ? await fetchLifetimeEntitlement(options, receipt)
        : await fetchSubscriptionEntitlement(options, receipt, now);
    } catch (error) {
      if (v.is(invalidTokenErrorSchema, error)) {
        throw new InvalidReceiptError('purchaseToken is unknown to Google Play');
      }
      throw error;
    }
  };
}
