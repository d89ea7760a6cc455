import type { AyahId, Khatma } from '../../domain/quran';
import { createPersistedStore, type PersistedStore, type Persistence } from '../persisted-store';
import {
  getBookmarkId,
  type QuranPreferences,
  type QuranState,
  quranStateSchema,
} from './quran-schema';

interface QuranStore extends PersistedStore<QuranState> {
  saveLastRead: (ayahId: AyahId, now: Date) => void;
  addBookmark: (ayahId: AyahId, now: Date) => void;
  /** Returns false if the write fails. */
  removeBookmark: (ayahId: AyahId) => boolean;
  /** Returns false if the write fails. */
  saveKhatma: (khatma: Khatma, now: Date) => boolean;
  updatePreferences: (changes: Partial<QuranPreferences>) => void;
}

export interface QuranStores {
  quran: QuranStore;
}

export function createQuranStores(persistence: Persistence): QuranStores {
  const store = createPersistedStore(persistence, {
    key: 'quran',
    version: 1,
    schema: quranStateSchema,
  });

  function listOtherBookmarks(ayahId: AyahId): QuranState['bookmarks'] {
    return store.getState().bookmarks.filter((bookmark) => bookmark.ayahId !== ayahId);
  }

  const quran: QuranStore = {
    ...store,
    saveLastRead: (ayahId, now) => {
      store.updateState({ lastRead: { ayahId, updatedAt: now.toISOString() } });
    },
    addBookmark: (ayahId, now) => {
      const bookmark = { id: getBookmarkId(ayahId), ayahId, updatedAt: now.toISOString() };
      store.updateState({ bookmarks: [...listOtherBookmarks(ayahId), bookmark] });
    },
    removeBookmark: (ayahId) => store.updateState({ bookmarks: listOtherBookmarks(ayahId) }),
    saveKhatma: (khatma, now) =>
      store.updateState({ khatma: { ...khatma, updatedAt: now.toISOString() } }),
    updatePreferences: (changes) => {
      store.updateState({ preferences: { ...store.getState().preferences, ...changes } });
    },
  };
  return { quran };
}
