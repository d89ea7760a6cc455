import { createHttpFeed } from '../http-feed';
import type { Services } from '../services';
import { createPhoneAudio } from './audio';
import { createPhoneBilling } from './billing';
import { createPhoneCamera } from './camera';
import { createPhoneDatabase } from './database';
import { phoneDevice } from './device';
import { createPhoneFiles } from './files';
import { createPhoneFontFiles } from './font-files';
import { createPhoneHaptics } from './haptics';
import { createPhoneIdentifiers } from './identifiers';
import { createPhoneKeyValueStore } from './key-value-store';
import { createPhoneLocation } from './location';
import { createPhoneLockScreen } from './lock-screen';
import { createPhoneMotion } from './motion';
import { createPhoneNotifications } from './notifications';
import { createPhonePhotoLibrary } from './photo-library';
import { createPhoneScreenWake } from './screen-wake';
import { getServerUrl } from './server-url';

export function createPhoneServices(): Services {
  const logger = { logError: console.error };
  const serverUrl = getServerUrl();
  return {
    audio: createPhoneAudio(logger),
    billing: createPhoneBilling(serverUrl, logger),
    camera: createPhoneCamera(),
    clock: { getNow: () => new Date() },
    database: createPhoneDatabase(),
    device: phoneDevice,
    feed: createHttpFeed(serverUrl, logger),
    files: createPhoneFiles(),
    fontFiles: createPhoneFontFiles(),
    haptics: createPhoneHaptics(logger),
    identifiers: createPhoneIdentifiers(),
    keyValueStore: createPhoneKeyValueStore(),
    location: createPhoneLocation(logger),
    lockScreen: createPhoneLockScreen(),
    logger,
    motion: createPhoneMotion(logger),
    notifications: createPhoneNotifications(logger),
    photoLibrary: createPhonePhotoLibrary(),
    screenWake: createPhoneScreenWake(logger),
  };
}
