import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type QuranStores = object;

export function createQuranStores(persistence: Persistence): QuranStores {
  return {};
}
