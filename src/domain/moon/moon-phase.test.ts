import { calculateMoonPhase } from './moon-phase';

// The lunation that begins with the solar eclipse of 2024-04-08.
it.each([
  ['2024-04-08', 'new'],
  ['2024-04-09', 'waxingCrescent'],
  ['2024-04-15', 'firstQuarter'],
  ['2024-04-22', 'waxingGibbous'],
  ['2024-04-23', 'full'],
  ['2024-04-24', 'waningGibbous'],
  ['2024-05-01', 'lastQuarter'],
  ['2024-05-07', 'waningCrescent'],
])('names the phase of %s %s', (date, expectedPhase) => {
  expect(calculateMoonPhase(date, 'UTC')).toBe(expectedPhase);
});

it('names the local date of the full moon of 2027-02-20T23:23Z', () => {
  expect(calculateMoonPhase('2027-02-21', 'Asia/Riyadh')).toBe('full');
});
