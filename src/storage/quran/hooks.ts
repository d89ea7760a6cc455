import { useStore } from 'zustand';

import { useStores } from '../store-hooks';
import type { QuranState } from './quran-schema';

export function useQuranState<Key extends keyof QuranState>(key: Key): QuranState[Key] {
  return useStore(useStores().quran, (state) => state[key]);
}
