import type { Services } from '../../services';
import { createOrganizerStore, type OrganizerStore } from './organizer-store';

export { getExpansionContext } from './expansion-context';
export type { OrganizerChanges } from './organizer-repository';

export interface OrganizerStores {
  organizer: OrganizerStore;
}

export function createOrganizerStores(services: Services): OrganizerStores {
  return { organizer: createOrganizerStore(services) };
}
