import type { Services } from '../../src/services';
import { FakeClock } from './fake-clock';
import { FakeDevice } from './fake-device';
import { FakeHaptics } from './fake-haptics';
import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeLocation } from './fake-location';
import { FakeLogger } from './fake-logger';
import { FakeNotifications } from './fake-notifications';

/** A simulated phone for the preview and the tests, which configure it through its public fields. */
export class FakeServices implements Services {
  readonly clock = new FakeClock();
  readonly device = new FakeDevice();
  readonly haptics = new FakeHaptics();
  readonly keyValueStore = new FakeKeyValueStore();
  readonly location = new FakeLocation();
  readonly logger = new FakeLogger();
  readonly notifications = new FakeNotifications();
}
