import Constants from 'expo-constants';

import { getServerUrl } from './server-url';

jest.mock('expo-constants', () => ({ expoConfig: null }));

it('reads the address from the build configuration', () => {
  Constants.expoConfig = { extra: { serverUrl: 'https://feed.invalid' } };

  expect(getServerUrl()).toBe('https://feed.invalid');
});

it('throws if the build configuration has no address', () => {
  Constants.expoConfig = {};

  expect(getServerUrl).toThrow('extra.serverUrl must be a string, received undefined');
});
