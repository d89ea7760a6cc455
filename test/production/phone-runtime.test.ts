import '../support/mock-expo-notifications';

import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as Iap from 'expo-iap';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { openDatabaseSync } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';

import { RIYADH } from '../../dev/scenarios/locations';
import { diskFontFiles } from '../../dev/stand-ins/disk-font-files';
import { createPhoneServices } from '../../src/services/phone';
import { createStores } from '../../src/storage';
import { createMockConnection } from '../support/mock-sqlite-connection';
import { launchApp, pressButton } from '../support/render-app';
import { startRuntime } from '../support/runtime';

// The production services, with nothing replaced but the native modules under them.
jest.mock('expo-iap');
jest.mock('expo-localization');
jest.mock('expo-location');
jest.mock('expo-sensors', () => {
  const sensor = {
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  };
  return { Accelerometer: sensor, Magnetometer: sensor };
});
// MMKV switches to its own in-memory store under Jest, but still imports this module.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {},
}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../support/file-system-mock').fileSystemMock,
);

const SERVER_URL = 'http://127.0.0.1:3000';
const SUBSCRIPTION = { remove: jest.fn() };

function createSetUpServices() {
  const services = createPhoneServices();
  createStores(services).settings.updateState({
    location: { ...RIYADH, mode: 'automatic' },
    isOnboardingComplete: true,
  });
  return services;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-18T13:42:00+03:00') });
  jest.spyOn(console, 'error');
  globalThis.fetch = jest.fn(() => new Promise(jest.fn()));
  Constants.expoConfig = { extra: { serverUrl: SERVER_URL } };
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'SA' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Riyadh', uses24hourClock: false }]);
  File.prototype.bytes = () => diskFontFiles.readFont('AmiriQuran');
  openDatabaseSync.mockReturnValue(createMockConnection());
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: RIYADH });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    Notifications.scheduleNotificationAsync.mock.calls.flat(),
  );
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(SUBSCRIPTION);
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([{ id: 'premium_lifetime', price: 1, displayPrice: '$1' }]);
  Iap.getAvailablePurchases.mockResolvedValue([]);
});

describe('a first launch', () => {
  beforeEach(async () => {
    await launchApp(createPhoneServices());
    await pressButton('Use my location');
    await pressButton('Continue');
    await pressButton('Allow alerts');
  });

  it('reaches Home with the published times', () => {
    expect(screen.getByLabelText('Asr, 3:08 PM, next')).toBeVisible();
  });

  it('logs no error', () => {
    expect(console.error).not.toHaveBeenCalled();
  });
});

it('fills the schedule in a background launch, with no screen', async () => {
  AppState.currentState = 'background';
  const runtime = startRuntime(createSetUpServices());

  await Promise.all([runtime.refreshInBackground(), jest.advanceTimersByTimeAsync(5000)]);

  // On Android: today's 3 remaining prayers, 5 on each of 60 days, and the notice.
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 64, android: 304 }),
  );
});

describe('network requests', () => {
  it.each([
    '/',
    '/alerts',
    '/backup',
    '/calendar',
    '/city-search',
    '/event-search',
    '/events/new',
    '/method',
    '/moon',
    '/occasions',
    '/paywall',
    '/qibla',
    '/quran',
    '/quran/khatma',
    '/quran/read',
    '/settings',
    '/settings/about',
    '/settings/location',
    '/studio',
    '/tasks',
    '/timetable',
    '/tools',
  ])('are not made at launch or on %s', async (path) => {
    await launchApp(createSetUpServices(), path);

    expect(fetch).not.toHaveBeenCalled();
  });

  it('go only to the configured server on /football', async () => {
    await launchApp(createSetUpServices(), '/football');

    const origins = fetch.mock.calls.map(([url]) => new URL(url).origin);

    expect(new Set(origins)).toEqual(new Set([SERVER_URL]));
  });
});
