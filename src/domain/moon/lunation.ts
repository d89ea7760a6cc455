import { SearchMoonPhase } from 'astronomy-engine';

import {
  convertToEpochDay,
  convertToInstant,
  getLocalDate,
  type IsoDate,
  MS_PER_DAY,
} from '../time';

/** The moon's ecliptic longitude minus the sun's, at each phase. */
export const ELONGATION_DEGREES = { new: 0, full: 180 };

export interface MoonEvent {
  phase: keyof typeof ELONGATION_DEGREES;
  instant: Date;
  /** The local date of `instant`. */
  date: IsoDate;
}

// The longest lunation is 29.84 days.
const SEARCH_WINDOW_DAYS = 31;

/** A negative `windowDays` searches backward. */
function findPhaseInstant(phase: MoonEvent['phase'], start: Date, windowDays: number): Date {
  const time = SearchMoonPhase(ELONGATION_DEGREES[phase], start, windowDays);
  if (time === null) {
    throw new RangeError(`No ${phase} moon within ${windowDays} days of ${start.toISOString()}`);
  }
  return time.date;
}

/** Returns the days from the previous new moon to `instant`. */
export function calculateMoonAgeDays(instant: Date): number {
  const newMoon = findPhaseInstant('new', instant, -SEARCH_WINDOW_DAYS);
  return (instant.getTime() - newMoon.getTime()) / MS_PER_DAY;
}

/** Returns the first new moon and full moon on or after `date`, the earlier one first. */
export function findNextMoonEvents(date: IsoDate, timeZone: string): [MoonEvent, MoonEvent] {
  const midnight = convertToInstant(convertToEpochDay(date), 0, timeZone);
  function findEvent(phase: MoonEvent['phase']): MoonEvent {
    const instant = findPhaseInstant(phase, midnight, SEARCH_WINDOW_DAYS);
    return { phase, instant, date: getLocalDate(instant, timeZone) };
  }
  const newMoon = findEvent('new');
  const fullMoon = findEvent('full');
  return newMoon.instant < fullMoon.instant ? [newMoon, fullMoon] : [fullMoon, newMoon];
}
