import { rmSync } from 'node:fs';

import {
  buildTestServer,
  createDataDirectory,
  FIXTURE_RECORD,
  FIXTURES_PATH,
  writeDataFile,
} from '../../test/support/server';
import { FeedDirectory } from './feed-directory';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

function startWatchedServer() {
  const directory = createDataDirectory();
  const feedDirectory = new FeedDirectory(directory);
  const { server, logLines } = buildTestServer({ getFeed: feedDirectory.getFeed });
  feedDirectory.watchEdits(server);
  return { directory, server, logLines };
}

function saveRound(directory, round) {
  writeDataFile(directory, FIXTURES_PATH, [{ ...FIXTURE_RECORD, round }]);
  jest.advanceTimersByTime(1000);
}

async function getServedRound(server) {
  return (await server.inject('/v1/fixtures?season=2026-2027')).json()[0].round;
}

it('serves an edit without a restart', async () => {
  const { directory, server } = startWatchedServer();
  await getServedRound(server);

  saveRound(directory, 18);

  expect(await getServedRound(server)).toBe(18);
});

it('keeps the last valid data in service after an invalid edit', async () => {
  const { directory, server } = startWatchedServer();

  saveRound(directory, 'eight');

  expect(await getServedRound(server)).toBe(7);
});

it('logs the file, record and field of an invalid edit', () => {
  const { directory, logLines } = startWatchedServer();

  saveRound(directory, 'eight');

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { filePath: expect.stringContaining('fixtures.json'), recordNumber: 1, field: 'round' },
  ]);
});

it('serves the correction of an invalid edit', async () => {
  const { directory, server } = startWatchedServer();
  saveRound(directory, 'eight');

  saveRound(directory, 8);

  expect(await getServedRound(server)).toBe(8);
});

it('logs a missing directory once, not at each poll', () => {
  const { directory, logLines } = startWatchedServer();

  rmSync(directory, { recursive: true });
  jest.advanceTimersByTime(5000);

  expect(logLines).toEqual([expect.stringContaining('ENOENT')]);
});
