import { RADIANS_PER_DEGREE } from '../math';
import { MINUTES_PER_DAY } from '../time';

export interface SolarPosition {
  declinationRadians: number;
  /** Apparent minus mean solar time. */
  equationOfTimeMinutes: number;
}

export const MINUTES_PER_DEGREE = 4;

const J2000_EPOCH_DAY = 10_957.5;

/**
 * Returns the sun's position at `epochMinute` (minutes after 1970-01-01 00:00 UT), by the US Naval
 * Observatory's two-term approximation.
 */
export function calculateSolarPosition(epochMinute: number): SolarPosition {
  const days = epochMinute / MINUTES_PER_DAY - J2000_EPOCH_DAY;
  const meanAnomaly = (357.529 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const meanLongitudeDegrees = 280.459 + 0.98564736 * days;
  const centerDegrees = 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const longitude = (meanLongitudeDegrees + centerDegrees) * RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.00000036 * days) * RADIANS_PER_DEGREE;

  const longitudeSine = Math.sin(longitude);
  const rightAscension = Math.atan2(Math.cos(obliquity) * longitudeSine, Math.cos(longitude));
  const turnCount = (meanLongitudeDegrees - rightAscension / RADIANS_PER_DEGREE) / 360;
  return {
    declinationRadians: Math.asin(Math.sin(obliquity) * longitudeSine),
    equationOfTimeMinutes: (turnCount - Math.round(turnCount)) * MINUTES_PER_DAY,
  };
}
