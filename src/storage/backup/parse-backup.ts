import * as v from 'valibot';

import { isSupportedDate } from '../../domain/calendar';
import { eventSchema } from '../../domain/events';
import { MAX_EVENT_COUNT } from '../../domain/icalendar';
import { type Job, mapWithProgress } from '../../domain/progress';
import { taskSchema } from '../../domain/tasks';
import type { DeviceLocale } from '../../services';
import { alertSettingsSchema } from '../alerts';
import { quranStateSchema } from '../quran';
import { createSettingsSchema } from '../settings-schema';
import { wallpaperConfigSchema } from '../wallpaper';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup-format';

export type BackupProblem =
  'notBackup' | 'truncatedBackup' | 'newerBackup' | 'damagedBackup' | 'tooManyEvents';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

// `trim` also removes a byte order mark.
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());
const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const sectionsSchema = v.object({
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => isSupportedDate(text.slice(0, 'YYYY-MM-DD'.length))),
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  ...v.entriesFromList(['settings', 'alerts', 'wallpaper', 'quran'], v.unknown()),
  ...v.entriesFromList(['tasks', 'events'], v.array(v.unknown())),
});

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns whether each value in `output` is also in `input`, which may have further keys. */
function isUnchanged(input: unknown, output: unknown): boolean {
  if (!isObject(input) || !isObject(output)) {
    return input === output;
  }
  return (
    input.length === output.length &&
    Object.keys(output).every((key) => isUnchanged(input[key], output[key]))
  );
}

function parseValue<Value>(
  path: string,
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new BackupError('damagedBackup', `${path} is invalid: ${v.summarize(result.issues)}`);
  }
  return result.output;
}

/** A store's schema replaces an invalid field with its default. In a backup that is damage. */
function parseStoreState<State>(
  path: string,
  schema: v.GenericSchema<unknown, State>,
  input: unknown,
): State {
  const state = parseValue(path, schema, input);
  if (!isUnchanged(input, state)) {
    throw new BackupError('damagedBackup', `${path} has a missing or invalid field`);
  }
  return state;
}

function assertUniqueIds(path: string, records: readonly { id: string }[]): void {
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new BackupError('damagedBackup', `${path} must not repeat an id`);
  }
}

/** Returns whether `text` names the format, or ends partway through its name. */
function isBackupFragment(text: string): boolean {
  const header = JSON.stringify({ format: BACKUP_FORMAT });
  return text.includes(`"${BACKUP_FORMAT}"`) || (text !== '' && header.startsWith(text));
}

function parseSections(text: string): v.InferOutput<typeof sectionsSchema> {
  const json = v.safeParse(jsonSchema, text);
  if (!json.success && isBackupFragment(text)) {
    throw new BackupError('truncatedBackup', v.summarize(json.issues));
  }
  if (!v.is(formatSchema, json.output)) {
    throw new BackupError('notBackup', `text must be JSON with the format "${BACKUP_FORMAT}"`);
  }
  const { version } = parseValue('backup', versionSchema, json.output);
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'newerBackup',
      `version must be at most ${BACKUP_VERSION}, received ${version}`,
    );
  }
  const sections = parseValue('backup', sectionsSchema, json.output);
  if (sections.events.length > MAX_EVENT_COUNT) {
    throw new BackupError(
      'tooManyEvents',
      `events.length must be at most ${MAX_EVENT_COUNT}, received ${sections.events.length}`,
    );
  }
  return sections;
}

/** Validates the whole text of a backup file. Throws `BackupError`. */
export function* parseBackup(text: string, locale: DeviceLocale): Job<Backup> {
  const sections = parseSections(text);
  const settingsSchema = v.pipe(
    createSettingsSchema(locale),
    v.check(
      ({ location, isOnboardingComplete }) => location !== null && isOnboardingComplete,
      'settings must be those of a completed setup',
    ),
  );
  const backup: Backup = {
    createdAt: sections.createdAt,
    settings: parseStoreState('settings', settingsSchema, sections.settings),
    alerts: parseStoreState('alerts', alertSettingsSchema, sections.alerts),
    wallpaper: parseStoreState('wallpaper', wallpaperConfigSchema, sections.wallpaper),
    quran: parseStoreState('quran', quranStateSchema, sections.quran),
    tasks: sections.tasks.map((task, index) => parseValue(`tasks[${index}]`, taskSchema, task)),
    events: yield* mapWithProgress(sections.events, (event, index) =>
      parseValue(`events[${index}]`, eventSchema, event),
    ),
  };
  assertUniqueIds('events', backup.events);
  assertUniqueIds('tasks', backup.tasks);
  assertUniqueIds('quran.bookmarks', backup.quran.bookmarks);
  return backup;
}
