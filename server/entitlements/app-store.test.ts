import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import {
  generateCertificateChain,
  generatePemKeyPair,
} from '../../test/support/billing/certificate-chain';
import {
  buildEntitlementServer,
  startFakeStoreApi,
} from '../../test/support/billing/entitlement-server';

const PAST_MS = Date.parse('2021-01-01T00:00:00Z');
const FUTURE_MS = Date.parse('2099-01-01T00:00:00Z');
// The values of `status` in the App Store Server API.
const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const SUBSCRIPTION = {
  transactionId: '2002',
  originalTransactionId: '2001',
  bundleId: 'app.example',
  environment: 'Production',
  productId: 'premium_yearly',
  expiresDate: FUTURE_MS,
};
const LIFETIME_PURCHASE = {
  ...SUBSCRIPTION,
  productId: 'premium_lifetime',
  expiresDate: undefined,
};

const { rootCertificate, signPayload } = generateCertificateChain();
const untrustedChain = generateCertificateChain();
const apiKey = generatePemKeyPair().privateKey;

/** Sends the requests to the stand-in, under a path that names the environment. */
class LoopbackApiClient extends AppStoreServerAPIClient {
  constructor(storeUrl, environment) {
    super(apiKey, 'key-id', 'issuer-id', 'app.example', environment);
    this.baseUrl = `${storeUrl}/${environment}`;
  }

  makeFetchRequest(path, _query, method, body, headers) {
    return fetch(this.baseUrl + path, { method, body, headers });
  }
}

function startSubscriptionApi({ status = STATUS.active, transaction, renewal } = {}) {
  const latest = { ...SUBSCRIPTION, ...transaction };
  const item = {
    status,
    originalTransactionId: latest.originalTransactionId,
    signedTransactionInfo: signPayload(latest),
    signedRenewalInfo: signPayload({
      environment: latest.environment,
      autoRenewStatus: 1,
      ...renewal,
    }),
  };
  return startFakeStoreApi({ data: [{ lastTransactions: [item] }] });
}

function postToken(storeApi, purchaseToken, productId = 'premium_yearly') {
  const appStore = {
    bundleId: 'app.example',
    appAppleId: 1234,
    rootCertificates: [rootCertificate],
    createApiClient: (environment) => new LoopbackApiClient(storeApi.url, environment),
  };
  const { postReceipt } = buildEntitlementServer({ appStore });
  return postReceipt({ store: 'app-store', productId, purchaseToken });
}

function replacePayload(token, payload) {
  const [header, , signature] = token.split('.');
  return [header, Buffer.from(JSON.stringify(payload)).toString('base64url'), signature].join('.');
}

describe('a subscription', () => {
  it('is active while it is paid', async () => {
    const response = await postToken(await startSubscriptionApi(), signPayload(SUBSCRIPTION));

    expect(response.json()).toEqual({
      active: true,
      productId: 'premium_yearly',
      expiresAt: '2099-01-01T00:00:00.000Z',
      willRenew: true,
    });
  });

  it('is active if it renewed after the token expired', async () => {
    const token = signPayload({ ...SUBSCRIPTION, expiresDate: PAST_MS });

    const response = await postToken(await startSubscriptionApi(), token);

    expect(response.json()).toMatchObject({ active: true });
  });

  it('stays active, and does not renew, after a cancellation', async () => {
    const storeApi = await startSubscriptionApi({ renewal: { autoRenewStatus: 0 } });

    const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

    expect(response.json()).toMatchObject({ active: true, willRenew: false });
  });

  it('lasts until the end of the billing grace period', async () => {
    const storeApi = await startSubscriptionApi({
      status: STATUS.gracePeriod,
      transaction: { expiresDate: PAST_MS },
      renewal: { gracePeriodExpiresDate: FUTURE_MS },
    });

    const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

    expect(response.json()).toMatchObject({ active: true, expiresAt: '2099-01-01T00:00:00.000Z' });
  });

  it('has the current product after a change of plan', async () => {
    const storeApi = await startSubscriptionApi({ transaction: { productId: 'premium_monthly' } });

    const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

    expect(response.json()).toMatchObject({ active: true, productId: 'premium_monthly' });
  });

  it.each([
    ['expired', { status: STATUS.expired, transaction: { expiresDate: PAST_MS } }],
    ['past its expiry with an active status', { transaction: { expiresDate: PAST_MS } }],
    ['unpaid', { status: STATUS.billingRetry }],
    ['revoked', { status: STATUS.revoked }],
    ['refunded', { transaction: { revocationDate: PAST_MS } }],
  ])('is inactive if it is %s', async (_state, storeState) => {
    const storeApi = await startSubscriptionApi(storeState);

    const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

    expect(response.json()).toMatchObject({ active: false, willRenew: false });
  });

  it.each(['Production', 'Sandbox'])('is looked up in its environment, %s', async (environment) => {
    const storeApi = await startSubscriptionApi({ transaction: { environment } });

    const response = await postToken(storeApi, signPayload({ ...SUBSCRIPTION, environment }));

    expect(storeApi.requests).toMatchObject([
      { url: `/${environment}/inApps/v1/subscriptions/2001` },
    ]);
    expect(response.statusCode).toBe(200);
  });
});

describe('a lifetime purchase', () => {
  const token = signPayload(LIFETIME_PURCHASE);

  it('is active with no expiry', async () => {
    const storeApi = await startFakeStoreApi({ signedTransactionInfo: token });

    const response = await postToken(storeApi, token, 'premium_lifetime');

    expect(response.json()).toEqual({
      active: true,
      productId: 'premium_lifetime',
      expiresAt: null,
      willRenew: false,
    });
  });

  it('is inactive if it was refunded after the token was signed', async () => {
    const signedTransactionInfo = signPayload({ ...LIFETIME_PURCHASE, revocationDate: PAST_MS });
    const storeApi = await startFakeStoreApi({ signedTransactionInfo });

    const response = await postToken(storeApi, token, 'premium_lifetime');

    expect(response.json()).toMatchObject({ active: false });
  });
});

it.each([
  ['signed by an untrusted root', untrustedChain.signPayload(SUBSCRIPTION)],
  ['with an edited payload', replacePayload(signPayload(LIFETIME_PURCHASE), SUBSCRIPTION)],
  ['of another app', signPayload({ ...SUBSCRIPTION, bundleId: 'app.other' })],
  ['of another product', signPayload({ ...SUBSCRIPTION, productId: 'premium_monthly' })],
  ['of the Xcode environment', signPayload({ ...SUBSCRIPTION, environment: 'Xcode' })],
  ['that is no JWS', 'text'],
])('answers 422 for a token %s', async (_description, token) => {
  const response = await postToken(await startSubscriptionApi(), token);

  expect(response.statusCode).toBe(422);
});

it('answers 422 for a transaction that the App Store does not know', async () => {
  const storeApi = await startFakeStoreApi({ errorCode: 4040010 }, 404);

  const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

  expect(response.statusCode).toBe(422);
});

it.each([
  ['is down', 500],
  ['rejects the API key', 401],
  ['limits the rate', 429],
  ['returns an empty body', 200],
])('answers 503 if the App Store %s', async (_failure, statusCode) => {
  const storeApi = await startFakeStoreApi({}, statusCode);

  const response = await postToken(storeApi, signPayload(SUBSCRIPTION));

  expect(response.statusCode).toBe(503);
});
