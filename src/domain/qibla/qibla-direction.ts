import { calculateDistanceKm, type Coordinates } from '../geography';
import { RADIANS_PER_DEGREE } from '../math';
import { calculateAzimuth } from './angles';

export interface QiblaDirection {
  position: Coordinates;
  /** Clockwise from true north. */
  bearingDegrees: number;
  distanceKm: number;
}

/** `imprecise`: the position's uncertainty is too large for its distance from the Kaaba. */
export type PreciseQibla =
  { status: 'found'; direction: QiblaDirection } | { status: 'atKaaba' } | { status: 'imprecise' };

const METERS_PER_KM = 1000;
const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };
const NEAR_KAABA_RADIUS_KM = 50;
const AT_KAABA_RADIUS_METERS = 200;
// An uncertainty of a tenth of the distance changes the bearing by at most 5.7°.
const MAX_UNCERTAINTY_RATIO = 0.1;

/** Returns the initial bearing and the length of the great circle from `position` to the Kaaba. */
export function calculateQiblaDirection(position: Coordinates): QiblaDirection {
  const latitude = position.latitude * RADIANS_PER_DEGREE;
  const kaabaLatitude = KAABA.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (KAABA.longitude - position.longitude) * RADIANS_PER_DEGREE;
  const bearingDegrees = calculateAzimuth(
    Math.sin(longitudeDifference) * Math.cos(kaabaLatitude),
    Math.cos(latitude) * Math.sin(kaabaLatitude) -
      Math.sin(latitude) * Math.cos(kaabaLatitude) * Math.cos(longitudeDifference),
  );
  return { position, bearingDegrees, distanceKm: calculateDistanceKm(position, KAABA) };
}

/** Returns whether the bearing from a city center or an old position can point the wrong way. */
export function isNearKaaba(position: Coordinates): boolean {
  return calculateDistanceKm(position, KAABA) <= NEAR_KAABA_RADIUS_KM;
}

/** `accuracyMeters` is the radius of uncertainty of `position`. */
export function resolvePreciseQibla(position: Coordinates, accuracyMeters: number): PreciseQibla {
  const direction = calculateQiblaDirection(position);
  const distanceMeters = direction.distanceKm * METERS_PER_KM;
  if (distanceMeters <= AT_KAABA_RADIUS_METERS && accuracyMeters <= AT_KAABA_RADIUS_METERS) {
    return { status: 'atKaaba' };
  }
  if (accuracyMeters > distanceMeters * MAX_UNCERTAINTY_RATIO) {
    return { status: 'imprecise' };
  }
  return { status: 'found', direction };
}
