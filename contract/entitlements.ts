import * as v from 'valibot';

export const ENTITLEMENTS_PATH = '/v1/entitlements';

const SUBSCRIPTION_PRODUCT_IDS = ['premium_monthly', 'premium_yearly'] as const;
export const LIFETIME_PRODUCT_ID = 'premium_lifetime';
/** The same in both stores. */
export const PRODUCT_IDS = [...SUBSCRIPTION_PRODUCT_IDS, LIFETIME_PRODUCT_ID] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

// A signed App Store transaction, with its three certificates, has about 5,500 characters.
export const MAX_PURCHASE_TOKEN_LENGTH = 16_000;

const productIdSchema = v.picklist(PRODUCT_IDS);

export function isProductId(value: unknown): value is ProductId {
  return v.is(productIdSchema, value);
}

/** The request body of `POST /v1/entitlements`. */
export const receiptSchema = v.object({
  store: v.picklist(['app-store', 'google-play']),
  productId: productIdSchema,
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  purchaseToken: v.pipe(v.string(), v.maxLength(MAX_PURCHASE_TOKEN_LENGTH), v.regex(/^[\w-]\S*$/)),
});

export type Receipt = v.InferOutput<typeof receiptSchema>;

/** The response body of `POST /v1/entitlements`. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  productId: productIdSchema,
  /** The end of the paid period, in ISO 8601. Null if the purchase has none. */
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  /** Whether the store will charge again at `expiresAt`. */
  willRenew: v.boolean(),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
