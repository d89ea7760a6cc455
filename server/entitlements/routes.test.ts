import {
  buildEntitlementServer,
  createGooglePlayOptions,
  startFakeStoreApi,
} from '../../test/support/billing/entitlement-server';

const RECEIPT = {
  store: 'google-play',
  productId: 'premium_lifetime',
  purchaseToken: 'secret-token',
};

async function buildServerWithStore(storeBody, storeStatusCode, options) {
  const googlePlay = createGooglePlayOptions(await startFakeStoreApi(storeBody, storeStatusCode));
  return buildEntitlementServer({ googlePlay, ...options });
}

async function buildServerAfterRequests(requestCount) {
  const testServer = buildEntitlementServer();
  await Promise.all(Array.from({ length: requestCount }, () => testServer.postReceipt({})));
  return testServer;
}

it.each([
  ['store', { ...RECEIPT, store: 'amazon' }],
  ['productId', { ...RECEIPT, productId: 'coins' }],
  ['purchaseToken', { ...RECEIPT, purchaseToken: '' }],
  ['purchaseToken', { ...RECEIPT, purchaseToken: '..' }],
  ['store, productId, purchaseToken', {}],
  ['body', undefined],
])('answers 400 and names the invalid %s', async (fieldNames, body) => {
  const response = await buildEntitlementServer().postReceipt(body);

  expect(response.json()).toMatchObject({
    statusCode: 400,
    message: `Missing or invalid: ${fieldNames}`,
  });
});

it('answers 413 for a body over 17,000 bytes', async () => {
  const receipt = { ...RECEIPT, purchaseToken: 'a'.repeat(17_000) };

  const response = await buildEntitlementServer().postReceipt(receipt);

  expect(response.statusCode).toBe(413);
});

it.each(['app-store', 'google-play'])('answers 503 without credentials for %s', async (store) => {
  const response = await buildEntitlementServer().postReceipt({ ...RECEIPT, store });

  expect(response.statusCode).toBe(503);
});

it('answers 503 if the store exceeds storeTimeoutMs', async () => {
  const { postReceipt } = await buildServerWithStore(null, 200, { storeTimeoutMs: 1 });

  const response = await postReceipt(RECEIPT);

  expect(response.statusCode).toBe(503);
});

it('forbids caching an entitlement', async () => {
  const { postReceipt } = await buildServerWithStore({ purchaseState: 0 });

  const response = await postReceipt(RECEIPT);

  expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
});

it.each([
  ['succeeds', { purchaseState: 0 }, 200],
  ['fails and quotes it', { error: { message: 'Lookup of secret-token failed' } }, 500],
])('logs no token if the store %s', async (_result, storeBody, storeStatusCode) => {
  const { postReceipt, logLines } = await buildServerWithStore(storeBody, storeStatusCode);

  await postReceipt(RECEIPT);

  expect(logLines).not.toEqual([]);
  expect(logLines.join('')).not.toContain('secret-token');
});

describe('the rate limit', () => {
  it.each([
    [60, 400],
    [61, 429],
  ])('answers invalid request %i of a minute with %i', async (requestNumber, statusCode) => {
    const { postReceipt } = await buildServerAfterRequests(requestNumber - 1);

    expect((await postReceipt({})).statusCode).toBe(statusCode);
  });

  it('counts each address separately', async () => {
    const { postReceipt } = await buildServerAfterRequests(60);

    expect((await postReceipt({}, { remoteAddress: '127.0.0.2' })).statusCode).toBe(400);
  });

  it('does not apply to other routes', async () => {
    const { server } = await buildServerAfterRequests(60);

    expect((await server.inject('/health')).statusCode).toBe(200);
  });
});
