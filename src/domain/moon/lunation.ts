import { SearchMoonPhase } from 'astronomy-engine';

import { MS_PER_DAY } from '../time';
import { FULL_MOON_ELONGATION_DEGREES, NEW_MOON_ELONGATION_DEGREES } from './moon-appearance';

export interface MoonEvent {
  phase: 'new' | 'full';
  instant: Date;
}

// The longest lunation is 29.84 days.
const SEARCH_WINDOW_DAYS = 31;

/** A negative `windowDays` searches backward. */
function findPhaseInstant(elongationDegrees: number, start: Date, windowDays: number): Date {
  const time = SearchMoonPhase(elongationDegrees, start, windowDays);
  if (time === null) {
    throw new RangeError(
      `No elongation of ${elongationDegrees}° within ${windowDays} days of ${start.toISOString()}`,
    );
  }
  return time.date;
}

/** Returns the days from the previous new moon to `instant`. */
export function calculateMoonAgeDays(instant: Date): number {
  const newMoon = findPhaseInstant(NEW_MOON_ELONGATION_DEGREES, instant, -SEARCH_WINDOW_DAYS);
  return (instant.getTime() - newMoon.getTime()) / MS_PER_DAY;
}

/** Returns the first new moon and the first full moon after `start`, the earlier one first. */
export function findNextMoonEvents(start: Date): [MoonEvent, MoonEvent] {
  const newMoon: MoonEvent = {
    phase: 'new',
    instant: findPhaseInstant(NEW_MOON_ELONGATION_DEGREES, start, SEARCH_WINDOW_DAYS),
  };
  const fullMoon: MoonEvent = {
    phase: 'full',
    instant: findPhaseInstant(FULL_MOON_ELONGATION_DEGREES, start, SEARCH_WINDOW_DAYS),
  };
  return newMoon.instant < fullMoon.instant ? [newMoon, fullMoon] : [fullMoon, newMoon];
}
