import * as v from 'valibot';

import { fixtureSchema } from '../../contract/feed';
import { SAMPLE_TEAMS } from '../football/sample-league';
import { addSampleSeason } from './sample-feed';

const feed = { teams: SAMPLE_TEAMS, seasons: new Map(), logosByFileName: new Map() };
const { fixtures } = addSampleSeason(feed, new Date('2031-08-05T04:10:00Z')).seasons.get(
  '2031-2032',
);

it('has each of 18 clubs at home to each of the other 17', () => {
  const pairings = fixtures.map(({ homeTeam, awayTeam }) => `${homeTeam.id} ${awayTeam.id}`);

  expect(new Set(pairings).size).toBe(18 * 17);
});

it('has every status', () => {
  expect(new Set(fixtures.map(({ status }) => status))).toEqual(
    new Set(['scheduled', 'live', 'finished', 'postponed']),
  );
});

it('has only records that the app accepts', () => {
  expect(v.is(v.array(fixtureSchema), fixtures)).toBe(true);
});
