import type { Clock, NotificationService } from '../../src/services';

export class FakeNotifications implements NotificationService {
  constructor(private readonly clock: Clock) {}

  isPermissionGranted = true;

  requestPermission = (): Promise<boolean> => {
    return Promise.resolve(this.isPermissionGranted);
  };
}
