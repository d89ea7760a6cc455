import { spawnSync } from 'node:child_process';

import { startServerProcess } from '../scripts/load-test/server-process';
import { createDataDirectory, FIXTURE_RECORD, FIXTURES_PATH } from '../test/support/server';

function runEntry(entryPath, environment = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

it('exits with code 0 on SIGTERM while a client keeps its connection open', async () => {
  const server = await startServerProcess(createDataDirectory());
  await (await fetch(`${server.url}/health`)).text();

  expect(await server.stop()).toBe(0);
});

it('does not start with an invalid variable', () => {
  expect(runEntry('server/main.ts', { PORT: 'eighty' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('PORT: must be an integer between 0 and 65535'),
  });
});

it.each(['server/main.ts', 'server/check-feed.ts'])(
  '%s fails with the file, record and field of invalid data',
  (entryPath) => {
    const directory = createDataDirectory({ [FIXTURES_PATH]: [{ ...FIXTURE_RECORD, round: 0 }] });

    expect(runEntry(entryPath, { DATA_DIRECTORY: directory, PORT: '0' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('fixtures.json, record 1, field round: '),
    });
  },
);

it('finds the committed data valid', () => {
  expect(runEntry('server/check-feed.ts')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('server/data is valid'),
  });
});
