import { Body, Illumination, MoonPhase } from 'astronomy-engine';

/** What a drawing of the moon depends on. */
export interface MoonAppearance {
  /** The sunlit part of the disk, from 0 to 1. */
  illuminatedFraction: number;
  isWaxing: boolean;
  /** From the southern hemisphere, the moon appears rotated by 180°. */
  isSouthUp: boolean;
}

// The moon's ecliptic longitude minus the sun's.
export const NEW_MOON_ELONGATION_DEGREES = 0;
export const FULL_MOON_ELONGATION_DEGREES = 180;

export function calculateMoonAppearance(instant: Date, latitude: number): MoonAppearance {
  return {
    illuminatedFraction: Illumination(Body.Moon, instant).phase_fraction,
    isWaxing: MoonPhase(instant) < FULL_MOON_ELONGATION_DEGREES,
    isSouthUp: latitude < 0,
  };
}
