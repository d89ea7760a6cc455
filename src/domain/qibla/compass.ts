import { calculateTurn, normalizeDegrees } from './angles';
import type { GeomagneticField } from './geomagnetic-field';
import { calculateOrientation, type MotionSample, type Orientation } from './orientation';
import { getMagnitude, interpolateVectors } from './vector';

export interface CompassTarget {
  bearingDegrees: number;
  expectedField: GeomagneticField;
}

export interface CompassReading {
  /** A reading with low accuracy is never `aligned`. */
  status: 'lowAccuracy' | 'misaligned' | 'aligned';
  /** Clockwise from true north. */
  headingDegrees: number;
  pitchDegrees: number;
  /** The shortest rotation to the target's bearing; right is positive. */
  turnDegrees: number;
  /** Whether the heading is that of the back camera instead of the top edge. */
  isUpright: boolean;
  filteredSample: MotionSample;
}

// At 30 samples a second, the filter's time constant is 150 ms.
const FILTER_WEIGHT = 0.2;

// Each state has a threshold to enter and another to exit, so that noise cannot toggle it.
const ALIGNED_TURN_DEGREES = { enter: 3, exit: 4 };
const UPRIGHT_PITCH_DEGREES = { enter: -40, exit: -50 };
const LOW_ACCURACY_DEVIATION = { enter: 1, exit: 0.8 };

const INTENSITY_TOLERANCE_RATIO = 0.2;
const INCLINATION_TOLERANCE_DEGREES = 10;

function selectThreshold(thresholds: { enter: number; exit: number }, isActive: boolean): number {
  return isActive ? thresholds.exit : thresholds.enter;
}

/** A low-pass filter. Unlike an angle, a vector has no discontinuity at north. */
function filterSample(previous: MotionSample, sample: MotionSample): MotionSample {
  return {
    acceleration: interpolateVectors(previous.acceleration, sample.acceleration, FILTER_WEIGHT),
    magneticField: interpolateVectors(previous.magneticField, sample.magneticField, FILTER_WEIGHT),
  };
}

/** Returns the larger of the intensity and inclination errors, as a multiple of its tolerance. */
function calculateFieldDeviation(measured: Orientation, expected: GeomagneticField): number {
  const intensityError = measured.intensityMicroteslas / expected.intensityMicroteslas - 1;
  const inclinationError = measured.inclinationDegrees - expected.inclinationDegrees;
  return Math.max(
    Math.abs(intensityError) / INTENSITY_TOLERANCE_RATIO,
    Math.abs(inclinationError) / INCLINATION_TOLERANCE_DEGREES,
  );
}

function getStatus(
  previousStatus: CompassReading['status'] | undefined,
  fieldDeviation: number,
  turnDegrees: number,
): CompassReading['status'] {
  if (fieldDeviation > selectThreshold(LOW_ACCURACY_DEVIATION, previousStatus === 'lowAccuracy')) {
    return 'lowAccuracy';
  }
  const maxTurnDegrees = selectThreshold(ALIGNED_TURN_DEGREES, previousStatus === 'aligned');
  return Math.abs(turnDegrees) <= maxTurnDegrees ? 'aligned' : 'misaligned';
}

/** Returns the reading after `sample`, or null if the sample has no heading. */
export function updateCompass(
  previous: CompassReading | null,
  sample: MotionSample,
  { bearingDegrees, expectedField }: CompassTarget,
): CompassReading | null {
  const filteredSample = previous ? filterSample(previous.filteredSample, sample) : sample;
  const orientation = calculateOrientation(filteredSample);
  // An uncalibrated magnetometer can report a zero field, which the filter would hide.
  if (orientation === null || getMagnitude(sample.magneticField) === 0) {
    return null;
  }
  const { cameraHeadingDegrees, topEdgeHeadingDegrees, pitchDegrees } = orientation;
  const wasUpright = previous?.isUpright ?? false;
  const isUpright = pitchDegrees > selectThreshold(UPRIGHT_PITCH_DEGREES, wasUpright);
  const magneticHeading = isUpright ? cameraHeadingDegrees : topEdgeHeadingDegrees;
  const headingDegrees = normalizeDegrees(magneticHeading + expectedField.declinationDegrees);
  const turnDegrees = calculateTurn(headingDegrees, bearingDegrees);
  const fieldDeviation = calculateFieldDeviation(orientation, expectedField);
  return {
    status: getStatus(previous?.status, fieldDeviation, turnDegrees),
    headingDegrees,
    pitchDegrees,
    turnDegrees,
    isUpright,
    filteredSample,
  };
}
