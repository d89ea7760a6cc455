import { projectHorizonPoint } from './projection';

it('projects the point straight ahead to the center', () => {
  expect(projectHorizonPoint(0, 0, 800)).toEqual({ x: 0, y: 0 });
});

// 32.5° is half the field of view, which spans half the long side.
it.each([
  [32.5, 400],
  [-32.5, -400],
])('projects an offset of %d° to x = %d', (offsetDegrees, expectedX) => {
  expect(projectHorizonPoint(offsetDegrees, 0, 800).x).toBeCloseTo(expectedX);
});

it.each([
  ['down', 32.5, 400],
  ['up', -32.5, -400],
])('moves the horizon %s at a pitch of %d°', (_direction, pitchDegrees, expectedY) => {
  expect(projectHorizonPoint(0, pitchDegrees, 800).y).toBeCloseTo(expectedY);
});

it('doubles the horizontal distance at a pitch of 60°', () => {
  expect(projectHorizonPoint(32.5, 60, 800).x).toBeCloseTo(800);
});

it.each([90, -90, 180])('returns null for an offset of %d°', (offsetDegrees) => {
  expect(projectHorizonPoint(offsetDegrees, 0, 800)).toBeNull();
});
