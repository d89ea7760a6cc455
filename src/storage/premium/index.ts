import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type PremiumStores = object;

export function createPremiumStores(persistence: Persistence): PremiumStores {
  return {};
}
