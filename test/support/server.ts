import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../server/build-server';

const EMPTY_FEED = { teams: [], seasons: new Map(), logosByFileName: new Map() };

export const FIXTURES_PATH = 'seasons/2026-2027/fixtures.json';
export const BROADCASTERS_PATH = 'seasons/2026-2027/broadcasters.json';

/** A transparent pixel. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const FIXTURE_RECORD = {
  round: 7,
  kickoff: '2026-10-03T18:00:00+03:00',
  home: 'al-hilal',
  away: 'neom',
  status: 'scheduled',
};

export const BROADCASTER_RECORD = { id: 'one', kind: 'tv', name: 'One', territories: ['MENA'] };

const DEFAULT_FILES = {
  'clubs.json': [
    { id: 'al-hilal', name: 'Al-Hilal', arabicName: 'الهلال' },
    { id: 'neom', name: 'Neom' },
  ],
  'logos/al-hilal.png': Buffer.from(PNG_BASE64, 'base64'),
  [FIXTURES_PATH]: [FIXTURE_RECORD],
  [BROADCASTERS_PATH]: [BROADCASTER_RECORD],
};

const cleanupFunctions = [];

afterEach(async () => {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Writes an array as JSON, and a string or a buffer as it is. */
export function writeDataFile(dataDirectory, filePath, content) {
  const fullPath = path.join(dataDirectory, filePath);
  mkdirSync(path.dirname(fullPath), { recursive: true });
  writeFileSync(fullPath, Array.isArray(content) ? JSON.stringify(content) : content);
}

/** Returns a temporary directory with two clubs, one fixture and one broadcaster, plus `files`. */
export function createDataDirectory(files = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'feed-'));
  cleanupFunctions.push(() => rmSync(directory, { recursive: true, force: true }));
  for (const [filePath, content] of Object.entries({ ...DEFAULT_FILES, ...files })) {
    writeDataFile(directory, filePath, content);
  }
  return directory;
}

/** Returns the real server and the lines that it logs. It closes after the test. */
export function buildTestServer(options = {}) {
  const logLines = [];
  const server = buildServer({
    log: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
    getFeed: () => EMPTY_FEED,
    ...options,
  });
  cleanupFunctions.push(() => server.close());
  return { server, logLines };
}
