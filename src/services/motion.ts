import type { MotionSample } from '../domain/qibla';

export interface MotionService {
  /** Resolves to whether the phone has a magnetometer and an accelerometer. Never rejects. */
  hasCompass: () => Promise<boolean>;
  /** Starts both sensors at about 30 samples a second. Returns the function that stops them. */
  subscribeToSamples: (listener: (sample: MotionSample) => void) => () => void;
}
