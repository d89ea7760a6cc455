import * as Iap from 'expo-iap';

import {
  buildPurchase,
  emitPurchase,
  launchBilling,
  mockServerEntitlement,
  mockServerStatus,
  mockStoreAndServer,
} from '../../../../test/support/billing/phone-billing';

jest.mock('expo-iap');

beforeEach(mockStoreAndServer);

describe('without a purchase', () => {
  it('sends no request at launch, for the offerings or for a restore', async () => {
    const { billing } = await launchBilling();

    await billing.getOfferings();
    await billing.restore();

    expect(fetch).not.toHaveBeenCalled();
  });

  it('reports that there is nothing to restore', async () => {
    const { billing } = await launchBilling();

    expect(await billing.restore()).toBe('none');
  });

  it('concludes nothing if the store is unavailable', async () => {
    Iap.initConnection.mockResolvedValue(false);
    const { billing } = await launchBilling();

    expect(await billing.getEntitlement()).toEqual({ status: 'unavailable' });
  });

  it('activates premium on a store event, such as an approval', async () => {
    const { billing } = await launchBilling();
    const nextCheck = new Promise(billing.subscribe);

    emitPurchase(buildPurchase());

    expect(await nextCheck).toMatchObject({ status: 'active' });
  });
});

describe('with a purchase in the store account', () => {
  beforeEach(() => {
    Iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
  });

  it('activates premium at the first launch after a reinstall', async () => {
    expect((await launchBilling()).getStatus()).toBe('active');
  });

  it('is unverified after a reinstall while the server is down', async () => {
    mockServerStatus(503);

    expect((await launchBilling()).getStatus()).toBe('unverified');
  });

  it('connects again after a failed connection', async () => {
    Iap.initConnection.mockRejectedValueOnce(new Error('Billing service unavailable'));
    const { billing } = await launchBilling();

    expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
  });

  it('prefers a lifetime purchase to a subscription', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase(),
      buildPurchase('premium_lifetime'),
    ]);

    const { getCache } = await launchBilling();

    expect(getCache().purchase.entitlement.productId).toBe('premium_lifetime');
  });

  it('does not acknowledge an acknowledged purchase', async () => {
    const purchase = buildPurchase('premium_yearly', { isAcknowledgedAndroid: true });
    Iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await launchBilling();

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('logs no token when the verification fails', async () => {
    mockServerStatus(503);

    const { phone } = await launchBilling();

    expect(phone.logger.entries).toMatchObject([{ error: expect.stringMatching(/^(?!.*token-)/) }]);
  });
});

describe('when the store stops listing a cached purchase', () => {
  async function createPhoneWithCachedPurchase() {
    Iap.getAvailablePurchases.mockResolvedValueOnce([buildPurchase()]);
    return (await launchBilling()).phone;
  }

  it('keeps premium while the server is unreachable', async () => {
    const phone = await createPhoneWithCachedPurchase();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    expect((await launchBilling(phone)).getStatus()).toBe('active');
  });

  it('takes a renewal from the server', async () => {
    const phone = await createPhoneWithCachedPurchase();
    mockServerEntitlement({ expiresAt: '2100-01-01T00:00:00.000Z' });

    const { getCache } = await launchBilling(phone);

    expect(getCache().purchase.entitlement.expiresAt).toBe('2100-01-01T00:00:00.000Z');
  });

  it('ends premium if the server reports a refund', async () => {
    const phone = await createPhoneWithCachedPurchase();
    mockServerEntitlement({ active: false });

    expect((await launchBilling(phone)).getStatus()).toBe('free');
  });

  it('sends no further request after a refund', async () => {
    const phone = await createPhoneWithCachedPurchase();
    mockServerEntitlement({ active: false });
    await launchBilling(phone);
    fetch.mockClear();

    await launchBilling(phone);

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('verifies the purchases that the store reloads', async () => {
    const { billing } = await launchBilling();
    Iap.restorePurchases.mockImplementation(async () => {
      Iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toBe('active');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['sync-error', 'unavailable'],
  ])('maps the error %s to the outcome %s', async (code, expectedOutcome) => {
    const { billing } = await launchBilling();
    Iap.restorePurchases.mockRejectedValue({ code });

    expect(await billing.restore()).toBe(expectedOutcome);
  });
});
