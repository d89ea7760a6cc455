import {
  type CompassReading,
  type CompassTarget,
  convertToScreenAxes,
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
  /** Whether the heading is that of the back camera instead of the top edge. */
  isUpright: boolean;
}

interface CompassCallbacks {
  getTarget: () => CompassTarget;
  getScreenRotationDegrees: () => number;
  /** Called for each sample that has a heading. */
  onReading: (reading: CompassReading) => void;
  /** Called at once for a new status, and at most five times a second otherwise. */
  onGuidanceChange: (guidance: CompassGuidance) => void;
}

export const INITIAL_GUIDANCE: CompassGuidance = {
  status: 'waiting',
  turnDegrees: 0,
  isUpright: false,
};

const SAMPLES_PER_UPDATE = 6;
// Above 0.5, so that noise cannot toggle the text between two whole degrees.
const MIN_ANGLE_CHANGE_DEGREES = 0.75;

function isGuidanceOutdated(guidance: CompassGuidance, reading: CompassReading | null): boolean {
  return (
    reading !== null &&
    (reading.isUpright !== guidance.isUpright ||
      Math.abs(reading.turnDegrees - guidance.turnDegrees) >= MIN_ANGLE_CHANGE_DEGREES)
  );
}

/** Starts the sensors. Returns the function that stops them and resets the guidance. */
export function startCompass(
  { haptics, motion }: Pick<Services, 'haptics' | 'motion'>,
  { getTarget, getScreenRotationDegrees, onReading, onGuidanceChange }: CompassCallbacks,
): () => void {
  let guidance = INITIAL_GUIDANCE;
  let reading: CompassReading | null = null;
  let sampleCount = 0;

  function setGuidance(status: CompassGuidance['status']): void {
    if (status === 'aligned' && guidance.status !== 'aligned') {
      haptics.playSuccess();
    }
    guidance = {
      status,
      turnDegrees: Math.round(reading?.turnDegrees ?? 0),
      isUpright: reading?.isUpright ?? false,
    };
    onGuidanceChange(guidance);
  }

  function handleSample(sample: MotionSample): void {
    sampleCount += 1;
    const screenSample = convertToScreenAxes(sample, getScreenRotationDegrees());
    reading = updateCompass(reading, screenSample, getTarget());
    if (reading !== null) {
      onReading(reading);
    }
    const status = reading?.status ?? 'uncalibrated';
    const isUpdateDue = sampleCount % SAMPLES_PER_UPDATE === 0;
    if (status !== guidance.status || (isUpdateDue && isGuidanceOutdated(guidance, reading))) {
      setGuidance(status);
    }
  }

  const unsubscribe = motion.subscribeToSamples(handleSample);
  return () => {
    unsubscribe();
    setGuidance('waiting');
  };
}
