import * as Location from 'expo-location';

import { MS_PER_MINUTE } from '../../domain/time';
import type { LocationService, PositionResult } from '../location';
import type { Logger } from '../logger';

const POSITION_TIMEOUT_MS = 12_000;
// An older position can predate a flight.
const LAST_POSITION_MAX_AGE_MS = 30 * MS_PER_MINUTE;

export function createPhoneLocation(logger: Logger): LocationService {
  /** `getCurrentPositionAsync` has no timeout, and rejects on Android without Play services. */
  function readCurrentPosition(mayPrompt: boolean): Promise<Location.LocationObject | null> {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(() => {
        resolve(null);
      }, POSITION_TIMEOUT_MS);
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: mayPrompt,
      })
        .then(resolve)
        .catch((error: unknown) => {
          logger.logError('getCurrentPositionAsync failed', error);
          resolve(null);
        })
        .finally(() => {
          clearTimeout(timeoutId);
        });
    });
  }

  async function readPosition(mayPrompt: boolean): Promise<PositionResult> {
    const permission = mayPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    // Checked first because iOS reports the permission as denied while location is off.
    if (!(await Location.hasServicesEnabledAsync())) {
      return { status: 'disabled' };
    }
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const reading =
      (await readCurrentPosition(mayPrompt)) ??
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS }));
    if (reading === null) {
      return { status: 'unavailable' };
    }
    const { latitude, longitude } = reading.coords;
    return { status: 'found', position: { latitude, longitude } };
  }

  function reportFailure(error: unknown): PositionResult {
    logger.logError('Reading the position failed', error);
    return { status: 'unavailable' };
  }

  return {
    requestPosition: () => readPosition(true).catch(reportFailure),
    getPosition: () => readPosition(false).catch(reportFailure),
  };
}
