import { FakeLogger } from '../../dev/stand-ins/fake-logger';
import { buildFixture } from '../../test/support/football';
import { createHttpFeed } from './http-feed';

const SERVER_URL = 'https://feed.invalid';
const SEASON = '2026-2027';
const PORTAL_PAGE = '<!doctype html><title>Sign in to the Wi-Fi</title>';

const fetchMock = jest.fn();
let feed;
let logger;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
  logger = new FakeLogger();
  feed = createHttpFeed(SERVER_URL, logger);
});

function buildResponse(body, status = 200) {
  return {
    status,
    headers: new Headers(),
    body: {},
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
    arrayBuffer: async () => Uint8Array.from(Buffer.from(body, 'latin1')).buffer,
  };
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

/** Returns the result after `durationMs`, or `pending`. */
async function fetchFixturesFor(durationMs = 8000) {
  const resultPromise = feed.fetchFixtures(SEASON);
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([resultPromise, 'pending']);
}

it.each([
  ['fetchFixtures', SEASON, '/v1/fixtures?season=2026-2027'],
  ['fetchBroadcasters', SEASON, '/v1/broadcasters?season=2026-2027'],
  ['fetchBroadcasts', 'f&1', '/v1/broadcasts?fixtureId=f%261'],
  ['fetchLogo', '/logos/neom.png?v=1', '/logos/neom.png?v=1'],
])('%s sends no cookie and no header', async (methodName, argument, expectedPath) => {
  fetchMock.mockResolvedValue(buildResponse('[]'));

  await feed[methodName](argument);

  const [url, { credentials, headers }] = fetchMock.mock.lastCall;
  expect([url, credentials, [...headers]]).toEqual([SERVER_URL + expectedPath, 'omit', []]);
});

it('skips an invalid record and keeps the others', async () => {
  fetchMock.mockResolvedValue(buildResponse([buildFixture({ kickoff: 'soon' }), buildFixture()]));

  expect(await fetchFixturesFor()).toEqual({ status: 'loaded', value: [buildFixture()] });
});

it('logs the field of a skipped record', async () => {
  fetchMock.mockResolvedValue(buildResponse([buildFixture({ kickoff: 'soon' }), buildFixture()]));

  await fetchFixturesFor();

  expect(logger.entries).toMatchObject([{ error: expect.stringContaining('kickoff') }]);
});

it('accepts an empty season', async () => {
  fetchMock.mockResolvedValue(buildResponse([]));

  expect(await fetchFixturesFor()).toEqual({ status: 'loaded', value: [] });
});

it.each([
  ['a 500', buildResponse({}, 500), 'unavailable'],
  ['a 404', buildResponse({}, 404), 'notFound'],
  ['the page of a captive portal', buildResponse(PORTAL_PAGE), 'unavailable'],
  ['truncated JSON', buildResponse('[{"id":'), 'unavailable'],
  ['an empty body', buildResponse(''), 'unavailable'],
  ['an object', buildResponse({ fixtures: [] }), 'unavailable'],
  ['only invalid records', buildResponse([{ id: 'f-1' }]), 'unavailable'],
])('reports %s as a failure', async (_description, response, status) => {
  fetchMock.mockResolvedValue(response);

  expect(await fetchFixturesFor()).toEqual({ status });
});

it('reports a network error as offline', async () => {
  fetchMock.mockRejectedValue(new Error('fetch failed'));

  expect(await fetchFixturesFor()).toEqual({ status: 'offline' });
});

it('retries after a 500', async () => {
  fetchMock.mockResolvedValueOnce(buildResponse({}, 500)).mockResolvedValue(buildResponse([]));

  expect(await fetchFixturesFor()).toMatchObject({ status: 'loaded' });
});

describe('a slow server', () => {
  it('is awaited for almost 8 seconds', async () => {
    fetchMock.mockImplementation(createPendingPromise);

    expect(await fetchFixturesFor(7999)).toBe('pending');
  });

  it('has its request aborted at 8 seconds', async () => {
    fetchMock.mockImplementation(createPendingPromise);

    await fetchFixturesFor(8000);

    expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('gets 8 seconds in total, the retry included', async () => {
    fetchMock
      .mockReturnValueOnce(
        new Promise((resolve) => setTimeout(resolve, 5000, buildResponse({}, 500))),
      )
      .mockImplementation(createPendingPromise);

    expect(await fetchFixturesFor(8000)).toEqual({ status: 'unavailable' });
  });

  it('times out also if the body never ends', async () => {
    fetchMock.mockResolvedValue({ ...buildResponse([]), text: createPendingPromise });

    expect(await fetchFixturesFor(8000)).toEqual({ status: 'unavailable' });
  });
});

it('returns a logo as a data URI', async () => {
  fetchMock.mockResolvedValue(buildResponse('\x89PNG\r\n\x1A\n'));

  expect(await feed.fetchLogo('/logos/neom.png')).toEqual({
    status: 'loaded',
    value: 'data:image/png;base64,iVBORw0KGgo=',
  });
});

it('does not take the page of a captive portal for a logo', async () => {
  fetchMock.mockResolvedValue(buildResponse(PORTAL_PAGE));

  expect(await feed.fetchLogo('/logos/neom.png')).toEqual({ status: 'unavailable' });
});
