import { convertToEpochDay, convertToInstant } from '.';

it.each([
  ['an ordinary time', '2027-03-13', 420, '2027-03-13T12:00Z'],
  ['a time after the clocks go forward', '2027-03-14', 420, '2027-03-14T11:00Z'],
  ['a skipped time', '2027-03-14', 150, '2027-03-14T07:30Z'],
  ['a repeated time', '2027-11-07', 90, '2027-11-07T05:30Z'],
])('converts %s in Toronto', (_, date, minuteOfDay, expectedInstant) => {
  expect(convertToInstant(convertToEpochDay(date), minuteOfDay, 'America/Toronto')).toEqual(
    new Date(expectedInstant),
  );
});
