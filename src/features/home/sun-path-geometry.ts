import { clampNumber, createRange } from '../../domain/math';
import type { PrayerDay, PrayerPeriod } from '../../domain/prayer';
import { MS_PER_DAY } from '../../domain/time';

export const SUN_PATH_HEIGHT = 108;

const TOP_Y = 16;
const BOTTOM_Y = SUN_PATH_HEIGHT - 12;
const SEGMENT_COUNT = 64;

interface Point {
  x: number;
  y: number;
}

interface SunPathGeometry {
  getPoint: (progress: number) => Point;
  /** Returns the SVG path of the curve between two progress values. */
  createCurve: (startProgress: number, endProgress: number) => string;
}

/** At night, returns the day whose Dhuhr is nearer. */
export function getSolarDay(now: Date, { previous, next }: PrayerPeriod): PrayerDay {
  return now.getTime() - previous.day.dhuhr.getTime() < MS_PER_DAY / 2 ? previous.day : next.day;
}

/** Returns 0 at the solar midnight before `day`, 0.5 at its Dhuhr and 1 at the next solar midnight. */
export function getDayProgress(instant: Date, day: PrayerDay): number {
  return clampNumber(0.5 + (instant.getTime() - day.dhuhr.getTime()) / MS_PER_DAY, 0, 1);
}

export function createSunPathGeometry(width: number, isMirrored: boolean): SunPathGeometry {
  function getPoint(progress: number): Point {
    // The sine of the sun's altitude is linear in the cosine of its hour angle.
    const depthFraction = (1 + Math.cos(2 * Math.PI * progress)) / 2;
    return {
      x: width * (isMirrored ? 1 - progress : progress),
      y: TOP_Y + (BOTTOM_Y - TOP_Y) * depthFraction,
    };
  }

  function createCurve(startProgress: number, endProgress: number): string {
    const points = createRange(SEGMENT_COUNT + 1).map((index) =>
      getPoint(startProgress + ((endProgress - startProgress) * index) / SEGMENT_COUNT),
    );
    return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
  }

  return { getPoint, createCurve };
}
