import { areTimeZonesEquivalent, getUtcOffsetMinutes } from '.';

it.each([
  ['Africa/Casablanca', '2027-01-18T12:00Z', 0],
  ['Asia/Kathmandu', '2027-01-18T12:00Z', 345],
  ['America/Toronto', '2027-03-14T06:59Z', -300],
  ['America/Toronto', '2027-03-14T07:00Z', -240],
  ['Europe/London', '2060-07-01T12:00Z', 60],
])('gives %s at %s an offset of %i minutes', (timeZone, instant, expectedMinutes) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expectedMinutes);
});

it('treats a legacy identifier as equivalent to its replacement', () => {
  expect(areTimeZonesEquivalent('Asia/Calcutta', 'Asia/Kolkata')).toBe(true);
});
