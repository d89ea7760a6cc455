import { useState } from 'react';

import { createAutomaticLocation, type SavedLocation } from '../../domain/cities';
import { type PositionFailure, useServices } from '../../services';
import { loadCityTable, useSetting, useStores } from '../../storage';

interface AutomaticLocation {
  isLocating: boolean;
  failure: PositionFailure | null;
  /** Prompts for the permission if needed, and saves the position as an automatic location. */
  locatePhone: () => void;
}

interface Attempt {
  status: 'locating' | PositionFailure;
  /** The attempt is obsolete once another location replaces this one. */
  previousLocation: SavedLocation | null;
}

export function useAutomaticLocation(): AutomaticLocation {
  const { device, location } = useServices();
  const { settings } = useStores();
  const previousLocation = useSetting('location');
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  async function locatePhone(): Promise<void> {
    setAttempt({ status: 'locating', previousLocation });
    const result = await location.requestPosition();
    if (result.status !== 'found') {
      setAttempt({ status: result.status, previousLocation });
      return;
    }
    // The user can choose a city while the request is pending.
    if (settings.getState().location === previousLocation) {
      settings.saveLocation(
        createAutomaticLocation(loadCityTable(), result.position, device.getTimeZone()),
      );
    }
    setAttempt(null);
  }

  const status = attempt?.previousLocation === previousLocation ? attempt.status : null;
  return {
    isLocating: status === 'locating',
    failure: status === 'locating' ? null : status,
    locatePhone: () => void locatePhone(),
  };
}
