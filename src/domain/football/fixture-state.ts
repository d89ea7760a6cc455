import type { Fixture } from '../../../contract/feed';
import { MS_PER_MINUTE } from '../time';

/** What is known of a fixture at an instant; the feed's status can be out of date. */
export type FixtureState = 'upcoming' | 'live' | 'finished' | 'awaitingResult' | 'postponed';

/** `outdated`: the feed reported a live match, but too long ago for its score to be current. */
export type DisplayState = FixtureState | 'outdated';

export interface Score {
  home: number;
  away: number;
}

// Allows for a late start. A `live` status that is older comes from a stale cache or feed.
const MAX_MATCH_DURATION_MS = 180 * MS_PER_MINUTE;
// A visible screen refreshes a live match each minute.
const MAX_LIVE_SCORE_AGE_MS = 5 * MS_PER_MINUTE;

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

/** `updatedAtMs` is the instant at which `fixture` was downloaded. */
export function getDisplayState(fixture: Fixture, updatedAtMs: number, now: Date): DisplayState {
  const state = getFixtureState(fixture, now);
  const isOutdated = state === 'live' && now.getTime() - updatedAtMs > MAX_LIVE_SCORE_AGE_MS;
  return isOutdated ? 'outdated' : state;
}

/** True also for a match that has kicked off and that the feed does not yet report as live. */
export function isInProgress(fixture: Fixture, now: Date): boolean {
  const state = getFixtureState(fixture, now);
  return (
    state === 'live' ||
    (state === 'awaitingResult' && getElapsedMs(fixture, now) < MAX_MATCH_DURATION_MS)
  );
}
