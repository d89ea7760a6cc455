import type { Services } from '../../src/services';
import { FakeAudio } from './fake-audio';
import { FakeBilling } from './fake-billing';
import { FakeCamera } from './fake-camera';
import { FakeClock } from './fake-clock';
import { FakeDatabase } from './fake-database';
import { FakeDevice } from './fake-device';
import { FakeFeed } from './fake-feed';
import { FakeFiles } from './fake-files';
import { FakeFontFiles } from './fake-font-files';
import { FakeHaptics } from './fake-haptics';
import { FakeIdentifiers } from './fake-identifiers';
import { FakeKeyValueStore } from './fake-key-value-store';
import { FakeLocation } from './fake-location';
import { FakeLockScreen } from './fake-lock-screen';
import { FakeLogger } from './fake-logger';
import { FakeMotion } from './fake-motion';
import { FakeNotifications } from './fake-notifications';
import { FakePhotoLibrary } from './fake-photo-library';
import { FakeScreenWake } from './fake-screen-wake';

/** A simulated phone for the preview and the tests, which configure it through its public fields. */
export class FakeServices implements Services {
  readonly clock = new FakeClock();
  readonly audio = new FakeAudio();
  readonly billing = new FakeBilling(this.clock);
  readonly camera = new FakeCamera();
  readonly database = new FakeDatabase();
  readonly device = new FakeDevice();
  readonly feed = new FakeFeed(this.clock);
  readonly files = new FakeFiles();
  readonly fontFiles = new FakeFontFiles();
  readonly haptics = new FakeHaptics();
  readonly identifiers = new FakeIdentifiers();
  readonly keyValueStore = new FakeKeyValueStore();
  readonly location = new FakeLocation();
  readonly lockScreen = new FakeLockScreen();
  readonly logger = new FakeLogger();
  readonly motion = new FakeMotion();
  readonly notifications = new FakeNotifications(this.clock);
  readonly photoLibrary = new FakePhotoLibrary();
  readonly screenWake = new FakeScreenWake();
}
