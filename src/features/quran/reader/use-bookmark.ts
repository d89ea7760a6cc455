import type { AyahId } from '../../../domain/quran';
import { useServices } from '../../../services';
import { useQuranState, useStores } from '../../../storage';

export function useBookmark(ayahId: AyahId): { isBookmarked: boolean; toggleBookmark: () => void } {
  const { clock } = useServices();
  const { quran } = useStores();
  const isBookmarked = useQuranState('bookmarks').some((bookmark) => bookmark.ayahId === ayahId);

  function toggleBookmark(): void {
    if (isBookmarked) {
      quran.removeBookmark(ayahId);
    } else {
      quran.addBookmark(ayahId, clock.getNow());
    }
  }

  return { isBookmarked, toggleBookmark };
}
