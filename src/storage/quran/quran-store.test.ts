import { FakeKeyValueStore } from '../../../dev/stand-ins/fake-key-value-store';
import { createKhatma } from '../../domain/quran';
import { createQuranStores } from './quran-store';

const TIMESTAMP = '2027-01-18T10:00:00.000Z';
const NOW = new Date(TIMESTAMP);
const BOOKMARK = { id: 'ayah-262', ayahId: 262, updatedAt: TIMESTAMP };

function openStore(keyValueStore = new FakeKeyValueStore()) {
  return createQuranStores({ keyValueStore, reportWriteFailure: jest.fn() }).quran;
}

function readStoredState(state) {
  const keyValueStore = new FakeKeyValueStore();
  keyValueStore.setString('quran', JSON.stringify({ version: 1, state }));
  return openStore(keyValueStore).getState();
}

it('keeps one bookmark per ayah', () => {
  const store = openStore();

  store.addBookmark(262, new Date(0));
  store.addBookmark(262, NOW);

  expect(store.getState().bookmarks).toEqual([BOOKMARK]);
});

it('reads a saved khatma after a restart', () => {
  const keyValueStore = new FakeKeyValueStore();
  const khatma = createKhatma('2027-01-18', '2027-02-16');

  openStore(keyValueStore).saveKhatma(khatma, NOW);

  expect(openStore(keyValueStore).getState().khatma).toEqual({ ...khatma, updatedAt: TIMESTAMP });
});

it('drops an invalid bookmark and keeps the others', () => {
  const state = readStoredState({ bookmarks: [{ ...BOOKMARK, ayahId: 7000 }, null, BOOKMARK] });

  expect(state.bookmarks).toEqual([BOOKMARK]);
});

it('keeps the bookmarks when the khatma is invalid', () => {
  const state = readStoredState({ bookmarks: [BOOKMARK], khatma: { targetDate: '2027-02-30' } });

  expect(state).toMatchObject({ bookmarks: [BOOKMARK], khatma: null });
});
