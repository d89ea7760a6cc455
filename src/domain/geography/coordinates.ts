import { RADIANS_PER_DEGREE } from '../math';

/** Degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

const MEAN_EARTH_RADIUS_KM = 6371.0088;

export const KM_PER_LATITUDE_DEGREE = MEAN_EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitude = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLatitude - originLatitude) / 2) ** 2 +
    Math.cos(originLatitude) *
      Math.cos(destinationLatitude) *
      Math.sin(longitudeDifference / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
