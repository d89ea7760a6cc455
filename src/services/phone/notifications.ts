import * as Notifications from 'expo-notifications';

import type { Logger } from '../logger';
import type { NotificationService } from '../notifications';

export function createPhoneNotifications(logger: Logger): NotificationService {
  return {
    requestPermission: async () => {
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return permission.granted;
    },
  };
}
