import type { Coordinates } from '../../src/domain/geography';
import { calculateGeomagneticField, type MotionSample } from '../../src/domain/qibla';
import type { MotionService } from '../../src/services';
import { FLAT_PITCH_DEGREES, simulateSample } from './sensor-simulation';

const SAMPLE_INTERVAL_MS = 33;
// The date of the default scenario. The declination drifts by about 0.1° a year.
const FIELD_INSTANT = new Date('2027-01-18');

export class FakeMotion implements MotionService {
  /** Clockwise from true north. */
  headingDegrees = 205;
  /** Of the back camera: 0 is an upright phone, and -90 one that lies face up. */
  pitchDegrees = FLAT_PITCH_DEGREES;
  /** Determines the magnetic field. */
  position: Coordinates = { latitude: 24.7136, longitude: 46.6753 };
  /** Multiplies the field: 1.5 simulates interference, and 0 an uncalibrated magnetometer. */
  fieldScale = 1;
  /** A `silent` sensor exists but emits no sample. */
  sensorState: 'active' | 'silent' | 'missing' = 'active';
  subscriberCount = 0;

  hasCompass = (): Promise<boolean> => Promise.resolve(this.sensorState !== 'missing');

  subscribeToSamples = (listener: (sample: MotionSample) => void): (() => void) => {
    const intervalId = setInterval(() => {
      if (this.sensorState === 'active') {
        listener(this.createSample());
      }
    }, SAMPLE_INTERVAL_MS);
    this.subscriberCount += 1;
    return () => {
      clearInterval(intervalId);
      this.subscriberCount -= 1;
    };
  };

  private createSample(): MotionSample {
    const field = calculateGeomagneticField(this.position, FIELD_INSTANT);
    return simulateSample(
      { ...field, intensityMicroteslas: field.intensityMicroteslas * this.fieldScale },
      this.headingDegrees,
      this.pitchDegrees,
    );
  }
}
