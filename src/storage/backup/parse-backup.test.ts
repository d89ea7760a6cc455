import { readFileSync } from 'node:fs';

import { buildBackupText } from '../../../dev/scenarios/backup';
import { completeJob } from '../../domain/progress';
import { parseBackup } from './parse-backup';

const LOCALE = { languageCodes: ['ar'], regionCode: 'MA', uses24HourClock: true };

function parseText(text) {
  return completeJob(parseBackup(text, LOCALE));
}

function buildEditedText(editFile) {
  const file = JSON.parse(buildBackupText());
  editFile(file);
  return JSON.stringify(file);
}

function expectProblem(text, problem) {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ problem }));
}

// If this fails after a store gained a field, see "Backup" in docs/file-formats.md.
it('accepts a file that version 1 wrote', () => {
  const text = readFileSync('test/reference/backup-version-1.json', 'utf8');

  expect(parseText(text).events).toHaveLength(4);
});

it('has no section for the entitlement', () => {
  expect(Object.keys(JSON.parse(buildBackupText())).join(' ')).toBe(
    'format version createdAt settings alerts wallpaper quran tasks events',
  );
});

it('ignores a section that was added to the file', () => {
  const text = buildEditedText((file) => (file.entitlement = { active: true }));

  expect(parseText(text)).toEqual(parseText(buildBackupText()));
});

it('accepts a file that an editor indented and saved with a byte order mark', () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(buildBackupText()), null, 2)}\r\n`;

  expect(parseText(text)).toEqual(parseText(buildBackupText()));
});

it.each(['', 'null', '[]', '{"version":1,"events":[]}', 'BEGIN:VCALENDAR'])(
  'refuses the foreign file %j',
  (text) => {
    expectProblem(text, 'notBackup');
  },
);

it.each([20, 900, -1])('refuses a file that is truncated at index %i', (endIndex) => {
  expectProblem(buildBackupText().slice(0, endIndex), 'truncatedBackup');
});

it('refuses a newer version whatever its sections are', () => {
  expectProblem('{"format":"islamic-prayer-calendar-backup","version":2}', 'newerBackup');
});

it('refuses more than 100,000 events', () => {
  expectProblem(
    buildEditedText((file) => (file.events = Array(100_001).fill({}))),
    'tooManyEvents',
  );
});

it.each([
  ['no version', (file) => delete file.version],
  ['no tasks section', (file) => delete file.tasks],
  ['an invalid creation time', (file) => (file.createdAt = 'yesterday')],
  ['an unknown method', (file) => (file.settings.prayer.methodId = 'unknown')],
  ['a missing setting', (file) => delete file.settings.language],
  ['no location', (file) => (file.settings.location = null)],
  ['an invalid latitude', (file) => (file.settings.location.latitude = 91)],
  ['an invalid alert offset', (file) => (file.alerts.prayers.fajr.offsetMinutes = 45)],
  ['an unknown background', (file) => (file.wallpaper.backgroundId = 'unknown')],
  ['an invalid last bookmark', (file) => (file.quran.bookmarks.at(-1).ayahId = 0)],
  ['an invalid khatma', (file) => (file.quran.khatma.readPageCount = 605)],
  ['an event without a title', (file) => (file.events.at(-1).title = ' ')],
  ['a task due on 30 February', (file) => (file.tasks[0].dueDate = '2027-02-30')],
  ['a task due before the Hijri era', (file) => (file.tasks[0].dueDate = '0027-02-01')],
  ['a creation time before the Hijri era', (file) => (file.createdAt = '0027-02-01T00:00:00Z')],
  ['an update time outside the range of Date', (file) => (file.events[0].updatedAt = 9e15)],
  ['a repeated event id', (file) => file.events.push(file.events[0])],
])('refuses a file with %s as damaged', (_, editFile) => {
  expectProblem(buildEditedText(editFile), 'damagedBackup');
});
