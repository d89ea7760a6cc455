import { RADIANS_PER_DEGREE } from '../math';

/** In points from the center of the preview; right and down are positive. */
interface ScreenOffset {
  x: number;
  y: number;
}

// Typical of a phone's main camera along the picture's long side; expo-camera does not report it.
// An error scales the marker's movement and does not move the center.
const FIELD_OF_VIEW_DEGREES = 65;
// The cosine of 80°, far outside the picture. The projection diverges at 90°.
const MIN_DEPTH = 0.17;

/**
 * Projects the point of the horizon that lies `offsetDegrees` to the right of the camera's heading,
 * for a pinhole camera with no roll. Returns null if the point is beside or behind the camera.
 */
export function projectHorizonPoint(
  offsetDegrees: number,
  pitchDegrees: number,
  previewLongSide: number,
): ScreenOffset | null {
  'worklet';
  const offset = offsetDegrees * RADIANS_PER_DEGREE;
  const pitch = pitchDegrees * RADIANS_PER_DEGREE;
  const depth = Math.cos(offset) * Math.cos(pitch);
  if (depth < MIN_DEPTH) {
    return null;
  }
  const halfFieldOfView = (FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE;
  const focalLength = previewLongSide / 2 / Math.tan(halfFieldOfView);
  return { x: (focalLength * Math.sin(offset)) / depth, y: focalLength * Math.tan(pitch) };
}
