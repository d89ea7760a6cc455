import { createPattern, findFirstPatternDate, movePattern } from './recurrence-patterns';

const LAST_MONDAY = { frequency: 'monthlyByWeekday', ordinal: -1, weekday: 1 };

function buildAnchor(date, calendar = 'gregorian') {
  return { date, calendar, hijriAdjustmentDays: 0 };
}

it.each([
  ['2027-01-18', 'gregorian', 3],
  ['2027-01-18', 'hijri', 2],
  ['2027-01-25', 'gregorian', 4],
  ['2027-01-29', 'gregorian', -1],
])('gives %s in the %s calendar the ordinal %i', (date, calendar, expectedOrdinal) => {
  const pattern = createPattern('monthlyByWeekday', buildAnchor(date, calendar), 0);

  expect(pattern.ordinal).toBe(expectedOrdinal);
});

it('keeps "last" when the date moves within the last week', () => {
  expect(movePattern(LAST_MONDAY, buildAnchor('2027-01-26'))).toMatchObject({
    ordinal: -1,
    weekday: 2,
  });
});

it.each([
  [[1], [3]],
  [
    [1, 4],
    [1, 4, 3],
  ],
  [
    [1, 3],
    [1, 3],
  ],
])('moves the weekdays %j to %j for a Wednesday', (weekdays, expectedWeekdays) => {
  const pattern = movePattern(
    { frequency: 'weekly', weekdays, firstWeekday: 0 },
    buildAnchor('2027-01-20'),
  );

  expect(pattern.weekdays).toEqual(expectedWeekdays);
});

it.each([
  ['2027-01-25', '2027-01-25'],
  ['2027-01-26', '2027-02-22'],
])('finds the first last Monday from %s on %s', (date, expectedDate) => {
  expect(findFirstPatternDate(LAST_MONDAY, buildAnchor(date))).toBe(expectedDate);
});
