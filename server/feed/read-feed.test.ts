import {
  BROADCASTER_RECORD,
  BROADCASTERS_PATH,
  createDataDirectory,
  FIXTURE_RECORD,
  FIXTURES_PATH,
  PNG_BASE64,
} from '../../test/support/server';
import { readFeed } from './read-feed';

const RETURN_RECORD = { ...FIXTURE_RECORD, home: 'neom', away: 'al-hilal' };
const FIXTURES_TEXT = JSON.stringify([FIXTURE_RECORD], null, 2);
const PNG = Buffer.from(PNG_BASE64, 'base64');

function readFiles(files) {
  return readFeed(createDataDirectory(files));
}

function readFixtures(content) {
  return readFiles({ [FIXTURES_PATH]: content }).seasons.get('2026-2027').fixtures;
}

describe('a file', () => {
  it.each([
    ['a byte order mark', `\uFEFF${FIXTURES_TEXT}`],
    ['Windows line endings', FIXTURES_TEXT.replaceAll('\n', '\r\n')],
    ['a trailing comma', FIXTURES_TEXT.replace('}', '},')],
    ['spaces around a value', FIXTURES_TEXT.replace('neom', ' neom ')],
    ['a capitalized status', FIXTURES_TEXT.replace('scheduled', 'Scheduled ')],
    ['a space before the time', FIXTURES_TEXT.replace('T18', ' 18')],
  ])('can have %s', (_description, text) => {
    expect(readFixtures(text)).toMatchObject([
      { kickoff: '2026-10-03T18:00:00+03:00', status: 'scheduled', awayTeam: { name: 'Neom' } },
    ]);
  });

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${FIXTURES_TEXT}`, 'utf16le')],
    ['Windows-1256', Buffer.from('["\xC7\xE1\xE5\xE1\xC7\xE1"]', 'latin1')],
  ])('in %s is rejected, not misread', (_encoding, content) => {
    expect(() => readFixtures(content)).toThrow(/fixtures\.json: .*utf-8/);
  });

  it('with a syntax error is reported by line and column', () => {
    expect(() => readFixtures('[\n  {}\n  {}\n]')).toThrow(/fixtures\.json: .* at 3:3/);
  });

  it('that is missing is reported', () => {
    expect(() => readFiles({ 'seasons/2027-2028/broadcasters.json': [] })).toThrow(
      /2027-2028.fixtures\.json: ENOENT/,
    );
  });
});

describe('fixtures', () => {
  it('are sorted by kickoff', () => {
    const earlierRecord = { ...RETURN_RECORD, round: 1, kickoff: '2026-08-20T21:00:00+03:00' };

    expect(readFixtures([FIXTURE_RECORD, earlierRecord])).toMatchObject([
      { round: 1 },
      { round: 7 },
    ]);
  });

  it.each([
    [{ home: 'Neom' }, 'home: Expected an id from clubs.json but received "Neom"'],
    [{ away: 'neom' }, 'away: Expected a club other than home'],
    [{ kickoff: '2026-10-03 18:00' }, 'kickoff: Expected a time like'],
    [{ kickoff: '2026-01-03T18:00:00+03:00' }, 'kickoff: Expected a date from July to June'],
    [{ status: 'finished', homeScore: 1 }, 'awayScore: Expected a score'],
    [{ homeScore: 1, awayScore: 0 }, 'homeScore: Expected a score'],
    [{ homescore: 1 }, 'homescore: Unknown field'],
    [{ round: undefined }, 'round: The field is missing'],
    [{ broadcasters: ['two'] }, 'broadcasters: Expected an id from broadcasters.json'],
    [FIXTURE_RECORD, 'away: "al-hilal v neom" is already in record 1'],
  ])('reject %j', (fields, expected) => {
    expect(() => readFixtures([FIXTURE_RECORD, { ...RETURN_RECORD, ...fields }])).toThrow(
      `fixtures.json, record 2, field ${expected}`,
    );
  });

  it('report every invalid record at once', () => {
    const records = [
      { ...FIXTURE_RECORD, round: '7' },
      { ...RETURN_RECORD, status: 'over' },
    ];

    expect(() => readFixtures(records)).toThrow(
      /record 1, field round.*\n.*record 2, field status/,
    );
  });
});

it('rejects an unknown territory', () => {
  const records = [{ ...BROADCASTER_RECORD, territories: ['SA', 'KSA'] }];

  expect(() => readFiles({ [BROADCASTERS_PATH]: records })).toThrow(
    'record 1, field territories: Expected a code like "SA" or "MENA" but received "KSA"',
  );
});

it('rejects a misnamed season directory', () => {
  expect(() => readFiles({ 'seasons/2027-28/fixtures.json': [] })).toThrow(
    '2027-28: Expected a directory name like 2026-2027',
  );
});

describe('logos', () => {
  it.each([
    ['Neom.PNG', PNG, 'Expected the name ID.png'],
    ['neom.png', 'not an image', 'Expected a PNG image'],
    ['al-hilal.png', Buffer.concat([PNG], 100_001), 'Expected at most 100000 bytes'],
  ])('reject an unusable %s', (fileName, content, expected) => {
    expect(() => readFiles({ [`logos/${fileName}`]: content })).toThrow(`${fileName}: ${expected}`);
  });

  it('ignore the files that Windows adds', () => {
    const { logosByFileName } = readFiles({ 'logos/Thumbs.db': '' });

    expect([...logosByFileName.keys()]).toEqual(['al-hilal.png']);
  });

  it('get a new URL when they are replaced', () => {
    const { teams } = readFiles({ 'logos/al-hilal.png': Buffer.concat([PNG], 100) });

    expect(teams[0].logoUrl).not.toBe(readFiles().teams[0].logoUrl);
  });
});
