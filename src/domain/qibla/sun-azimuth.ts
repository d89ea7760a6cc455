import { Body, Equator, Horizon, Observer } from 'astronomy-engine';

import type { Coordinates } from '../geography';

// Above this altitude, the sun's direction cannot be judged by eye.
const MAX_ALTITUDE_DEGREES = 80;

/** Returns degrees clockwise from true north, or null if the sun is down or near the zenith. */
export function calculateSunAzimuth(position: Coordinates, instant: Date): number | null {
  const observer = new Observer(position.latitude, position.longitude, 0);
  const { ra, dec } = Equator(Body.Sun, instant, observer, true, true);
  const { altitude, azimuth } = Horizon(instant, observer, ra, dec, 'normal');
  return altitude > 0 && altitude < MAX_ALTITUDE_DEGREES ? azimuth : null;
}
