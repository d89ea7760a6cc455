import { calculateOrientation, convertAcceleration, convertToScreenAxes } from './orientation';

const createVector = ([x, y, z]) => ({ x, y, z });

function buildSample(acceleration, magneticField, platform = 'android') {
  return {
    acceleration: convertAcceleration(createVector(acceleration), platform),
    magneticField: createVector(magneticField),
  };
}

// A phone that faces east has north on its left, along -x.
describe.each([
  ['android', 1],
  ['ios', -1],
])('with the accelerometer sign of %s', (platform, sign) => {
  it('gives the top edge’s heading of a flat phone', () => {
    const sample = buildSample([0, 0, sign], [-30, 0, -20], platform);

    expect(calculateOrientation(sample).topEdgeHeadingDegrees).toBeCloseTo(90);
  });

  it('gives the camera’s heading of an upright phone', () => {
    const sample = buildSample([0, sign, 0], [-30, -20, 0], platform);

    expect(calculateOrientation(sample).cameraHeadingDegrees).toBeCloseTo(90);
  });
});

it.each([
  [[0, 0, 1], -90],
  [[0, 1, 0], 0],
  [[0, 1, -1], 45],
])('derives from an acceleration of %j a pitch of %d°', (acceleration, expectedDegrees) => {
  const sample = buildSample(acceleration, [-30, 0, 0]);

  expect(calculateOrientation(sample).pitchDegrees).toBeCloseTo(expectedDegrees);
});

it('gives a positive inclination for a field that points down', () => {
  const sample = buildSample([0, 0, 1], [0, 30, -30]);

  expect(calculateOrientation(sample).inclinationDegrees).toBeCloseTo(45);
});

it.each([
  ['a zero field', [0, 0, 1], [0, 0, 0]],
  ['a zero acceleration', [0, 0, 0], [0, 30, -30]],
  ['a vertical field', [0, 0, 1], [0, 0, -55]],
])('returns null for %s', (_case, acceleration, magneticField) => {
  expect(calculateOrientation(buildSample(acceleration, magneticField))).toBeNull();
});

// The top edge points north, and so the right edge east.
it.each([
  [0, 'top', 0],
  [90, 'right', 90],
  [180, 'bottom', 180],
  [270, 'left', 270],
])(
  'at a screen rotation of %d° takes the heading of the %s edge',
  (degrees, _edge, expectedDegrees) => {
    const sample = convertToScreenAxes(buildSample([0, 0, 1], [0, 30, -20]), degrees);

    expect(calculateOrientation(sample).topEdgeHeadingDegrees).toBeCloseTo(expectedDegrees);
  },
);
