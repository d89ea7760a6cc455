import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type AlertStores = object;

export function createAlertStores(persistence: Persistence): AlertStores {
  return {};
}
