import { createKhatma, setKhatmaPosition } from '../../src/domain/quran';
import { createStores, type Stores } from '../../src/storage';
import { writeBackup } from '../../src/storage/backup';
import { ISTANBUL } from './locations';
import { buildCalendarText, buildLargeCalendarText } from './sample-calendars';
import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE, UMRAH_TRIP } from './sample-events';
import { SAMPLE_TASKS } from './sample-tasks';
import {
  createScenarioServices,
  type Scenario,
  type ScenarioAction,
  type Scenarios,
} from './scenario';

const BACKUP_INSTANT = new Date('2027-01-12T21:30:00+03:00');

const CALENDAR_EVENT_LINES = [
  ['UID:1', 'SUMMARY:Parents’ evening', 'DTSTART:20270125T150000Z', 'DTEND:20270125T163000Z'],
  ['UID:2', 'SUMMARY:درس التجويد', 'DTSTART:20270110T200000', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY'],
  ['UID:3', 'SUMMARY:School break', 'DTSTART;VALUE=DATE:20270221', 'DTEND;VALUE=DATE:20270226'],
  [
    'UID:4',
    'SUMMARY:Call with London',
    'DTSTART;TZID=Europe/London:20270105T090000',
    'DURATION:PT30M',
    'RRULE:FREQ=WEEKLY;COUNT=20',
  ],
  ['UID:5', 'SUMMARY:Drink water', 'DTSTART:20270101T080000', 'RRULE:FREQ=HOURLY'],
  [`UID:${UMRAH_TRIP.id}`, 'SUMMARY:Umrah trip', 'DTSTART;VALUE=DATE:20270128'],
];

function seedStores({ organizer, quran }: Stores): void {
  organizer.saveChanges({
    events: [buildEvent(), FAMILY_VISIT, QURAN_CIRCLE, UMRAH_TRIP],
    tasks: SAMPLE_TASKS,
  });
  const khatma = createKhatma('2027-01-01', '2027-03-08');
  quran.saveKhatma(setKhatmaPosition(khatma, 151, '2027-01-12'), BACKUP_INSTANT);
  quran.saveLastRead(262, BACKUP_INSTANT);
  [1, 262, 2141].forEach((ayahId) => quran.addBookmark(ayahId, BACKUP_INSTANT));
}

/** Returns the backup of another phone, in Istanbul. */
export function buildBackupText(): string {
  const stores = createStores(createScenarioServices({ settings: { location: ISTANBUL } }));
  seedStores(stores);
  return writeBackup(stores, BACKUP_INSTANT);
}

function createPress(testId: string): ScenarioAction {
  return { kind: 'press', testId };
}

/** The user picks a file with the text that `buildText` returns, then performs `actions`. */
export function buildPickScenario(
  screenName: 'import' | 'restore',
  buildText: () => string,
  ...actions: ScenarioAction[]
): Scenario {
  return {
    path: `/backup/${screenName}`,
    configureServices: ({ files }) => {
      const name = screenName === 'import' ? 'Family.ics' : 'backup.json';
      files.pickedFile = { name, text: buildText() };
    },
    actions: [createPress('choose-file'), ...actions],
  };
}

function addFullDatabase(scenario: Scenario): Scenario {
  return {
    ...scenario,
    seedStores: scenario.seedStores ?? (({ organizer }) => void organizer.loadRecords()),
    configureServices: (services) => {
      scenario.configureServices?.(services);
      services.database.isDiskFull = true;
    },
  };
}

function buildImportScenario(...actions: ScenarioAction[]): Scenario {
  const buildText = (): string => buildCalendarText(CALENDAR_EVENT_LINES);
  return { ...buildPickScenario('import', buildText, ...actions), seedStores };
}

const RESTORE_DONE = buildPickScenario('restore', buildBackupText, createPress('confirm-restore'));
const IMPORT_DONE = buildImportScenario(createPress('confirm-import'));

export const BACKUP_SCENARIOS: Scenarios = {
  'backup-main': { path: '/backup', seedStores },
  'backup-share-failed': {
    path: '/backup',
    configureServices: ({ files }) => {
      files.hasDiskError = true;
    },
    actions: [createPress('save-backup')],
  },
  'backup-database-error': {
    path: '/backup',
    configureServices: ({ database }) => {
      database.canOpen = false;
    },
  },
  'backup-export-all': { path: '/backup', seedStores, actions: [createPress('export-all')] },
  'backup-export-event': {
    path: `/events/${FAMILY_VISIT.id}?date=2027-01-18`,
    seedStores,
    actions: [createPress('export-event')],
  },
  'backup-export-timetable': { path: '/timetable', actions: [createPress('export-timetable')] },
  'backup-restore-start': { path: '/backup/restore' },
  'backup-restore-preview': buildPickScenario('restore', buildBackupText),
  'backup-restore-truncated': buildPickScenario('restore', () => buildBackupText().slice(0, 900)),
  'backup-restore-failed': addFullDatabase(RESTORE_DONE),
  'backup-restore-done': RESTORE_DONE,
  'backup-import-start': { path: '/backup/import' },
  'backup-import-progress': buildPickScenario('import', () => buildLargeCalendarText(100_000)),
  'backup-import-preview': buildImportScenario(),
  'backup-import-empty': buildPickScenario('import', () => buildCalendarText([])),
  'backup-import-foreign': buildPickScenario('import', () => 'Subject,Start Date'),
  'backup-import-failed': addFullDatabase(IMPORT_DONE),
  'backup-import-done': IMPORT_DONE,
};
