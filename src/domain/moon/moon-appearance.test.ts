import { calculateMoonAppearance } from './moon-appearance';

it('matches the illuminated fraction of Meeus, Astronomical Algorithms, example 48.a', () => {
  const { illuminatedFraction } = calculateMoonAppearance(new Date('1992-04-12T00:00Z'), 0);

  expect(illuminatedFraction).toBeCloseTo(0.6786, 3);
});

// The full moon is at 2027-01-22T12:17Z.
it.each([
  ['2027-01-22T12:00Z', true],
  ['2027-01-22T12:30Z', false],
])('at %s has isWaxing %s', (instant, expected) => {
  expect(calculateMoonAppearance(new Date(instant), 0).isWaxing).toBe(expected);
});

it.each([
  [24.7, false],
  [-33.9, true],
])('at latitude %d has isSouthUp %s', (latitude, expected) => {
  expect(calculateMoonAppearance(new Date('2027-01-18'), latitude).isSouthUp).toBe(expected);
});
