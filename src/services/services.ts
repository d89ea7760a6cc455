import type { Clock } from './clock';
import type { DeviceService } from './device';
import type { HapticsService } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { LocationService } from './location';
import type { Logger } from './logger';
import type { NotificationService } from './notifications';

/** Everything that needs a phone or the outside world. The entry point supplies it. */
export interface Services {
  clock: Clock;
  device: DeviceService;
  haptics: HapticsService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  logger: Logger;
  notifications: NotificationService;
}
