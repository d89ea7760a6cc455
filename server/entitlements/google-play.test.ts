import {
  buildEntitlementServer,
  createGooglePlayOptions,
  startFakeStoreApi,
} from '../../test/support/billing/entitlement-server';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.example/purchases';
const PAST_EXPIRY = { expiryTime: '2021-01-01T00:00:00Z' };

function startSubscriptionApi(state, lineItem) {
  return startFakeStoreApi({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      {
        productId: 'premium_yearly',
        expiryTime: '2099-01-01T00:00:00.123456789Z',
        autoRenewingPlan: { autoRenewEnabled: true },
        ...lineItem,
      },
    ],
  });
}

function startFailingApi(code, reason) {
  return startFakeStoreApi({ error: { code, message: reason, errors: [{ reason }] } }, code);
}

function postToken(storeApi, productId = 'premium_yearly') {
  const { postReceipt } = buildEntitlementServer({ googlePlay: createGooglePlayOptions(storeApi) });
  return postReceipt({ store: 'google-play', productId, purchaseToken: 'play-token' });
}

describe('a subscription', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD'])('is active in the state %s', async (state) => {
    const response = await postToken(await startSubscriptionApi(state));

    expect(response.json()).toEqual({
      active: true,
      productId: 'premium_yearly',
      expiresAt: '2099-01-01T00:00:00.123Z',
      willRenew: true,
    });
  });

  it('stays active, and does not renew, after a cancellation', async () => {
    const response = await postToken(
      await startSubscriptionApi('CANCELED', { autoRenewingPlan: {} }),
    );

    expect(response.json()).toMatchObject({ active: true, willRenew: false });
  });

  it.each([
    ['expired or refunded', 'EXPIRED', PAST_EXPIRY],
    ['cancelled and past its expiry', 'CANCELED', PAST_EXPIRY],
    ['pending', 'PENDING', { expiryTime: undefined }],
    ['on hold', 'ON_HOLD', {}],
    ['paused', 'PAUSED', {}],
  ])('is inactive if it is %s', async (_description, state, lineItem) => {
    const response = await postToken(await startSubscriptionApi(state, lineItem));

    expect(response.json()).toMatchObject({ active: false, willRenew: false });
  });

  it('gets 422 if the token is of another product', async () => {
    const response = await postToken(await startSubscriptionApi('ACTIVE', { productId: 'other' }));

    expect(response.statusCode).toBe(422);
  });
});

describe('a lifetime purchase', () => {
  it('is active with no expiry', async () => {
    const response = await postToken(
      await startFakeStoreApi({ purchaseState: 0 }),
      'premium_lifetime',
    );

    expect(response.json()).toEqual({
      active: true,
      productId: 'premium_lifetime',
      expiresAt: null,
      willRenew: false,
    });
  });

  it.each([
    ['refunded', 1],
    ['pending', 2],
  ])('is inactive if it is %s', async (_description, purchaseState) => {
    const response = await postToken(
      await startFakeStoreApi({ purchaseState }),
      'premium_lifetime',
    );

    expect(response.json()).toMatchObject({ active: false });
  });

  it('gets 422 if the token is of another product', async () => {
    const storeApi = await startFakeStoreApi({ purchaseState: 0, productId: 'other' });

    const response = await postToken(storeApi, 'premium_lifetime');

    expect(response.statusCode).toBe(422);
  });
});

it.each([
  ['premium_yearly', `${PURCHASES_PATH}/subscriptionsv2/tokens/play-token`],
  ['premium_lifetime', `${PURCHASES_PATH}/products/premium_lifetime/tokens/play-token`],
])('looks up %s under the package name of the app', async (productId, url) => {
  const storeApi = await startFakeStoreApi({});

  await postToken(storeApi, productId);

  expect(storeApi.requests).toEqual([{ url, authorization: 'Bearer test-access-token' }]);
});

it.each([
  ['that is forged', 400, 'invalid'],
  ['of another app', 400, 'purchaseTokenDoesNotMatchPackageName'],
  ['that Google does not know', 404, 'purchaseTokenNotFound'],
  ['that expired long ago', 410, 'subscriptionPurchaseNoLongerAvailable'],
])('answers 422 for a token %s', async (_description, statusCode, reason) => {
  const response = await postToken(await startFailingApi(statusCode, reason));

  expect(response.statusCode).toBe(422);
});

it.each([
  ['is down', 503, 'backendError'],
  ['rejects the service account', 401, 'permissionDenied'],
  ['has no quota left', 403, 'quotaExceeded'],
  ['does not know the package name', 404, 'applicationNotFound'],
])('answers 503 if Google Play %s', async (_failure, statusCode, reason) => {
  const response = await postToken(await startFailingApi(statusCode, reason));

  expect(response.statusCode).toBe(503);
});

it.each(['premium_yearly', 'premium_lifetime'])(
  'answers 503 if Google Play returns an empty body for %s',
  async (productId) => {
    const response = await postToken(await startFakeStoreApi({}), productId);

    expect(response.statusCode).toBe(503);
  },
);
