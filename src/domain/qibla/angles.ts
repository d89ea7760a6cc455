import { getModulo, RADIANS_PER_DEGREE } from '../math';

export const DEGREES_PER_TURN = 360;

/** Returns the same direction in `[0, 360)`. */
export function normalizeDegrees(degrees: number): number {
  return getModulo(degrees, DEGREES_PER_TURN);
}

/** Rounds to a whole degree in `[0, 360)`. */
export function roundAzimuth(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

/** Returns the direction of a horizontal vector, in degrees clockwise from north. */
export function calculateAzimuth(eastComponent: number, northComponent: number): number {
  return normalizeDegrees(Math.atan2(eastComponent, northComponent) / RADIANS_PER_DEGREE);
}

/** Returns the shortest rotation between two directions, in `[-180, 180)`; clockwise is positive. */
export function calculateTurn(fromDegrees: number, toDegrees: number): number {
  'worklet';
  const difference = toDegrees - fromDegrees;
  return difference - DEGREES_PER_TURN * Math.round(difference / DEGREES_PER_TURN);
}

/** Adds whole turns to `degrees`, so that an animation from `previousDegrees` is the shortest. */
export function unwrapDegrees(degrees: number, previousDegrees: number): number {
  return previousDegrees + calculateTurn(previousDegrees, degrees);
}
