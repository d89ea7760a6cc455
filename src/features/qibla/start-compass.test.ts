import { FakeHaptics } from '../../../dev/stand-ins/fake-haptics';
import { FakeMotion } from '../../../dev/stand-ins/fake-motion';
import { createRange } from '../../domain/math';
import { calculateGeomagneticField } from '../../domain/qibla';
import { startCompass } from './start-compass';

const SAMPLE_INTERVAL_MS = 33;

/** Runs a compass with a bearing of 100° on one sample per heading. */
function runCompass(headings) {
  jest.useFakeTimers();
  const services = { haptics: new FakeHaptics(), motion: new FakeMotion() };
  const expectedField = calculateGeomagneticField(services.motion.position, new Date('2027-01-18'));
  const updates = [];
  startCompass(services, {
    getTarget: () => ({ bearingDegrees: 100, expectedField }),
    getScreenRotationDegrees: () => 0,
    onReading: jest.fn(),
    onGuidanceChange: (guidance) => updates.push(guidance),
  });
  headings.forEach((headingDegrees) => {
    services.motion.headingDegrees = headingDegrees;
    jest.advanceTimersByTime(SAMPLE_INTERVAL_MS);
  });
  return { updates, playedEffects: services.haptics.playedEffects };
}

const repeatHeading = (headingDegrees) => Array(30).fill(headingDegrees);

it('plays one haptic while the heading oscillates around the boundary', () => {
  const { playedEffects } = runCompass([110, 102.5, 103.5, 102.5, 103.5].flatMap(repeatHeading));

  expect(playedEffects).toEqual(['success']);
});

it('plays another haptic after a turn away and back', () => {
  const { playedEffects } = runCompass([100, 120, 100].flatMap(repeatHeading));

  expect(playedEffects).toEqual(['success', 'success']);
});

it('does not update the guidance for noise of ±2°', () => {
  const { updates } = runCompass([60, ...Array(50).fill([58, 62]).flat()]);

  expect(updates).toEqual([{ status: 'misaligned', turnDegrees: 40, isUpright: false }]);
});

it('updates the guidance five times a second during a turn', () => {
  const { updates } = runCompass(createRange(31).map((index) => 2 * index));

  expect(updates.slice(1)).toHaveLength(5);
});
