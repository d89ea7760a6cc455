import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import {
  buildPurchase,
  launchBilling,
  mockPurchaseError,
  mockPurchaseResult,
  mockServerEntitlement,
  mockServerStatus,
  mockStoreAndServer,
} from '../../../../test/support/billing/phone-billing';

jest.mock('expo-iap');

const STORE_BY_PLATFORM = { ios: 'app-store', android: 'google-play' };
const FINISH_ARGUMENTS = { purchase: buildPurchase(), isConsumable: false };

beforeEach(mockStoreAndServer);

async function launchAndPurchase() {
  const app = await launchBilling();
  const outcome = await app.billing.purchase('premium_yearly');
  return { ...app, outcome };
}

describe('a paid purchase', () => {
  it('activates premium', async () => {
    const { outcome, getStatus } = await launchAndPurchase();

    expect([outcome, getStatus()]).toEqual(['active', 'active']);
  });

  it('sends only the receipt to the server', async () => {
    await launchAndPurchase();

    const [url, { body }] = fetch.mock.lastCall;
    expect(url).toBe('http://127.0.0.1/v1/entitlements');
    expect(JSON.parse(body)).toEqual({
      store: STORE_BY_PLATFORM[Platform.OS],
      productId: 'premium_yearly',
      purchaseToken: 'token-premium_yearly',
    });
  });

  it('is finished once, without being consumed', async () => {
    await launchAndPurchase();

    expect(Iap.finishTransaction.mock.calls).toEqual([[FINISH_ARGUMENTS]]);
  });

  it('is persisted before it is finished', async () => {
    const { billing, getStatus } = await launchBilling();
    Iap.finishTransaction.mockImplementation(getStatus);

    await billing.purchase('premium_yearly');

    expect(Iap.finishTransaction).toHaveReturnedWith('active');
  });

  it('is neither granted nor finished if the server rejects its receipt', async () => {
    mockServerStatus(422);

    const { getStatus } = await launchAndPurchase();

    expect(getStatus()).toBe('free');
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['has an outage', 503],
    ['limits the rate', 429],
    ['answers with no entitlement', 200],
  ])('stays unverified and unfinished if the server %s', async (_failure, statusCode) => {
    mockServerStatus(statusCode);

    const { getStatus } = await launchAndPurchase();

    expect(getStatus()).toBe('unverified');
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('stays unfinished if the write fails', async () => {
    const { billing, phone } = await launchBilling();
    phone.keyValueStore.isDiskFull = true;

    await billing.purchase('premium_yearly');

    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('the next launch completes a purchase', () => {
  const COMPLETED = { status: 'active', finishCalls: [[FINISH_ARGUMENTS]] };

  async function relaunchBilling(phone) {
    Iap.finishTransaction.mockReset();
    mockServerEntitlement();
    phone.keyValueStore.isDiskFull = false;
    const { getStatus } = await launchBilling(phone);
    return { status: getStatus(), finishCalls: Iap.finishTransaction.mock.calls };
  }

  it('that was paid after the app closed', async () => {
    const { phone } = await launchBilling();
    Iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);

    expect(await relaunchBilling(phone)).toEqual(COMPLETED);
  });

  it('that could not reach the server', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    const { phone } = await launchAndPurchase();

    expect(await relaunchBilling(phone)).toEqual(COMPLETED);
  });

  it('that could not be persisted', async () => {
    const { billing, phone } = await launchBilling();
    phone.keyValueStore.isDiskFull = true;
    await billing.purchase('premium_yearly');

    expect(await relaunchBilling(phone)).toEqual(COMPLETED);
  });

  it('that could not be finished', async () => {
    Iap.finishTransaction.mockRejectedValue(new Error('Service disconnected'));
    const { phone } = await launchAndPurchase();

    expect(await relaunchBilling(phone)).toEqual(COMPLETED);
  });
});

describe('a pending purchase', () => {
  beforeEach(() =>
    mockPurchaseResult(buildPurchase('premium_yearly', { purchaseState: 'pending' })),
  );

  it('grants nothing', async () => {
    const { getStatus } = await launchAndPurchase();

    expect(getStatus()).toBe('pending');
  });

  it('is neither verified nor finished', async () => {
    await launchAndPurchase();

    expect(fetch).not.toHaveBeenCalled();
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });
});

it.each([
  ['user-cancelled', 'cancelled', 'free'],
  ['deferred-payment', 'pending', 'pending'],
  ['billing-unavailable', 'refused', 'free'],
])('maps the error %s to the outcome %s and the status %s', async (code, ...expectedResults) => {
  mockPurchaseError(code);

  const { outcome, getStatus } = await launchAndPurchase();

  expect([outcome, getStatus()]).toEqual(expectedResults);
});

it('reports a refusal if requestPurchase rejects without an event', async () => {
  Iap.requestPurchase.mockRejectedValue(new Error('Not prepared'));

  expect((await launchAndPurchase()).outcome).toBe('refused');
});

it('verifies the existing purchase if the product is already owned', async () => {
  const { billing } = await launchBilling();
  Iap.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
  mockPurchaseError('already-owned');

  expect(await billing.purchase('premium_yearly')).toBe('active');
});
