import type { ScreenWakeService } from '../../src/services';

export class FakeScreenWake implements ScreenWakeService {
  activeLockCount = 0;

  acquireLock = (): (() => void) => {
    this.activeLockCount += 1;
    return () => {
      this.activeLockCount -= 1;
    };
  };
}
