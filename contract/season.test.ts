import { getSeason, isSeason } from './season';

it.each([
  ['2026-07-01', '2026-2027'],
  ['2026-12-31', '2026-2027'],
  ['2027-01-01', '2026-2027'],
  ['2027-06-30', '2026-2027'],
  ['2027-07-01', '2027-2028'],
])('puts %s in the season %s', (date, expected) => {
  expect(getSeason(date)).toBe(expected);
});

it.each(['2026', '2026-27', '2026-2028', '2027-2026', ' 2026-2027'])('rejects "%s"', (text) => {
  expect(isSeason(text)).toBe(false);
});
