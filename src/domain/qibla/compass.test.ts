import fc from 'fast-check';

import { rotatePhone, simulateSample } from '../../../dev/stand-ins/sensor-simulation';
import { calculateTurn } from './angles';
import { updateCompass } from './compass';
import { convertAcceleration } from './orientation';

const FIELD = { declinationDegrees: 0, inclinationDegrees: 40, intensityMicroteslas: 50 };
const TARGET = { bearingDegrees: 100, expectedField: FIELD };

function readSamples(samples, target = TARGET) {
  return samples.reduce((reading, sample) => updateCompass(reading, sample, target), null);
}

/** Repeats each sample until the filter has converged. */
function readSteadySamples(samples) {
  return readSamples(samples.flatMap((sample) => Array(60).fill(sample)));
}

const simulateHeading = (headingDegrees) => simulateSample(FIELD, headingDegrees);
const simulateField = (overrides) => simulateSample({ ...FIELD, ...overrides }, 100);

describe('the heading', () => {
  it.each([
    ['android', 'flat', 1, { min: -130, max: -55 }, 'y'],
    ['ios', 'flat', -1, { min: -130, max: -55 }, 'y'],
    ['android', 'upright', 1, { min: -39, max: 80 }, 'z'],
    ['ios', 'upright', -1, { min: -39, max: 80 }, 'z'],
  ])('is within 0.005° on a tilted %s phone, %s', (platform, _posture, sign, pitches, rollAxis) => {
    const attitudes = fc.record({
      heading: fc.integer({ min: 0, max: 359 }),
      pitch: fc.integer(pitches),
      roll: fc.integer({ min: -30, max: 30 }),
      inclinationDegrees: fc.integer({ min: -80, max: 80 }),
    });

    fc.assert(
      fc.property(attitudes, ({ heading, pitch, roll, inclinationDegrees }) => {
        const unrolled = simulateSample({ ...FIELD, inclinationDegrees }, heading, pitch);
        const { acceleration: up, magneticField } = rotatePhone(unrolled, rollAxis, roll);
        const measurement = { x: sign * up.x, y: sign * up.y, z: sign * up.z };
        const acceleration = convertAcceleration(measurement, platform);

        const { headingDegrees } = readSamples([{ acceleration, magneticField }]);

        expect(calculateTurn(heading, headingDegrees)).toBeCloseTo(0, 2);
      }),
      { numRuns: 1000 },
    );
  });

  it('adds a declination of 6.1° to a magnetic heading of 358°', () => {
    const target = { ...TARGET, expectedField: { ...FIELD, declinationDegrees: 6.1 } };

    expect(readSamples([simulateHeading(358)], target).headingDegrees).toBeCloseTo(4.1);
  });

  it('averages samples of 359° and 1° to 0°', () => {
    const samples = Array(30).fill([359, 1]).flat().map(simulateHeading);

    expect(calculateTurn(0, readSamples(samples).headingDegrees)).toBeCloseTo(0, 0);
  });

  it.each([
    [[-90, -45], false],
    [[-90, -35], true],
    [[0, -45], true],
    [[0, -55], false],
  ])('after pitches of %j has isUpright %s', (pitches, expected) => {
    const samples = pitches.map((pitch) => simulateSample(FIELD, 0, pitch));

    expect(readSteadySamples(samples).isUpright).toBe(expected);
  });

  it('is null as soon as the field is zero', () => {
    expect(
      readSamples([simulateHeading(0), simulateField({ intensityMicroteslas: 0 })]),
    ).toBeNull();
  });
});

describe('with a bearing of 100°', () => {
  it.each([
    [70, 30],
    [130, -30],
    [350, 110],
    [279, -179],
  ])('turns from %d° by %d°', (headingDegrees, expectedDegrees) => {
    expect(readSamples([simulateHeading(headingDegrees)]).turnDegrees).toBeCloseTo(expectedDegrees);
  });

  it.each([
    [[97.1], 'aligned'],
    [[102.9], 'aligned'],
    [[96.9], 'misaligned'],
    [[103.1], 'misaligned'],
    [[102.9, 103.9], 'aligned'],
    [[102.9, 104.1], 'misaligned'],
  ])('after headings of %j is %s', (headings, expectedStatus) => {
    expect(readSteadySamples(headings.map(simulateHeading)).status).toBe(expectedStatus);
  });
});

describe('with an expected field of 50 µT at 40°', () => {
  it.each([
    [[{ intensityMicroteslas: 59 }], 'aligned'],
    [[{ intensityMicroteslas: 61 }], 'lowAccuracy'],
    [[{ intensityMicroteslas: 39 }], 'lowAccuracy'],
    [[{ inclinationDegrees: 49 }], 'aligned'],
    [[{ inclinationDegrees: 51 }], 'lowAccuracy'],
    [[{ intensityMicroteslas: 61 }, { intensityMicroteslas: 59 }], 'lowAccuracy'],
    [[{ intensityMicroteslas: 61 }, { intensityMicroteslas: 57 }], 'aligned'],
  ])('after measuring %j is %s', (fields, expectedStatus) => {
    expect(readSteadySamples(fields.map(simulateField)).status).toBe(expectedStatus);
  });
});
