import type { Fixture, Team } from '../../contract/feed';
import { createRange, getElement } from '../../src/domain/math';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time';

const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
const SAUDI_OFFSET_MS = 3 * MS_PER_HOUR;
const MATCH_DURATION_MS = 2 * MS_PER_HOUR;
// A round has three matches a day, at these hours of Saudi time.
const KICKOFF_HOURS = [15.75, 18, 20.5];
// Today's kickoffs are relative to the current hour, so one match is always live.
const TODAY_OFFSET_HOURS = [-3, 0, 2.5];
// In the current round, this match is tomorrow's second.
const POSTPONED_MATCH_INDEX = 7;
const GOAL_COUNTS = [2, 1, 0, 3, 1, 1, 0, 2, 4, 0, 1];

/** The circle method: the last team stays in place and the others rotate. */
function pairTeams(teams: Team[], roundIndex: number, matchIndex: number): [Team, Team] {
  const rotatingCount = teams.length - 1;
  const first = getElement(teams, (roundIndex + matchIndex) % rotatingCount);
  const second = getElement(
    teams,
    matchIndex === 0 ? rotatingCount : (roundIndex + rotatingCount - matchIndex) % rotatingCount,
  );
  // `rotatingCount` is odd, so the second meeting is at the other ground.
  return roundIndex % 2 === 0 ? [first, second] : [second, first];
}

function calculateKickoffMs(weekOffset: number, matchIndex: number, nowMs: number): number {
  const slotIndex = matchIndex % KICKOFF_HOURS.length;
  const dayOffset = weekOffset * DAYS_PER_WEEK + Math.floor(matchIndex / KICKOFF_HOURS.length) - 1;
  if (dayOffset === 0) {
    return nowMs - (nowMs % MS_PER_HOUR) + getElement(TODAY_OFFSET_HOURS, slotIndex) * MS_PER_HOUR;
  }
  const midnightMs = nowMs - ((nowMs + SAUDI_OFFSET_MS) % MS_PER_DAY);
  return midnightMs + dayOffset * MS_PER_DAY + getElement(KICKOFF_HOURS, slotIndex) * MS_PER_HOUR;
}

function getStatus(elapsedMs: number): Fixture['status'] {
  if (elapsedMs < 0) {
    return 'scheduled';
  }
  return elapsedMs < MATCH_DURATION_MS ? 'live' : 'finished';
}

function getScore(status: Fixture['status'], seed: number): number | null {
  const hasStarted = status === 'live' || status === 'finished';
  return hasStarted ? getElement(GOAL_COUNTS, seed % GOAL_COUNTS.length) : null;
}

/** Returns an invented double round-robin with every status, whose middle round is in play at `now`. */
export function createSampleFixtures(allTeams: Team[], now: Date): Fixture[] {
  const matchCount = Math.floor(allTeams.length / 2);
  const teams = allTeams.slice(0, 2 * matchCount);
  const currentRound = teams.length - 1;

  function createFixture(round: number, matchIndex: number): Fixture {
    const [homeTeam, awayTeam] = pairTeams(teams, round - 1, matchIndex);
    const kickoffMs = calculateKickoffMs(round - currentRound, matchIndex, now.getTime());
    const isPostponed = round === currentRound && matchIndex === POSTPONED_MATCH_INDEX;
    const status = isPostponed ? 'postponed' : getStatus(now.getTime() - kickoffMs);
    return {
      id: `sample-${round}-${matchIndex + 1}`,
      round,
      kickoff: new Date(kickoffMs).toISOString(),
      homeTeam,
      awayTeam,
      status,
      homeScore: getScore(status, round + 3 * matchIndex),
      awayScore: getScore(status, 2 * round + matchIndex),
    };
  }

  return createRange(2 * currentRound).flatMap((roundIndex) =>
    createRange(matchCount).map((matchIndex) => createFixture(roundIndex + 1, matchIndex)),
  );
}
