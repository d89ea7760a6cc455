import type { Services } from '../services';
import { phoneDevice } from './device';
import { createPhoneHaptics } from './haptics';
import { createPhoneKeyValueStore } from './key-value-store';
import { createPhoneLocation } from './location';
import { createPhoneNotifications } from './notifications';

export function createPhoneServices(): Services {
  const logger = { logError: console.error };
  return {
    clock: { getNow: () => new Date() },
    device: phoneDevice,
    haptics: createPhoneHaptics(logger),
    keyValueStore: createPhoneKeyValueStore(),
    location: createPhoneLocation(logger),
    logger,
    notifications: createPhoneNotifications(),
  };
}
