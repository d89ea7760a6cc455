import { Accelerometer, Magnetometer } from 'expo-sensors';

import { convertAcceleration, type Vector } from '../../domain/qibla';
import type { Logger } from '../logger';
import type { MotionService } from '../motion';
import { phoneDevice } from './device';

const SAMPLE_INTERVAL_MS = 33;

/** Neither sensor needs a permission, unlike expo-location's heading. */
export function createPhoneMotion(logger: Logger): MotionService {
  return {
    hasCompass: async () => {
      try {
        return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
      } catch (error) {
        logger.logError('Checking the availability of the sensors failed', error);
        return false;
      }
    },
    subscribeToSamples: (listener) => {
      let acceleration: Vector | null = null;
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const accelerometerSubscription = Accelerometer.addListener((measurement) => {
        acceleration = convertAcceleration(measurement, phoneDevice.platform);
      });
      const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
        if (acceleration !== null) {
          listener({ acceleration, magneticField: { x, y, z } });
        }
      });
      return () => {
        accelerometerSubscription.remove();
        magnetometerSubscription.remove();
      };
    },
  };
}
