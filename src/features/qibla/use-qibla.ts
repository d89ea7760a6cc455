import { useCallback, useEffect, useState } from 'react';

import { useIsScreenVisible, useNow } from '../../components';
import {
  calculateQiblaDirection,
  isNearKaaba,
  type PreciseQibla,
  resolvePreciseQibla,
} from '../../domain/qibla';
import { type PositionFailure, type PrecisePositionResult, useServices } from '../../services';
import { useSavedLocation } from '../../storage';

/** Only `found` has a direction. The other statuses occur only within 50 km of the Kaaba. */
export type QiblaState = PreciseQibla | { status: 'locating' | PositionFailure };

interface Qibla {
  state: QiblaState;
  /** Takes a precise position, and prompts for the permission if needed. */
  requestPosition: () => void;
}

interface PositionReading {
  result: PrecisePositionResult;
  instant: Date;
}

const REFRESH_INTERVAL_MS = 30_000;
const MAX_READING_AGE_MS = 2 * REFRESH_INTERVAL_MS;

function getPreciseState(reading: PositionReading | null, now: Date): QiblaState {
  if (reading === null || now.getTime() - reading.instant.getTime() > MAX_READING_AGE_MS) {
    return { status: 'locating' };
  }
  const { result } = reading;
  return result.status === 'found'
    ? resolvePreciseQibla(result.position, result.accuracyMeters)
    : result;
}

/**
 * Returns the Qibla from the saved location. Near the Kaaba it uses a precise position instead,
 * which it refreshes while the screen is visible and never stores.
 */
export function useQibla(): Qibla {
  const { clock, location } = useServices();
  const savedLocation = useSavedLocation();
  const isVisible = useIsScreenVisible();
  const now = useNow(REFRESH_INTERVAL_MS);
  const [reading, setReading] = useState<PositionReading | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  const needsPrecisePosition = isNearKaaba(savedLocation);

  const readPosition = useCallback(
    (options: { mayPrompt: boolean }) =>
      location
        .getPrecisePosition(options)
        .then((result) => setReading({ result, instant: clock.getNow() })),
    [clock, location],
  );

  useEffect(() => {
    if (needsPrecisePosition && isVisible) {
      void readPosition({ mayPrompt: false });
    }
  }, [needsPrecisePosition, isVisible, now, readPosition]);

  return {
    state: needsPrecisePosition
      ? getPreciseState(isRequesting ? null : reading, now)
      : { status: 'found', direction: calculateQiblaDirection(savedLocation) },
    requestPosition: () => {
      setIsRequesting(true);
      void readPosition({ mayPrompt: true }).then(() => setIsRequesting(false));
    },
  };
}
