import { calculateSunAzimuth } from './sun-azimuth';

const RIYADH = { latitude: 24.7136, longitude: 46.6753 };
const CAPE_TOWN = { latitude: -33.9249, longitude: 18.4241 };
// The sun stands over the Kaaba at this time each year, so its azimuth is the Qibla everywhere.
const KAABA_TRANSIT = new Date('2027-05-28T09:18Z');

it('equals the Qibla of Cape Town while the sun is over the Kaaba', () => {
  expect(calculateSunAzimuth(CAPE_TOWN, KAABA_TRANSIT)).toBeCloseTo(23.35, 1);
});

it('is null near the zenith', () => {
  expect(calculateSunAzimuth(RIYADH, KAABA_TRANSIT)).toBeNull();
});

it('is null at night', () => {
  expect(calculateSunAzimuth(RIYADH, new Date('2027-01-18T21:00+03:00'))).toBeNull();
});
