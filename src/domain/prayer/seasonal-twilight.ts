import { getElement, getModulo } from '../math';
import { MS_PER_DAY } from '../time';

// The Moonsighting Committee's model: a coefficient that is linear between these days after the
// winter solstice.
const BREAKPOINT_DAYS = [0, 91, 137, 183, 229, 275, 366];
const COEFFICIENTS = {
  fajr: [28.65, 19.44, 32.74, 48.1, 32.74, 19.44, 28.65],
  isha: [25.6, 2.05, -9.21, 6.14, -9.21, 2.05, 25.6],
};
const BASE_MINUTES = 75;

/** From this latitude north, the committee replaces both angles with a seventh of the night. */
export const SEASONAL_MODEL_LATITUDE = 55;

const JUNE_INDEX = 5;
const DECEMBER_INDEX = 11;
const SOLSTICE_DAY = 21;

function countDaysAfterWinterSolstice(epochDay: number, latitude: number): number {
  const year = new Date(epochDay * MS_PER_DAY).getUTCFullYear();
  const monthIndex = latitude >= 0 ? DECEMBER_INDEX : JUNE_INDEX;
  const solstice = Date.UTC(year, monthIndex, SOLSTICE_DAY) / MS_PER_DAY;
  const previousSolstice = Date.UTC(year - 1, monthIndex, SOLSTICE_DAY) / MS_PER_DAY;
  return getModulo(epochDay - solstice, solstice - previousSolstice);
}

/** Returns the longest interval from Fajr to sunrise, or from sunset to Isha. */
export function calculateSeasonalTwilightMinutes(
  name: 'fajr' | 'isha',
  epochDay: number,
  latitude: number,
): number {
  const dayCount = countDaysAfterWinterSolstice(epochDay, latitude);
  const endIndex = BREAKPOINT_DAYS.findIndex((breakpointDay) => breakpointDay > dayCount);
  const startDay = getElement(BREAKPOINT_DAYS, endIndex - 1);
  const progress = (dayCount - startDay) / (getElement(BREAKPOINT_DAYS, endIndex) - startDay);
  const coefficient =
    getElement(COEFFICIENTS[name], endIndex - 1) * (1 - progress) +
    getElement(COEFFICIENTS[name], endIndex) * progress;
  return BASE_MINUTES + (coefficient * Math.abs(latitude)) / SEASONAL_MODEL_LATITUDE;
}
