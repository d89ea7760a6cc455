import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { FakeLogger } from '../../../dev/stand-ins/fake-logger';
import { createPhoneMotion } from './motion';

jest.mock('expo-sensors', () => ({ Accelerometer: {}, Magnetometer: {} }));

const SENSORS = Object.entries({ Accelerometer, Magnetometer });
const FACE_UP = { x: 0, y: 0, z: Platform.select({ ios: -1, android: 1 }) };
const FIELD = { x: -30, y: 5, z: -20 };

const service = createPhoneMotion(new FakeLogger());

function emitMeasurement(sensor, measurement) {
  sensor.addListener.mock.lastCall[0]({ ...measurement, timestamp: 1 });
}

beforeEach(() => {
  SENSORS.forEach(([, sensor]) => {
    const subscription = { remove: jest.fn() };
    Object.assign(sensor, {
      subscription,
      addListener: jest.fn(() => subscription),
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
    });
  });
});

it('reports an upward acceleration and the unchanged field', () => {
  const listener = jest.fn();
  service.subscribeToSamples(listener);

  emitMeasurement(Accelerometer, FACE_UP);
  emitMeasurement(Magnetometer, FIELD);

  expect(listener.mock.calls).toMatchObject([[{ acceleration: { z: 1 }, magneticField: FIELD }]]);
});

it('reports nothing before the first acceleration', () => {
  const listener = jest.fn();
  service.subscribeToSamples(listener);

  emitMeasurement(Magnetometer, FIELD);

  expect(listener).not.toHaveBeenCalled();
});

it('has a compass with both sensors', async () => {
  expect(await service.hasCompass()).toBe(true);
});

it('has no compass if the check rejects', async () => {
  Magnetometer.isAvailableAsync.mockRejectedValue(new Error('ReactContextLost'));

  expect(await service.hasCompass()).toBe(false);
});

describe.each(SENSORS)('%s', (_name, sensor) => {
  it('is required for a compass', async () => {
    sensor.isAvailableAsync.mockResolvedValue(false);

    expect(await service.hasCompass()).toBe(false);
  });

  it('is sampled every 33 ms', () => {
    service.subscribeToSamples(jest.fn());

    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(33);
  });

  it('stops when the listener unsubscribes', () => {
    const unsubscribe = service.subscribeToSamples(jest.fn());

    unsubscribe();

    expect(sensor.subscription.remove).toHaveBeenCalledTimes(1);
  });
});
