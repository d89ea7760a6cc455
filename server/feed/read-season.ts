import path from 'node:path';

import * as v from 'valibot';

import { type Fixture, fixtureSchema, type Team } from '../../contract/feed';
import { getSeason, isSeason } from '../../contract/season';
import { createSeasonFeed, getFixtureId, type SeasonFeed } from './feed';
import { createKeywordSchema, createRecordSchema, createReferenceSchema } from './field-schemas';
import { InvalidDataError } from './invalid-data-error';
import {
  type BroadcasterRecord,
  BROADCASTERS_FILE_NAME,
  readBroadcasters,
} from './read-broadcasters';
import { CLUBS_FILE_NAME } from './read-clubs';
import { readRecords } from './read-records';

interface FixtureRecord extends Omit<Fixture, 'id' | 'homeTeam' | 'awayTeam'> {
  home: Team;
  away: Team;
  broadcasters?: BroadcasterRecord[];
}

const SCORE_RULE =
  'Expected a score if the status is "live" or "finished", and null for any other status';

function isScoreConsistent(status: Fixture['status'], score: number | null): boolean {
  return (status === 'live' || status === 'finished') === (score !== null);
}

function createFixtureSchema(
  season: string,
  teams: Team[],
  broadcasters: BroadcasterRecord[],
): v.GenericSchema<unknown, FixtureRecord> {
  const { round, kickoff, status, homeScore, awayScore } = fixtureSchema.entries;
  const teamSchema = createReferenceSchema(teams, CLUBS_FILE_NAME);
  const seasonRule = `Expected a date from July to June of ${season}`;
  return v.pipe(
    createRecordSchema({
      round,
      kickoff: v.pipe(
        v.string(),
        // Staff can type a space between the date and the time.
        v.transform((text) => text.trim().replace(/^(.{10}) /, '$1T')),
        kickoff,
        v.check(
          (timestamp) => getSeason(timestamp) === season,
          ({ received }) => `${seasonRule} but received ${received}`,
        ),
      ),
      home: teamSchema,
      away: teamSchema,
      status: createKeywordSchema(status),
      homeScore,
      awayScore,
      broadcasters: v.optional(
        v.array(createReferenceSchema(broadcasters, BROADCASTERS_FILE_NAME)),
      ),
    }),
    v.forward(
      v.check((record) => record.home !== record.away, 'Expected a club other than home'),
      ['away'],
    ),
    v.forward(
      v.check((record) => isScoreConsistent(record.status, record.homeScore), SCORE_RULE),
      ['homeScore'],
    ),
    v.forward(
      v.check((record) => isScoreConsistent(record.status, record.awayScore), SCORE_RULE),
      ['awayScore'],
    ),
  );
}

/** The name of `seasonDirectory` is the season. */
export function readSeason(seasonDirectory: string, teams: Team[]): SeasonFeed {
  const season = path.basename(seasonDirectory);
  if (!isSeason(season)) {
    const reason = 'Expected a directory name like 2026-2027';
    throw new InvalidDataError([{ filePath: seasonDirectory, reason }]);
  }
  const broadcasterRecords = readBroadcasters(seasonDirectory);
  const fixtureRecords = readRecords(path.join(seasonDirectory, 'fixtures.json'), {
    schema: createFixtureSchema(season, teams, broadcasterRecords),
    getKey: ({ home, away }) => `${home.id} v ${away.id}`,
    keyField: 'away',
  });
  return createSeasonFeed(
    fixtureRecords.map(({ home, away, broadcasters, ...fields }) => ({
      fixture: { id: getFixtureId(season, home, away), ...fields, homeTeam: home, awayTeam: away },
      broadcasters: broadcasters?.map(({ broadcaster }) => broadcaster),
    })),
    broadcasterRecords
      .filter(({ isFixtureOnly }) => !isFixtureOnly)
      .map(({ broadcaster }) => broadcaster),
  );
}
