import type { LockScreenService } from '../../src/services';

export class FakeLockScreen implements LockScreenService {}
