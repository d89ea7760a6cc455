import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import * as v from 'valibot';

import { type Environment, parseEnvironment } from '../config';
import type { AppStoreOptions } from './app-store';
import type { GooglePlayOptions } from './google-play';
import type { EntitlementOptions } from './routes';

const DEFAULT_APPLICATION_ID = 'app.islamicprayercalendar';
const STORE_TIMEOUT_MS = 10_000;
const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The error names `variableName` and never quotes the file's content. */
function readCredentialFile<Credential>(
  variableName: string,
  filePath: string,
  parseContent: (content: Buffer) => Credential,
): Credential {
  try {
    return parseContent(readFileSync(filePath));
  } catch (error) {
    const reason = v.is(v.object({ code: v.string() }), error) ? error.code : 'invalid content';
    throw new Error(`${variableName}: cannot load "${filePath}" (${reason})`);
  }
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseServiceAccount(content: Buffer): { email: string; key: string } {
  const schema = v.object({ client_email: v.string(), private_key: v.string() });
  const account = v.parse(schema, JSON.parse(content.toString()));
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}

const identifierSchema = v.pipe(
  v.string(),
  v.regex(/^[\w.-]+$/, ({ received }) => `must be an identifier, received ${received}`),
);

const applicationSchema = v.object({
  APPLICATION_ID: v.optional(identifierSchema, DEFAULT_APPLICATION_ID),
});

const appStoreSchema = v.object(
  {
    APPLE_APP_ID: v.pipe(
      v.string(),
      v.digits(({ received }) => `must be a number, received ${received}`),
      v.toNumber(),
    ),
    APPLE_ISSUER_ID: identifierSchema,
    APPLE_KEY_ID: identifierSchema,
    APPLE_PRIVATE_KEY_FILE: v.string(),
    APPLE_ROOT_CERTIFICATE_FILE: v.string(),
  },
  'must be set if another APPLE_ variable is',
);

function parseAppStoreOptions(environment: Environment, bundleId: string): AppStoreOptions | null {
  if (Object.keys(appStoreSchema.entries).every((name) => environment[name] === undefined)) {
    return null;
  }
  const variables = parseEnvironment(appStoreSchema, environment);
  const { APPLE_KEY_ID: keyId, APPLE_ISSUER_ID: issuerId } = variables;
  const key = readCredentialFile(
    'APPLE_PRIVATE_KEY_FILE',
    variables.APPLE_PRIVATE_KEY_FILE,
    parsePrivateKey,
  );
  const rootCertificate = readCredentialFile(
    'APPLE_ROOT_CERTIFICATE_FILE',
    variables.APPLE_ROOT_CERTIFICATE_FILE,
    (content) => new X509Certificate(content).raw,
  );
  return {
    bundleId,
    appAppleId: variables.APPLE_APP_ID,
    rootCertificates: [rootCertificate],
    createApiClient: (storeEnvironment) =>
      new AppStoreServerAPIClient(key, keyId, issuerId, bundleId, storeEnvironment),
  };
}

function parseGooglePlayOptions(
  environment: Environment,
  packageName: string,
): GooglePlayOptions | null {
  const filePath = environment.GOOGLE_SERVICE_ACCOUNT_FILE;
  if (filePath === undefined) {
    return null;
  }
  const account = readCredentialFile('GOOGLE_SERVICE_ACCOUNT_FILE', filePath, parseServiceAccount);
  const apiClient = androidpublisher({
    version: 'v3',
    auth: new auth.JWT({ ...account, scopes: ANDROID_PUBLISHER_SCOPE }),
    timeout: STORE_TIMEOUT_MS,
  });
  return { packageName, apiClient };
}

/** A store with none of its variables is left out. Incomplete or invalid credentials throw. */
export function parseEntitlementConfig(environment: Environment): EntitlementOptions {
  const applicationId = parseEnvironment(applicationSchema, environment).APPLICATION_ID;
  return {
    appStore: parseAppStoreOptions(environment, applicationId),
    googlePlay: parseGooglePlayOptions(environment, applicationId),
    storeTimeoutMs: STORE_TIMEOUT_MS,
  };
}
