import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type FootballStores = object;

export function createFootballStores(persistence: Persistence): FootballStores {
  return {};
}
