import { useEffect } from 'react';

import type { ExpansionContext } from '../../domain/events';
import { usePhoneTimeZone, useSavedLocation, useSetting, useStores } from '../store-hooks';
import { useStoreState } from '../use-store-value';
import { getSharedExpansionContext } from './expansion-context';
import type { OrganizerState } from './organizer-store';

/** Returns the events and tasks, and starts to load them after the first render. */
export function useOrganizer(): OrganizerState {
  const { organizer } = useStores();
  useEffect(() => {
    void organizer.loadRecords();
  }, [organizer]);
  return useStoreState(organizer);
}

export function useExpansionContext(): ExpansionContext {
  return getSharedExpansionContext(useSavedLocation(), useSetting('prayer'), usePhoneTimeZone());
}
