import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';

import { calculateTurn } from './angles';
import { calculateQiblaDirection, isNearKaaba, resolvePreciseQibla } from './qibla-direction';

const METERS_PER_LATITUDE_DEGREE = 111_195;

function getPositionNorthOfKaaba(distanceMeters) {
  return { latitude: 21.4225 + distanceMeters / METERS_PER_LATITUDE_DEGREE, longitude: 39.8262 };
}

describe('calculateQiblaDirection', () => {
  it.each([
    ['Riyadh', 24.7136, 46.6753, 243.8],
    ['New York', 40.75, -73.9967, 58.49],
    ['Cape Town', -33.9249, 18.4241, 23.35],
  ])('gives the bearing from %s', (_city, latitude, longitude, expectedDegrees) => {
    const { bearingDegrees } = calculateQiblaDirection({ latitude, longitude });

    expect(bearingDegrees).toBeCloseTo(expectedDegrees, 2);
  });

  it('agrees with adhan at any position', () => {
    const positions = fc.record({
      latitude: fc.integer({ min: -89, max: 89 }),
      longitude: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(positions, (position) => {
        const expectedDegrees = Qibla(new Coordinates(position.latitude, position.longitude));
        const { bearingDegrees } = calculateQiblaDirection(position);

        expect(calculateTurn(bearingDegrees, expectedDegrees)).toBeCloseTo(0, 1);
      }),
    );
  });

  it('gives the distance from Riyadh', () => {
    const { distanceKm } = calculateQiblaDirection({ latitude: 24.7136, longitude: 46.6753 });

    expect(distanceKm).toBeCloseTo(790, 0);
  });
});

it.each([
  [49_900, true],
  [50_100, false],
])('at %d m, isNearKaaba is %s', (distanceMeters, expected) => {
  expect(isNearKaaba(getPositionNorthOfKaaba(distanceMeters))).toBe(expected);
});

it.each([
  [0, 10, 'atKaaba'],
  [199, 10, 'atKaaba'],
  [201, 10, 'found'],
  [100, 3000, 'imprecise'],
  [1000, 99, 'found'],
  [1000, 101, 'imprecise'],
  [40_000, 3000, 'found'],
  [40_000, Infinity, 'imprecise'],
])('resolves %d ± %d m from the Kaaba to %s', (distanceMeters, accuracyMeters, expectedStatus) => {
  const position = getPositionNorthOfKaaba(distanceMeters);

  expect(resolvePreciseQibla(position, accuracyMeters).status).toBe(expectedStatus);
});
