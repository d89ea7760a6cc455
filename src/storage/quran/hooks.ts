import { useStores } from '../store-hooks';
import { useStoreValue } from '../use-store-value';
import type { QuranState } from './quran-schema';

export function useQuranState<Key extends keyof QuranState>(key: Key): QuranState[Key] {
  return useStoreValue(useStores().quran, (state) => state[key]);
}
