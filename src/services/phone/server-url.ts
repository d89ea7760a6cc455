import Constants from 'expo-constants';

/** Returns the address that `app.config.ts` took from `SERVER_URL` when the app was built. */
export function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') {
    throw new TypeError(`extra.serverUrl must be a string, received ${typeof serverUrl}`);
  }
  return serverUrl;
}
