// jest-expo simulates Expo Go, where importing the library reports that push is unsupported.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// An automatic mock keeps the library's own enums and function names.
jest.mock('expo-notifications');

// The library requires these on Android, and jest-expo has no mock of them.
globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
