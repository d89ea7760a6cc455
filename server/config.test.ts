import { parseServerConfig } from './config';

it('listens on loopback by default', () => {
  expect(parseServerConfig({})).toEqual({
    host: '127.0.0.1',
    port: 3000,
    logLevel: 'info',
    dataDirectory: 'server/data',
  });
});

it('reads every variable', () => {
  const environment = {
    HOST: '::',
    PORT: '8080',
    LOG_LEVEL: 'warn',
    DATA_DIRECTORY: '/srv/feed',
    TRUST_PROXY: '127.0.0.0/8, ::1',
  };

  expect(parseServerConfig(environment)).toEqual({
    host: '::',
    port: 8080,
    logLevel: 'warn',
    dataDirectory: '/srv/feed',
    trustProxy: '127.0.0.0/8, ::1',
  });
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', ''],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', 'true'],
])('names %s and its invalid value "%s"', (name, value) => {
  expect(() => parseServerConfig({ [name]: value })).toThrow(
    new RegExp(`^${name}: must be .*received "${value}"$`),
  );
});
