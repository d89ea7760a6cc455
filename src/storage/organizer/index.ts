import type { Services } from '../../services';
import type { Persistence } from '../persisted-store';

export type OrganizerStores = object;

export function createOrganizerStores(services: Services): OrganizerStores {
  return {};
}
