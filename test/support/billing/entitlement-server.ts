import { once } from 'node:events';
import { createServer } from 'node:http';

import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { registerEntitlementRoutes } from '../../../server/entitlements';
import { buildTestServer } from '../server';

const storeServers = [];

afterEach(() => {
  for (const storeServer of storeServers.splice(0)) {
    storeServer.close();
    storeServer.closeAllConnections();
  }
});

/** Starts a loopback stand-in for a store's API. With a null `body` it never answers. */
export async function startFakeStoreApi(body, statusCode = 200) {
  const requests = [];
  const storeServer = createServer(({ url, headers }, response) => {
    requests.push({ url, authorization: headers.authorization });
    if (body !== null) {
      response.writeHead(statusCode, { 'content-type': 'application/json' });
      response.end(JSON.stringify(body));
    }
  });
  storeServers.push(storeServer);
  await once(storeServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${storeServer.address().port}`, requests };
}

/** The preset access token keeps Google's library from contacting any other host. */
export function createGooglePlayOptions(storeApi) {
  const oauthClient = new auth.OAuth2();
  oauthClient.setCredentials({ access_token: 'test-access-token' });
  const apiClient = androidpublisher({
    version: 'v3',
    rootUrl: storeApi.url,
    auth: oauthClient,
    retry: false,
    noProxy: ['127.0.0.1'],
    // The default needs a dynamic import, which Jest lacks.
    fetchImplementation: fetch,
  });
  return { packageName: 'app.example', apiClient };
}

/** Returns the real server's log, and a function that posts a receipt to it. */
export function buildEntitlementServer(options) {
  const { server, logLines } = buildTestServer();
  server.register(registerEntitlementRoutes, {
    appStore: null,
    googlePlay: null,
    storeTimeoutMs: 60_000,
    ...options,
  });
  const postReceipt = (payload, request) =>
    server.inject({ method: 'POST', url: '/v1/entitlements', payload, ...request });
  return { server, logLines, postReceipt };
}
