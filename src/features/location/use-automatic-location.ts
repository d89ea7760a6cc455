import { useEffect, useEffectEvent, useState } from 'react';

import { createAutomaticLocation, type SavedLocation } from '../../domain/cities';
import { type PositionFailure, type PositionResult, useServices } from '../../services';
import { loadCityTable, subscribeToForeground, useSetting, useStores } from '../../storage';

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
  const { device: deviceStore, settings } = useStores();
  const previousLocation = useSetting('location');
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  async function savePosition(request: Promise<PositionResult>): Promise<void> {
    setAttempt({ status: 'locating', previousLocation });
    const result = await request;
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
  const failure = status === 'locating' ? null : status;

  // The user can remove the cause of a failure in the phone's settings.
  const retryFailedAttempt = useEffectEvent(() => {
    if (failure !== null) {
      void savePosition(location.getPosition());
    }
  });
  useEffect(() => subscribeToForeground(deviceStore, () => retryFailedAttempt()), [deviceStore]);

  return {
    isLocating: status === 'locating',
    failure,
    locatePhone: () => void savePosition(location.requestPosition()),
  };
}
