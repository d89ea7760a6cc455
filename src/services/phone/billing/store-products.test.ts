import * as Iap from 'expo-iap';

import {
  launchBilling,
  mockPurchaseError,
  mockStoreAndServer,
} from '../../../../test/support/billing/phone-billing';

jest.mock('expo-iap');

const PLAY_SUBSCRIPTION_WITH_TRIAL = {
  id: 'premium_monthly',
  price: 0,
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      price: 0,
      displayPrice: 'Free',
      offerTokenAndroid: 'trial-offer',
      pricingPhasesAndroid: { pricingPhaseList: [{ recurrenceMode: 2 }, { recurrenceMode: 1 }] },
    },
    {
      price: 7.99,
      displayPrice: '$7.99',
      offerTokenAndroid: 'base-plan',
      pricingPhasesAndroid: { pricingPhaseList: [{ recurrenceMode: 1 }] },
    },
  ],
};

beforeEach(() => {
  mockStoreAndServer();
  mockPurchaseError('user-cancelled');
});

it('returns the store’s prices in display order', async () => {
  const { billing } = await launchBilling();

  expect(await billing.getOfferings()).toEqual([
    { productId: 'premium_yearly', price: 49.99, displayPrice: '$49.99' },
    { productId: 'premium_lifetime', price: 129.99, displayPrice: '$129.99' },
  ]);
});

it('returns the price of the base plan, not of a promotion', async () => {
  Iap.fetchProducts.mockResolvedValue([PLAY_SUBSCRIPTION_WITH_TRIAL]);
  const { billing } = await launchBilling();

  expect(await billing.getOfferings()).toMatchObject([{ price: 7.99, displayPrice: '$7.99' }]);
});

it('rejects if no product has a price', async () => {
  Iap.fetchProducts.mockResolvedValue([{ id: 'premium_yearly', price: null, displayPrice: '' }]);
  const { billing } = await launchBilling();

  await expect(billing.getOfferings()).rejects.toThrow('The store sells none of premium_monthly');
});

it('requests a subscription with the offer token of its base plan', async () => {
  Iap.fetchProducts.mockResolvedValue([PLAY_SUBSCRIPTION_WITH_TRIAL]);
  const { billing } = await launchBilling();
  const sku = 'premium_monthly';

  await billing.purchase(sku);

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku },
      google: { skus: [sku], subscriptionOffers: [{ sku, offerToken: 'base-plan' }] },
    },
  });
});

it('requests the lifetime plan as a one-time product', async () => {
  const { billing } = await launchBilling();
  const sku = 'premium_lifetime';

  await billing.purchase(sku);

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: { apple: { sku }, google: { skus: [sku] } },
  });
});
