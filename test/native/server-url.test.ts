function loadConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  return jest.requireActual('../../app.config').default;
}

const STORE_ENVIRONMENT = jest.requireActual('../../eas.json').build.production.env;

afterEach(() => jest.restoreAllMocks());

it('points a local build at the local server', () => {
  expect(loadConfig({}).extra.serverUrl).toBe('http://localhost:3000');
});

it('gives a store build the address in SERVER_URL', () => {
  const config = loadConfig({ ...STORE_ENVIRONMENT, SERVER_URL: 'https://feed.invalid' });

  expect(config.extra.serverUrl).toBe('https://feed.invalid');
});

it.each([undefined, '', 'http://feed.invalid'])('fails a store build for %p', (serverUrl) => {
  expect(() => loadConfig({ ...STORE_ENVIRONMENT, SERVER_URL: serverUrl })).toThrow(
    'A store build needs SERVER_URL',
  );
});
