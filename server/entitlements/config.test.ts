import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  generateCertificateChain,
  generatePemKeyPair,
} from '../../test/support/billing/certificate-chain';
import { parseEntitlementConfig } from './config';

const directory = mkdtempSync(path.join(tmpdir(), 'credentials-'));
const { rootCertificate } = generateCertificateChain();
const { privateKey } = generatePemKeyPair();

function writeFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

const APPLE_VARIABLES = {
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer-id',
  APPLE_KEY_ID: 'KEY1',
  APPLE_PRIVATE_KEY_FILE: writeFile('key.p8', privateKey),
  APPLE_ROOT_CERTIFICATE_FILE: writeFile('root.cer', rootCertificate),
};

afterAll(() => rmSync(directory, { recursive: true }));

it('leaves out both stores if no variable is set', () => {
  expect(parseEntitlementConfig({})).toMatchObject({ appStore: null, googlePlay: null });
});

it('reads the App Store credentials', () => {
  expect(parseEntitlementConfig(APPLE_VARIABLES).appStore).toMatchObject({
    bundleId: 'app.islamicprayercalendar',
    appAppleId: 1234,
    rootCertificates: [rootCertificate],
  });
});

it('reads the Google Play credentials', () => {
  const account = { client_email: 'server@example.test', private_key: privateKey };

  const { googlePlay } = parseEntitlementConfig({
    APPLICATION_ID: 'app.example',
    GOOGLE_SERVICE_ACCOUNT_FILE: writeFile('account.json', JSON.stringify(account)),
  });

  expect(googlePlay.packageName).toBe('app.example');
});

it('names each missing variable of incomplete App Store credentials', () => {
  expect(() => parseEntitlementConfig({ APPLE_APP_ID: '1234' })).toThrow(
    'APPLE_KEY_ID: must be set if another APPLE_ variable is',
  );
});

it('rejects an APPLE_APP_ID that is no number', () => {
  expect(() => parseEntitlementConfig({ ...APPLE_VARIABLES, APPLE_APP_ID: 'id12' })).toThrow(
    'APPLE_APP_ID: must be a number, received "id12"',
  );
});

it('reports a missing file', () => {
  const APPLE_PRIVATE_KEY_FILE = path.join(directory, 'missing.p8');

  expect(() => parseEntitlementConfig({ ...APPLE_VARIABLES, APPLE_PRIVATE_KEY_FILE })).toThrow(
    /^APPLE_PRIVATE_KEY_FILE: cannot load .+ \(ENOENT\)$/,
  );
});

it('reports an invalid file without quoting its content', () => {
  const filePath = writeFile('invalid.json', 'secret');

  expect(() => parseEntitlementConfig({ GOOGLE_SERVICE_ACCOUNT_FILE: filePath })).toThrow(
    new Error(`GOOGLE_SERVICE_ACCOUNT_FILE: cannot load "${filePath}" (invalid content)`),
  );
});
