import {
  type CompassReading,
  type CompassTarget,
  type MotionSample,
  updateCompass,
} from '../../domain/qibla';
import type { Services } from '../../services';

export interface CompassGuidance {
  /**
   * There is no heading while `waiting` (no sample yet), `unavailable` (no sensor) or
   * `uncalibrated` (a zero field).
   */
  status: 'waiting' | 'unavailable' | 'uncalibrated' | CompassReading['status'];
  /** The rotation to the Qibla in whole degrees, for text; right is positive. */
  turnDegrees: number;
}

interface CompassCallbacks {
  getTarget: () => CompassTarget;
  /** Called for each sample that has a heading. */
  onReading: (reading: CompassReading) => void;
  /** Called at once for a new status, and at most five times a second for a new angle. */
  onGuidanceChange: (guidance: CompassGuidance) => void;
}

export const INITIAL_GUIDANCE: CompassGuidance = { status: 'waiting', turnDegrees: 0 };

const SAMPLES_PER_ANGLE_UPDATE = 6;
// Above 0.5, so that noise cannot toggle the text between two whole degrees.
const MIN_ANGLE_CHANGE_DEGREES = 0.75;

/** Starts the sensors. Returns the function that stops them and resets the guidance. */
export function startCompass(
  { haptics, motion }: Pick<Services, 'haptics' | 'motion'>,
  { getTarget, onReading, onGuidanceChange }: CompassCallbacks,
): () => void {
  let guidance = INITIAL_GUIDANCE;
  let reading: CompassReading | null = null;
  let sampleCount = 0;

  function setGuidance(status: CompassGuidance['status'], turnDegrees = 0): void {
    if (status === 'aligned' && guidance.status !== 'aligned') {
      haptics.playSuccess();
    }
    guidance = { status, turnDegrees: Math.round(turnDegrees) };
    onGuidanceChange(guidance);
  }

  function handleSample(sample: MotionSample): void {
    sampleCount += 1;
    reading = updateCompass(reading, sample, getTarget());
    if (reading !== null) {
      onReading(reading);
    }
    const status = reading?.status ?? 'uncalibrated';
    const turnDegrees = reading?.turnDegrees ?? 0;
    const isAngleOutdated =
      sampleCount % SAMPLES_PER_ANGLE_UPDATE === 0 &&
      Math.abs(turnDegrees - guidance.turnDegrees) >= MIN_ANGLE_CHANGE_DEGREES;
    if (status !== guidance.status || isAngleOutdated) {
      setGuidance(status, turnDegrees);
    }
  }

  // A missing sensor emits nothing, so the subscription need not wait for the check.
  const unsubscribe = motion.subscribeToSamples(handleSample);
  void motion.hasCompass().then((hasCompass) => {
    if (!hasCompass) {
      setGuidance('unavailable');
    }
  });

  return () => {
    unsubscribe();
    if (guidance.status !== 'unavailable') {
      setGuidance('waiting');
    }
  };
}
