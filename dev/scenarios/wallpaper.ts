import { createRange } from '../../src/domain/math';
import type { WallpaperConfig } from '../../src/domain/wallpaper';
import type { FakeServices } from '../stand-ins';
import { buildEvent, FAMILY_VISIT, QURAN_CIRCLE } from './sample-events';
import { buildTask } from './sample-tasks';
import type { Scenario, ScenarioAction, Scenarios } from './scenario';

const TASKS = [buildTask('Renew passport'), buildTask('Call the clinic', { dueDate: null })];
const LONG_TITLES = [
  'Meeting of the mosque’s building committee about the new library and classrooms.',
  'اجتماع لجنة بناء المسجد لمناقشة المكتبة الجديدة والفصول الدراسية وموقف السيارات.',
];

/** Twenty events of today, with titles of 80 characters in both scripts. */
export const LONG_EVENTS = createRange(20).map((index) =>
  buildEvent({ id: `long-${index}`, title: LONG_TITLES[index % 2], createdAt: index }),
);

const SAVE: ScenarioAction = { kind: 'press', testId: 'save-wallpaper' };
const APPLY: ScenarioAction = { kind: 'press', testId: 'apply-wallpaper' };
const OPEN_HELP: ScenarioAction = { kind: 'press', testId: 'studio-help' };
const SHOW_REFRESH: ScenarioAction = { kind: 'scrollTo', testId: 'daily-refresh' };

/** The studio with two events and two tasks. */
export function buildStudioScenario(
  config: Partial<WallpaperConfig> = {},
  overrides: Scenario = {},
): Scenario {
  return {
    path: '/studio',
    seedStores: ({ organizer, wallpaper }) => {
      organizer.saveChanges({ events: [QURAN_CIRCLE, FAMILY_VISIT], tasks: TASKS });
      wallpaper.updateState(config);
    },
    ...overrides,
  };
}

function buildActionScenario(
  actions: ScenarioAction[],
  configureServices?: (services: FakeServices) => void,
): Scenario {
  return buildStudioScenario({}, { actions, configureServices });
}

function selectAndroid({ device }: FakeServices): void {
  device.platform = 'android';
}

export const WALLPAPER_SCENARIOS: Scenarios = {
  'studio-default': buildStudioScenario(),
  'studio-no-events': {
    path: '/studio',
    actions: [{ kind: 'press', testId: 'background-skyline' }],
  },
  'studio-dates-only': buildStudioScenario({
    backgroundId: 'dawn',
    dominantCalendar: 'gregorian',
    elements: ['dates'],
  }),
  'studio-surplus': {
    path: '/studio',
    seedStores: ({ organizer, wallpaper }) => {
      organizer.saveChanges({ events: LONG_EVENTS, tasks: TASKS });
      wallpaper.updateState({ backgroundId: 'lapis' });
    },
  },
  'studio-premium': buildStudioScenario(
    { backgroundId: 'moon' },
    { configureServices: ({ billing }) => billing.grantPremium() },
  ),
  'studio-refresh-locked': buildStudioScenario(
    { backgroundId: 'lanterns', isDailyRefreshOn: true },
    { actions: [SHOW_REFRESH] },
  ),
  'studio-refresh-failed': buildStudioScenario(
    { isDailyRefreshOn: true },
    {
      configureServices: ({ lockScreen }) => {
        lockScreen.isDiskFull = true;
      },
      actions: [{ kind: 'scrollTo', testId: 'refresh-failure' }],
    },
  ),
  'studio-saving': buildActionScenario([SAVE], ({ photoLibrary }) => {
    photoLibrary.isPermitted = new Promise(() => undefined);
  }),
  'studio-saved': buildActionScenario([SAVE]),
  'studio-denied': buildActionScenario([SAVE], ({ photoLibrary }) => {
    photoLibrary.isPermitted = false;
  }),
  'studio-save-failed': buildActionScenario([SAVE], ({ photoLibrary }) => {
    photoLibrary.isDiskFull = true;
  }),
  'studio-fonts-failed': buildActionScenario([], ({ fontFiles }) => {
    fontFiles.isReadable = false;
  }),
  'studio-database-failed': buildActionScenario([], ({ database }) => {
    database.canOpen = false;
  }),
  'studio-android': buildActionScenario([APPLY], selectAndroid),
  'studio-help-android': buildActionScenario([OPEN_HELP], selectAndroid),
  'studio-help-ios': buildActionScenario([OPEN_HELP]),
  'studio-help-ios-end': buildActionScenario([
    OPEN_HELP,
    { kind: 'scrollTo', testId: 'help-action' },
  ]),
  'studio-card': { path: '/tools', actions: [{ kind: 'scrollTo', testId: 'studio-card' }] },
};
