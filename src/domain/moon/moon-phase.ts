import { MoonPhase } from 'astronomy-engine';

import { getElement } from '../math';
import { convertToEpochDay, convertToInstant, type IsoDate } from '../time';

// Indexed by the quarter of the lunation: the phase at its first instant, and the phase during it.
const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type MoonPhaseName = (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];

const DEGREES_PER_QUARTER = 90;

function getQuarterIndexAtMidnight(epochDay: number, timeZone: string): number {
  return Math.floor(MoonPhase(convertToInstant(epochDay, 0, timeZone)) / DEGREES_PER_QUARTER);
}

/** As in an almanac, a principal phase names the whole local date on which its instant falls. */
export function calculateMoonPhase(date: IsoDate, timeZone: string): MoonPhaseName {
  const epochDay = convertToEpochDay(date);
  const startIndex = getQuarterIndexAtMidnight(epochDay, timeZone);
  const endIndex = getQuarterIndexAtMidnight(epochDay + 1, timeZone);
  return getElement(startIndex === endIndex ? INTERMEDIATE_PHASES : PRINCIPAL_PHASES, endIndex);
}
