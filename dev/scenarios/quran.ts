import { getElement } from '../../src/domain/math';
import { type AyahId, getPageFirstAyahId, type Khatma } from '../../src/domain/quran';
import { loadQuranMetadata, type QuranPreferences, type Stores } from '../../src/storage';
import type { Scenario, ScenarioAction, Scenarios } from './scenario';

const SAVED_AT = new Date('2027-01-18T06:00:00+03:00');
const SAMPLE_PAGE_NUMBERS = [1, 2, 3, 50, 187, 293, 591, 604];

export function getAyahId(surahNumber: number, ayahNumber: number): AyahId {
  return getElement(loadQuranMetadata().surahs, surahNumber - 1).firstAyahId + ayahNumber - 1;
}

export function getPagePath(pageNumber: number): string {
  return `/quran/read?ayahId=${getPageFirstAyahId(loadQuranMetadata(), pageNumber)}`;
}

/** By default: day 20 of 40, with 6 of today's 15 pages read. */
export function seedKhatma({ quran }: Stores, changes: Partial<Khatma> = {}): void {
  const khatma = {
    targetDate: '2027-02-07',
    readPageCount: 296,
    planStart: { date: '2026-12-30', readPageCount: 0 },
    dayStart: { date: '2027-01-18', readPageCount: 290 },
  };
  quran.saveKhatma({ ...khatma, ...changes }, SAVED_AT);
}

export function seedQuranReading(stores: Stores): void {
  stores.quran.saveLastRead(getAyahId(18, 28), SAVED_AT);
  stores.quran.addBookmark(getAyahId(36, 1), SAVED_AT);
  stores.quran.addBookmark(getAyahId(2, 255), SAVED_AT);
  stores.quran.addBookmark(getAyahId(18, 30), SAVED_AT);
  seedKhatma(stores);
}

function buildPress(testId: string): ScenarioAction {
  return { kind: 'press', testId };
}

function buildContentsScenario(...actions: ScenarioAction[]): Scenario {
  return { path: '/quran', seedStores: seedQuranReading, actions };
}

function buildSearchScenario(text: string): Scenario {
  return buildContentsScenario({ kind: 'type', testId: 'search-field', text });
}

function buildTextScenario(ayahId: AyahId, preferences: Partial<QuranPreferences> = {}): Scenario {
  return {
    path: `/quran/read?ayahId=${ayahId}`,
    seedStores: ({ quran }) => quran.updatePreferences({ view: 'text', ...preferences }),
  };
}

export function buildKhatmaScenario(changes: Partial<Khatma> = {}): Scenario {
  return { path: '/quran/khatma', seedStores: (stores) => seedKhatma(stores, changes) };
}

// The press hides the controls.
const PAGE_SCENARIOS: Scenarios = Object.fromEntries(
  SAMPLE_PAGE_NUMBERS.map((pageNumber) => [
    `quran-page-${String(pageNumber).padStart(3, '0')}`,
    { path: getPagePath(pageNumber), actions: [buildPress(`page-${pageNumber}`)] },
  ]),
);

export const QURAN_SCENARIOS: Scenarios = {
  ...PAGE_SCENARIOS,
  'quran-hero': { path: '/tools', seedStores: seedQuranReading },
  'quran-index-first-use': { path: '/quran' },
  'quran-index-surahs': buildContentsScenario(),
  'quran-index-juz': buildContentsScenario(buildPress('segment-juz')),
  'quran-index-bookmarks': buildContentsScenario(buildPress('segment-bookmarks')),
  'quran-index-no-bookmarks': { path: '/quran', actions: [buildPress('segment-bookmarks')] },
  'quran-index-invalid-page': buildContentsScenario(
    buildPress('go-to-page'),
    { kind: 'type', testId: 'page-number', text: '700' },
    buildPress('submit-page-number'),
  ),
  'quran-search-words': buildSearchScenario('لا إله إلا هو'),
  'quran-search-name': buildSearchScenario('الكهف'),
  'quran-search-reference': buildSearchScenario('2:255'),
  'quran-search-empty': buildSearchScenario('zzz'),
  'quran-reader-controls': { path: '/quran/read', seedStores: seedQuranReading },
  'quran-reader-highlight': { path: `/quran/read?ayahId=${getAyahId(2, 255)}&highlight=true` },
  'quran-reader-ayah': {
    path: getPagePath(293),
    actions: [{ kind: 'longPress', testId: 'ayah-17-107' }],
  },
  'quran-reader-last-khatma-page': {
    path: getPagePath(604),
    seedStores: (stores) => seedKhatma(stores, { readPageCount: 603 }),
  },
  'quran-reader-font-failure': {
    path: '/quran/read',
    configureServices: ({ fontFiles }) => {
      fontFiles.isReadable = false;
    },
  },
  'quran-text-default': buildTextScenario(getAyahId(18, 1)),
  'quran-text-largest': buildTextScenario(getAyahId(2, 282), { textSize: 56 }),
  'quran-text-options': {
    ...buildTextScenario(getAyahId(2, 255)),
    actions: [buildPress('reading-options')],
  },
  'quran-khatma-none': { path: '/quran/khatma' },
  'quran-khatma-plan': { path: '/quran/khatma', actions: [buildPress('choose-date')] },
  'quran-khatma-date': {
    path: '/quran/khatma',
    actions: [buildPress('choose-date'), buildPress('custom-date')],
  },
  'quran-khatma-active': buildKhatmaScenario(),
  'quran-khatma-portion-done': buildKhatmaScenario({ readPageCount: 310 }),
  'quran-khatma-overdue': buildKhatmaScenario({ targetDate: '2027-01-15' }),
  'quran-khatma-complete': buildKhatmaScenario({ readPageCount: 604 }),
  'quran-khatma-position': {
    ...buildKhatmaScenario(),
    actions: [buildPress('correct-position'), { kind: 'type', testId: 'page-number', text: '120' }],
  },
};
