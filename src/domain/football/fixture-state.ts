import type { Fixture } from '../../../contract/feed';
import { MS_PER_MINUTE } from '../time';

/** What is known of a fixture at an instant; the feed's status can be out of date. */
export type FixtureState = 'upcoming' | 'live' | 'finished' | 'awaitingResult' | 'postponed';

export interface Score {
  home: number;
  away: number;
}

// Allows for a late start. A `live` status that is older comes from a stale cache or feed.
const MAX_MATCH_DURATION_MS = 180 * MS_PER_MINUTE;

export function getScore({ homeScore, awayScore }: Fixture): Score | null {
  return homeScore === null || awayScore === null ? null : { home: homeScore, away: awayScore };
}

function getElapsedMs(fixture: Fixture, now: Date): number {
  return now.getTime() - Date.parse(fixture.kickoff);
}

export function getFixtureState(fixture: Fixture, now: Date): FixtureState {
  switch (fixture.status) {
    case 'postponed':
      return 'postponed';
    case 'finished':
      return getScore(fixture) ? 'finished' : 'awaitingResult';
    case 'live':
      return getElapsedMs(fixture, now) < MAX_MATCH_DURATION_MS ? 'live' : 'awaitingResult';
    case 'scheduled':
      return getElapsedMs(fixture, now) < 0 ? 'upcoming' : 'awaitingResult';
  }
}

/** True also for a match that has kicked off and that the feed does not yet report as live. */
export function isInProgress(fixture: Fixture, now: Date): boolean {
  const state = getFixtureState(fixture, now);
  return (
    state === 'live' ||
    (state === 'awaitingResult' && getElapsedMs(fixture, now) < MAX_MATCH_DURATION_MS)
  );
}
