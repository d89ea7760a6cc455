// jest-expo simulates Expo Go, where importing the library reports that push is unsupported.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// An automatic mock keeps the library's own enums and function names.
jest.mock('expo-notifications');
