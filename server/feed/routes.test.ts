import { gunzipSync } from 'node:zlib';

import {
  BROADCASTER_RECORD,
  BROADCASTERS_PATH,
  buildTestServer,
  createDataDirectory,
  FIXTURE_RECORD,
  FIXTURES_PATH,
  PNG_BASE64,
} from '../../test/support/server';
import { readFeed } from './read-feed';

const FIXTURES_URL = '/v1/fixtures?season=2026-2027';
const FIXTURE_ID = '2026-2027-al-hilal-v-neom';
const BROADCASTS_URL = `/v1/broadcasts?fixtureId=${FIXTURE_ID}`;
const OVERRIDE_FILES = {
  [BROADCASTERS_PATH]: [
    BROADCASTER_RECORD,
    { ...BROADCASTER_RECORD, id: 'extra', name: 'Extra', isFixtureOnly: true },
  ],
  [FIXTURES_PATH]: [{ ...FIXTURE_RECORD, broadcasters: ['extra'] }],
};

function getResponse(url, { files, headers } = {}) {
  const feed = readFeed(createDataDirectory(files));
  return buildTestServer({ getFeed: () => feed }).server.inject({ url, headers });
}

it('serves each fixture with its clubs filled in', async () => {
  const response = await getResponse(FIXTURES_URL);

  expect(response.json()).toEqual([
    {
      id: FIXTURE_ID,
      round: 7,
      kickoff: '2026-10-03T18:00:00+03:00',
      homeTeam: {
        id: 'al-hilal',
        name: 'Al-Hilal',
        arabicName: 'الهلال',
        logoUrl: expect.stringMatching(/^\/logos\/al-hilal\.png\?v=\w+$/),
      },
      awayTeam: { id: 'neom', name: 'Neom', logoUrl: null },
      status: 'scheduled',
      homeScore: null,
      awayScore: null,
    },
  ]);
});

it('serves a season with no fixtures as an empty array', async () => {
  const response = await getResponse(FIXTURES_URL, { files: { [FIXTURES_PATH]: [] } });

  expect(response).toMatchObject({ statusCode: 200, body: '[]' });
});

it('gives a fixture the rights holders by default', async () => {
  const response = await getResponse(BROADCASTS_URL);

  expect(response.json()).toEqual([
    {
      fixtureId: FIXTURE_ID,
      kind: 'tv',
      name: 'One',
      territories: ['MENA'],
      satellite: null,
      frequency: null,
      note: null,
    },
  ]);
});

it('gives a fixture only the broadcasters that it names', async () => {
  const response = await getResponse(BROADCASTS_URL, { files: OVERRIDE_FILES });

  expect(response.json()).toMatchObject([{ name: 'Extra' }]);
});

it('omits a fixture-only channel from the rights holders', async () => {
  const response = await getResponse('/v1/broadcasters?season=2026-2027', {
    files: OVERRIDE_FILES,
  });

  expect(response.json()).toMatchObject([{ name: 'One' }]);
});

it.each([
  ['/v1/fixtures', 400, 'season'],
  ['/v1/fixtures?season=2026', 400, 'season'],
  ['/v1/fixtures?season=2026-2027&season=2026-2027', 400, 'season'],
  ['/v1/broadcasters?season=', 400, 'season'],
  ['/v1/broadcasts', 400, 'fixtureId'],
  ['/v1/broadcasts?fixtureId=', 400, 'fixtureId'],
  ['/v1/fixtures?season=1990-1991', 404, 'season'],
  ['/v1/broadcasters?season=1990-1991', 404, 'season'],
  ['/v1/broadcasts?fixtureId=unknown', 404, 'fixtureId'],
])('answers %s with %d and names %s', async (url, statusCode, parameterName) => {
  const response = await getResponse(url);

  expect(response).toMatchObject({ statusCode, body: expect.stringContaining(parameterName) });
});

it('lets a CDN cache a list for each encoding', async () => {
  const response = await getResponse(FIXTURES_URL);

  expect(response.headers).toMatchObject({
    'cache-control': 'public, max-age=0, s-maxage=15',
    vary: 'accept-encoding',
  });
});

it('answers a current ETag with 304', async () => {
  const { etag } = (await getResponse(FIXTURES_URL)).headers;

  const response = await getResponse(FIXTURES_URL, { headers: { 'if-none-match': etag } });

  expect(response).toMatchObject({ statusCode: 304, body: '' });
});

it('answers the ETag from before an edit with the new list', async () => {
  const { etag } = (await getResponse(FIXTURES_URL)).headers;

  const response = await getResponse(FIXTURES_URL, {
    files: { [FIXTURES_PATH]: [{ ...FIXTURE_RECORD, round: 8 }] },
    headers: { 'if-none-match': etag },
  });

  expect(response.json()).toMatchObject([{ round: 8 }]);
});

it('compresses for a client that accepts gzip', async () => {
  const response = await getResponse(FIXTURES_URL, { headers: { 'accept-encoding': 'br, gzip' } });

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(response.rawPayload))).toMatchObject([{ id: FIXTURE_ID }]);
});

it('does not compress for a client that refuses gzip', async () => {
  const response = await getResponse(FIXTURES_URL, { headers: { 'accept-encoding': 'gzip;q=0' } });

  expect(response.json()).toMatchObject([{ id: FIXTURE_ID }]);
});

it('serves a logo as a PNG', async () => {
  const response = await getResponse('/logos/al-hilal.png?v=1');

  expect(response.headers['content-type']).toBe('image/png');
  expect(response.rawPayload.toString('base64')).toBe(PNG_BASE64);
});

it.each(['/logos/../clubs.json', '/logos/..%2Fclubs.json', '/logos/..%5Cclubs.json', '/logos/'])(
  'serves no file for %s',
  async (url) => {
    expect((await getResponse(url)).statusCode).toBe(404);
  },
);

it('reports its health', async () => {
  expect((await getResponse('/health')).json()).toEqual({ status: 'ok' });
});
