import * as Location from 'expo-location';

import { MS_PER_MINUTE } from '../../domain/time';
import type { LocationService, PositionResult, PrecisePositionResult } from '../location';
import type { Logger } from '../logger';

interface PositionRequest {
  accuracy: Location.Accuracy;
  timeoutMs: number;
  mayPrompt: boolean;
}

const POSITION_TIMEOUT_MS = 12_000;
// A satellite fix takes longer than a network position.
const PRECISE_POSITION_TIMEOUT_MS = 25_000;
// An older position can predate a flight.
const LAST_POSITION_MAX_AGE_MS = 30 * MS_PER_MINUTE;

async function checkAccess(mayPrompt: boolean): Promise<'granted' | 'denied' | 'disabled'> {
  const permission = mayPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  // Checked first because iOS reports the permission as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  return permission.granted ? 'granted' : 'denied';
}

/** `getCurrentPositionAsync` has no timeout, and rejects on Android without Play services. */
function readCurrentPosition(
  { accuracy, timeoutMs, mayPrompt }: PositionRequest,
  logger: Logger,
): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => {
      resolve(null);
    }, timeoutMs);
    Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: mayPrompt })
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

async function readPosition(mayPrompt: boolean, logger: Logger): Promise<PositionResult> {
  const access = await checkAccess(mayPrompt);
  if (access !== 'granted') {
    return { status: access };
  }
  const accuracy = Location.Accuracy.Balanced;
  const reading =
    (await readCurrentPosition({ accuracy, timeoutMs: POSITION_TIMEOUT_MS, mayPrompt }, logger)) ??
    (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS }));
  if (reading === null) {
    return { status: 'unavailable' };
  }
  const { latitude, longitude } = reading.coords;
  return { status: 'found', position: { latitude, longitude } };
}

async function readPrecisePosition(
  mayPrompt: boolean,
  logger: Logger,
): Promise<PrecisePositionResult> {
  const access = await checkAccess(mayPrompt);
  if (access !== 'granted') {
    return { status: access };
  }
  const reading = await readCurrentPosition(
    { accuracy: Location.Accuracy.High, timeoutMs: PRECISE_POSITION_TIMEOUT_MS, mayPrompt },
    logger,
  );
  if (reading === null) {
    return { status: 'unavailable' };
  }
  const { latitude, longitude, accuracy } = reading.coords;
  return {
    status: 'found',
    position: { latitude, longitude },
    accuracyMeters: accuracy ?? Infinity,
  };
}

export function createPhoneLocation(logger: Logger): LocationService {
  function reportFailure(error: unknown): { status: 'unavailable' } {
    logger.logError('Reading the position failed', error);
    return { status: 'unavailable' };
  }

  return {
    requestPosition: () => readPosition(true, logger).catch(reportFailure),
    getPosition: () => readPosition(false, logger).catch(reportFailure),
    getPrecisePosition: ({ mayPrompt }) =>
      readPrecisePosition(mayPrompt, logger).catch(reportFailure),
  };
}
