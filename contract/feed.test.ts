import * as v from 'valibot';

import { fixtureSchema } from './feed';

const EXAMPLE = JSON.parse(
  '{"id":"f-0142","round":7,"kickoff":"2026-10-03T18:00:00+03:00","homeTeam":{"id":"t3","name":"Team A","logoUrl":"/logos/t3.png"},"awayTeam":{"id":"t9","name":"Team B","logoUrl":"/logos/t9.png"},"status":"scheduled","homeScore":null,"awayScore":null}',
);

it('accepts a record with no optional field as it is', () => {
  expect(v.parse(fixtureSchema, EXAMPLE)).toEqual(EXAMPLE);
});

it('ignores a field that a later server adds', () => {
  expect(v.parse(fixtureSchema, { ...EXAMPLE, venue: 'Kingdom Arena' })).toEqual(EXAMPLE);
});

it.each([null, 'https://logos.invalid/t3.png', '//logos.invalid/t3.png'])(
  'reads the logoUrl %s as no logo',
  (logoUrl) => {
    const record = { ...EXAMPLE, homeTeam: { ...EXAMPLE.homeTeam, logoUrl } };

    expect(v.parse(fixtureSchema, record).homeTeam.logoUrl).toBeNull();
  },
);

it.each([
  { kickoff: '2026-10-03T18:00:00' },
  { kickoff: '2027-02-30T18:00:00+03:00' },
  { kickoff: '2026-13-03T18:00:00+03:00' },
  { kickoff: '2026-10-03T25:00:00+03:00' },
  { status: 'abandoned' },
  { round: 0 },
  { homeScore: -1 },
  { homeScore: 1.5 },
  { awayTeam: null },
])('rejects %j', (fields) => {
  expect(v.is(fixtureSchema, { ...EXAMPLE, ...fields })).toBe(false);
});
