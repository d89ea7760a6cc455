import { roundAzimuth, unwrapDegrees } from './angles';

it('rounds a bearing of 359.7° to 0°', () => {
  expect(roundAzimuth(359.7)).toBe(0);
});

it.each([
  [1, 359, 361],
  [359, 1, -1],
  [20, 730, 740],
])('unwraps %d° after %d° to %d°', (degrees, previousDegrees, expectedDegrees) => {
  expect(unwrapDegrees(degrees, previousDegrees)).toBe(expectedDegrees);
});
