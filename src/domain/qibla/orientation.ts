import { RADIANS_PER_DEGREE } from '../math';
import { calculateAzimuth } from './angles';
import {
  getCrossProduct,
  getDotProduct,
  getMagnitude,
  normalizeVector,
  type Vector,
} from './vector';

export interface MotionSample {
  /** In g. At rest it points up. */
  acceleration: Vector;
  /** In microteslas. */
  magneticField: Vector;
}

/** The headings are clockwise from magnetic north. */
export interface Orientation {
  topEdgeHeadingDegrees: number;
  cameraHeadingDegrees: number;
  /** Of the back camera: 0 at the horizon, and -90 when the phone lies face up. */
  pitchDegrees: number;
  inclinationDegrees: number;
  intensityMicroteslas: number;
}

/** Converts to the sign of `MotionSample`. Face up, Android reports z = +1 and iOS z = -1. */
export function convertAcceleration({ x, y, z }: Vector, platform: 'ios' | 'android'): Vector {
  return platform === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/**
 * Returns `sample` with y toward the top of the interface. `screenRotationDegrees` is how far the
 * device is turned counterclockwise from its natural orientation.
 */
export function convertToScreenAxes(
  sample: MotionSample,
  screenRotationDegrees: number,
): MotionSample {
  const cosine = Math.cos(screenRotationDegrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(screenRotationDegrees * RADIANS_PER_DEGREE);
  function rotateVector({ x, y, z }: Vector): Vector {
    return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
  }
  return {
    acceleration: rotateVector(sample.acceleration),
    magneticField: rotateVector(sample.magneticField),
  };
}

/** Returns the tilt-compensated orientation, or null if the vectors are zero or parallel. */
export function calculateOrientation(sample: MotionSample): Orientation | null {
  const { acceleration, magneticField } = sample;
  const up = normalizeVector(acceleration);
  const east = normalizeVector(getCrossProduct(magneticField, acceleration));
  if (up === null || east === null) {
    return null;
  }
  const north = getCrossProduct(up, east);
  const inclination = Math.atan2(
    -getDotProduct(magneticField, up),
    getDotProduct(magneticField, north),
  );
  return {
    topEdgeHeadingDegrees: calculateAzimuth(east.y, north.y),
    cameraHeadingDegrees: calculateAzimuth(-east.z, -north.z),
    pitchDegrees: Math.atan2(-up.z, Math.hypot(up.x, up.y)) / RADIANS_PER_DEGREE,
    inclinationDegrees: inclination / RADIANS_PER_DEGREE,
    intensityMicroteslas: getMagnitude(magneticField),
  };
}
