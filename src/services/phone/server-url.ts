import Constants from 'expo-constants';

export function getServerUrl(): string {
  return String(Constants.expoConfig?.extra?.serverUrl);
}
