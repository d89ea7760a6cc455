import * as Iap from 'expo-iap';

import { PRODUCT_IDS, type ProductId } from '../../../../contract/entitlements';
import type { Offering } from '../../../domain/premium';
import { fetchStoreProducts } from './store-products';

/** Each method connects to the store if necessary, and rejects if the store fails. */
export interface StoreClient {
  fetchOfferings: () => Promise<Offering[]>;
  /** Returns the account's current purchases, finished or not. */
  listPurchases: () => Promise<Iap.Purchase[]>;
  /** Shows the payment sheet. Rejects with the store's error, which has an `ErrorCode` as `code`. */
  requestPurchase: (productId: ProductId) => Promise<Iap.Purchase>;
  /** The App Store can ask the user to sign in. */
  restorePurchases: () => Promise<void>;
}

interface PurchaseRequest {
  productId: ProductId;
  resolve: (purchase: Iap.Purchase) => void;
  reject: (error: unknown) => void;
}

/** `onPurchaseUpdate` receives each purchase that no request awaits, such as a renewal. */
export function createStoreClient(onPurchaseUpdate: (purchase: Iap.Purchase) => void): StoreClient {
  let connection: Promise<void> | null = null;
  let activeRequest: PurchaseRequest | null = null;

  function handlePurchaseUpdate(purchase: Iap.Purchase): void {
    if (activeRequest?.productId === purchase.productId) {
      activeRequest.resolve(purchase);
      activeRequest = null;
    } else {
      onPurchaseUpdate(purchase);
    }
  }

  async function openConnection(): Promise<void> {
    // The listeners come first, since connecting replays the unfinished transactions.
    const subscriptions = [
      // Buying an owned product repeats its transaction, which the default option would drop.
      Iap.purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener((error) => activeRequest?.reject(error)),
    ];
    try {
      if (!(await Iap.initConnection())) {
        throw new Error('initConnection returned false');
      }
    } catch (error) {
      subscriptions.forEach((subscription) => subscription.remove());
      throw error;
    }
  }

  function connectToStore(): Promise<void> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  async function fetchOfferings(): Promise<Offering[]> {
    const products = await connectToStore().then(fetchStoreProducts);
    if (products.length === 0) {
      throw new Error(`The store sells none of ${PRODUCT_IDS.join(', ')}`);
    }
    return products.map(({ offering }) => offering);
  }

  async function requestPurchase(productId: ProductId): Promise<Iap.Purchase> {
    const products = await connectToStore().then(fetchStoreProducts);
    const product = products.find(({ offering }) => offering.productId === productId);
    if (product === undefined) {
      throw new Error(`The store does not sell productId ${productId}`);
    }
    // The outcome arrives through the listeners; the returned promise adds only early failures.
    return new Promise<Iap.Purchase>((resolve, reject) => {
      activeRequest = { productId, resolve, reject };
      Iap.requestPurchase(product.purchaseRequest).catch(reject);
    }).finally(() => {
      activeRequest = null;
    });
  }

  return {
    fetchOfferings,
    listPurchases: () => connectToStore().then(() => Iap.getAvailablePurchases()),
    requestPurchase,
    restorePurchases: () => connectToStore().then(() => Iap.restorePurchases()),
  };
}
