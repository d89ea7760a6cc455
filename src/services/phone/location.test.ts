import * as Location from 'expo-location';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createPhoneLocation } from './location';

jest.mock('expo-location');

const CURRENT_POSITION = { latitude: 24.7, longitude: 46.7 };
const LAST_POSITION = { latitude: 21.5, longitude: 39.2 };

const service = createPhoneLocation(new FakeLogger());

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: CURRENT_POSITION });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('returns the current position', async () => {
  expect(await service.requestPosition()).toMatchObject({
    status: 'found',
    position: CURRENT_POSITION,
  });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await service.requestPosition()).toEqual({ status: 'denied' });
});

it('reports that location is off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await service.requestPosition()).toEqual({ status: 'disabled' });
});

it('times out after 12 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const result = service.requestPosition();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('falls back to the last known position if the provider fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('SERVICE_INVALID'));
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: LAST_POSITION });

  expect(await service.requestPosition()).toMatchObject({
    status: 'found',
    position: LAST_POSITION,
  });
});

it('resolves if the permission request rejects', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity'));

  expect(await service.requestPosition()).toEqual({ status: 'unavailable' });
});

it('does not request the permission in getPosition', async () => {
  await service.getPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('does not allow Android’s settings dialog in getPosition', async () => {
  await service.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});

describe('getPrecisePosition', () => {
  it.each([
    [8, 8],
    [null, Infinity],
  ])('reports an accuracy of %s as %d m', async (accuracy, accuracyMeters) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { ...CURRENT_POSITION, accuracy },
    });

    expect(await service.getPrecisePosition({ mayPrompt: true })).toEqual({
      status: 'found',
      position: CURRENT_POSITION,
      accuracyMeters,
    });
  });

  it('requests high accuracy', async () => {
    await service.getPrecisePosition({ mayPrompt: true });

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: true,
    });
  });

  it('does not request the permission unless it may prompt', async () => {
    await service.getPrecisePosition({ mayPrompt: false });

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not fall back to the last known position after the timeout', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: LAST_POSITION });

    const result = service.getPrecisePosition({ mayPrompt: false });
    await jest.advanceTimersByTimeAsync(25_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});
