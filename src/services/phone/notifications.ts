import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../notifications';

export function createPhoneNotifications(): NotificationService {
  return {
    requestPermission: async () => {
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return permission.granted;
    },
  };
}
