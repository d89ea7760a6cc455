import { spawnSync } from 'node:child_process';

it.each([
  [[], 'Usage: npm run generate:sounds'],
  [['missing.ogg', '3', '29'], 'RECORDING must be an existing file, received "missing.ogg"'],
  [['assets/sounds/adhan_full.ogg', '0', '30'], 'below 30, received 30 - 0'],
])('exits with an error for the arguments %j', (scriptArguments, expectedMessage) => {
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/sounds/generate.ts', ...scriptArguments],
    { encoding: 'utf8' },
  );

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});
