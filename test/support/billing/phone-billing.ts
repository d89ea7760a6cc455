import * as Iap from 'expo-iap';

import { FakeServices } from '../../../dev/stand-ins';
import { getPremiumStatus } from '../../../src/domain/premium';
import { startEntitlementSync } from '../../../src/runtime/premium/entitlement-sync';
import { createPhoneBilling } from '../../../src/services/phone/billing';
import { createStores } from '../../../src/storage';

const STORE_PRODUCTS = [
  { id: 'premium_lifetime', price: 129.99, displayPrice: '$129.99' },
  { id: 'premium_yearly', price: 49.99, displayPrice: '$49.99' },
];

export function buildPurchase(productId = 'premium_yearly', changes = {}) {
  const purchaseToken = `token-${productId}`;
  return {
    id: `id-${productId}`,
    productId,
    purchaseState: 'purchased',
    purchaseToken,
    ...changes,
  };
}

export function emitPurchase(purchase) {
  Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
}

/** Makes the payment sheet end with an error event. */
export function mockPurchaseError(code) {
  Iap.requestPurchase.mockImplementation(async () => {
    Iap.purchaseErrorListener.mock.lastCall[0]({ code });
  });
}

/** Makes the payment sheet end with `purchase`, which the store then lists. */
export function mockPurchaseResult(purchase) {
  Iap.requestPurchase.mockImplementation(async () => {
    Iap.getAvailablePurchases.mockResolvedValue([purchase]);
    emitPurchase(purchase);
  });
}

function createJsonResponse(body, status) {
  const headers = { 'content-type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function mockServerEntitlement(changes = {}) {
  fetch.mockImplementation(async (_url, { body }) => {
    const { productId } = JSON.parse(body);
    const expiresAt = productId === 'premium_lifetime' ? null : '2099-01-01T00:00:00.000Z';
    const willRenew = expiresAt !== null;
    return createJsonResponse({ active: true, productId, expiresAt, willRenew, ...changes }, 200);
  });
}

export function mockServerStatus(statusCode) {
  fetch.mockImplementation(async () => createJsonResponse({}, statusCode));
}

/** Mocks a store account with no purchase, where buying succeeds, and a server that grants it. */
export function mockStoreAndServer() {
  jest.resetAllMocks();
  globalThis.fetch = jest.fn();
  Iap.initConnection.mockResolvedValue(true);
  Iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  Iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  Iap.fetchProducts.mockResolvedValue(STORE_PRODUCTS);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  mockPurchaseResult(buildPurchase());
  mockServerEntitlement();
}

/** Starts the real billing service, store and sync on `phone`, and waits for the launch check. */
export async function launchBilling(phone = new FakeServices()) {
  const billing = createPhoneBilling('http://127.0.0.1', phone.logger);
  const getEntitlement = jest.spyOn(billing, 'getEntitlement');
  const stores = createStores(phone);
  startEntitlementSync({ services: { ...phone, billing }, stores });
  stores.device.setState({ isForeground: true });
  await getEntitlement.mock.results[0].value;
  const getCache = stores.entitlement.getState;
  const getStatus = () => getPremiumStatus(getCache(), phone.clock.getNow());
  return { phone, billing, getCache, getStatus };
}
