import {
  fetchProducts,
  type MutationRequestPurchaseArgs,
  type ProductOrSubscription,
} from 'expo-iap';

import {
  LIFETIME_PRODUCT_ID,
  PRODUCT_IDS,
  type ProductId,
} from '../../../../contract/entitlements';
import type { Offering } from '../../../domain/premium';

interface StoreProduct {
  offering: Offering;
  purchaseRequest: MutationRequestPurchaseArgs;
}

function convertProduct(sku: ProductId, product: ProductOrSubscription): StoreProduct | null {
  // Google Play lists promotions beside the base plan, which alone has a single pricing phase.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const { price, displayPrice } = basePlan ?? product;
  // Google Play returns an entry with no price for a product that it cannot sell.
  if (typeof price !== 'number') {
    return null;
  }
  const offerToken = basePlan?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const apple = { sku };
  return {
    offering: { productId: sku, price, displayPrice },
    purchaseRequest:
      sku === LIFETIME_PRODUCT_ID
        ? { type: 'in-app', request: { apple, google: { skus: [sku] } } }
        : { type: 'subs', request: { apple, google: { skus: [sku], subscriptionOffers } } },
  };
}

/** Returns the products that the store can sell, in the order of `PRODUCT_IDS`. */
export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const products: ProductOrSubscription[] =
    (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' })) ?? [];
  return PRODUCT_IDS.flatMap((productId) => {
    const product = products.find(({ id }) => id === productId);
    return (product && convertProduct(productId, product)) ?? [];
  });
}
