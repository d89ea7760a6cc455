import { RADIANS_PER_DEGREE } from '../../src/domain/math';
import type { GeomagneticField, MotionSample, Vector } from '../../src/domain/qibla';

export const FLAT_PITCH_DEGREES = -90;

const ROTATION_PLANES = { x: ['y', 'z'], y: ['z', 'x'], z: ['x', 'y'] } as const;

/** Returns `sample` after the phone turns about its own `axis` by the right-hand rule. */
export function rotatePhone(
  sample: MotionSample,
  axis: keyof Vector,
  degrees: number,
): MotionSample {
  const [first, second] = ROTATION_PLANES[axis];
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const rotateVector = (vector: Vector): Vector => ({
    ...vector,
    [first]: vector[first] * cosine + vector[second] * sine,
    [second]: vector[second] * cosine - vector[first] * sine,
  });
  return {
    acceleration: rotateVector(sample.acceleration),
    magneticField: rotateVector(sample.magneticField),
  };
}

/** Returns what a phone at rest measures in `field`, at a true heading and a camera pitch. */
export function simulateSample(
  field: GeomagneticField,
  headingDegrees: number,
  pitchDegrees = FLAT_PITCH_DEGREES,
): MotionSample {
  const inclination = field.inclinationDegrees * RADIANS_PER_DEGREE;
  const facingMagneticNorth = {
    acceleration: { x: 0, y: 0, z: 1 },
    magneticField: {
      x: 0,
      y: field.intensityMicroteslas * Math.cos(inclination),
      z: -field.intensityMicroteslas * Math.sin(inclination),
    },
  };
  const flat = rotatePhone(facingMagneticNorth, 'z', field.declinationDegrees - headingDegrees);
  return rotatePhone(flat, 'x', pitchDegrees - FLAT_PITCH_DEGREES);
}
