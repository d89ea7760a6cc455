import { calculateGeomagneticField } from './geomagnetic-field';

// NOAA's WMM2025 test values for 2027.5 at sea level; the last column is X, Y and Z in nanoteslas.
it.each([
  [80, 0, 2.59, 83.24, [6500.8, 294.5, 54869.4]],
  [0, 120, -0.24, -14.65, [39701.6, -167.4, -10381.8]],
  [-80, -120, 68.49, -71.92, [6200.7, 15730.3, -51783.7]],
])('matches NOAA at %d°, %d°', (latitude, longitude, declination, inclination, components) => {
  const field = calculateGeomagneticField({ latitude, longitude }, new Date('2027-07-02T12:00Z'));

  expect(field).toEqual({
    declinationDegrees: declination,
    inclinationDegrees: inclination,
    intensityMicroteslas: expect.closeTo(Math.hypot(...components) / 1000, 3),
  });
});
