import type { NotificationService } from '../../src/services';

export class FakeNotifications implements NotificationService {
  isPermissionGranted = true;

  requestPermission = (): Promise<boolean> => {
    return Promise.resolve(this.isPermissionGranted);
  };
}
