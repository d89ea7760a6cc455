import type { AudioService } from './audio';
import type { BillingService } from './billing';
import type { CameraService } from './camera';
import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { DeviceService } from './device';
import type { FeedService } from './feed';
import type { FilesService } from './files';
import type { FontFilesService } from './font-files';
import type { HapticsService } from './haptics';
import type { IdentifiersService } from './identifiers';
import type { KeyValueStore } from './key-value-store';
import type { LocationService } from './location';
import type { LockScreenService } from './lock-screen';
import type { Logger } from './logger';
import type { MotionService } from './motion';
import type { NotificationService } from './notifications';
import type { PhotoLibraryService } from './photo-library';
import type { ScreenWakeService } from './screen-wake';

/** Everything that needs a phone or the outside world. The entry point supplies it. */
export interface Services {
  audio: AudioService;
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  database: DatabaseService;
  device: DeviceService;
  feed: FeedService;
  files: FilesService;
  fontFiles: FontFilesService;
  haptics: HapticsService;
  identifiers: IdentifiersService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  lockScreen: LockScreenService;
  logger: Logger;
  motion: MotionService;
  notifications: NotificationService;
  photoLibrary: PhotoLibraryService;
  screenWake: ScreenWakeService;
}
