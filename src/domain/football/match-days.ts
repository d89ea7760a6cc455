import type { Fixture } from '../../../contract/feed';
import { getLocalDate, type IsoDate } from '../time';
import { getFixtureState, isInProgress } from './fixture-state';

export interface MatchDay {
  date: IsoDate;
  /** In order of kickoff. */
  fixtures: Fixture[];
}

export interface Schedule {
  /** Also has yesterday, while one of its matches runs past midnight. */
  today: MatchDay[];
  upcoming: MatchDay[];
  /** The latest day first. A match that ended today is both here and in `today`. */
  results: MatchDay[];
}

/** Groups `fixtures` by the date of their kickoff in `timeZone`, in ascending order. */
export function groupByLocalDay(fixtures: Fixture[], timeZone: string): MatchDay[] {
  const days: MatchDay[] = [];
  const entries = fixtures.map((fixture) => ({ fixture, kickoff: new Date(fixture.kickoff) }));
  entries.sort((first, second) => first.kickoff.getTime() - second.kickoff.getTime());
  for (const { fixture, kickoff } of entries) {
    const date = getLocalDate(kickoff, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.fixtures.push(fixture);
    } else {
      days.push({ date, fixtures: [fixture] });
    }
  }
  return days;
}

function filterFixtures(
  days: MatchDay[],
  isIncluded: (fixture: Fixture, date: IsoDate) => boolean,
): MatchDay[] {
  return days
    .map(({ date, fixtures }) => ({
      date,
      fixtures: fixtures.filter((fixture) => isIncluded(fixture, date)),
    }))
    .filter(({ fixtures }) => fixtures.length > 0);
}

function hasEnded(fixture: Fixture, now: Date): boolean {
  const state = getFixtureState(fixture, now);
  return state === 'finished' || (state === 'awaitingResult' && !isInProgress(fixture, now));
}

/** A postponed match stays under its original date until the feed gives it a new one. */
export function createSchedule(days: MatchDay[], now: Date, timeZone: string): Schedule {
  const today = getLocalDate(now, timeZone);
  return {
    today: filterFixtures(
      days,
      (fixture, date) => date === today || (date < today && isInProgress(fixture, now)),
    ),
    upcoming: days.filter(({ date }) => date > today),
    results: filterFixtures(
      days,
      (fixture, date) => hasEnded(fixture, now) || (date < today && fixture.status === 'postponed'),
    ).reverse(),
  };
}

/** Returns the first day from `today` on which a match is played, without its postponed matches. */
export function findNextMatchDay(days: MatchDay[], today: IsoDate): MatchDay | undefined {
  return filterFixtures(days, ({ status }, date) => date >= today && status !== 'postponed')[0];
}

/** Returns null if the day's fixtures belong to different rounds. */
export function findCommonRound({ fixtures }: MatchDay): number | null {
  const [round = null, ...otherRounds] = new Set(fixtures.map((fixture) => fixture.round));
  return otherRounds.length === 0 ? round : null;
}
