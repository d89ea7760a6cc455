import { Body, Illumination, MoonPhase } from 'astronomy-engine';

import { ELONGATION_DEGREES } from './lunation';

/** What a drawing of the moon depends on. */
export interface MoonAppearance {
  /** The sunlit part of the disk, from 0 to 1. */
  illuminatedFraction: number;
  isWaxing: boolean;
  /** From the southern hemisphere, the moon appears rotated by 180°. */
  isSouthUp: boolean;
}

export function calculateMoonAppearance(instant: Date, latitude: number): MoonAppearance {
  return {
    illuminatedFraction: Illumination(Body.Moon, instant).phase_fraction,
    isWaxing: MoonPhase(instant) < ELONGATION_DEGREES.full,
    isSouthUp: latitude < 0,
  };
}
