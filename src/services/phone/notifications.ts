import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  NOTIFICATION_CHANNELS,
  type NotificationAccess,
  type NotificationRequest,
} from '../../domain/alerts';
import type { Logger } from '../logger';
import type { ForegroundHandler, NotificationService } from '../notifications';
import { createAndroidChannels, listMutedAndroidChannels } from './notification-channels';
import {
  createAndroidRequest,
  createIosRequest,
  parseSystemRequest,
} from './notification-requests';
import { openAndroidSettings } from './notification-settings';

const IS_ANDROID = Platform.OS === 'android';

/** On Android 13 and later, `granted` ignores the app's notification switch and `status` does not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function getAccess(): Promise<NotificationAccess> {
  const response = await Notifications.getPermissionsAsync();
  if (!isGranted(response)) {
    const canPrompt = response.canAskAgain && !response.granted;
    return { permission: canPrompt ? 'requestable' : 'blocked', mutedChannels: [] };
  }
  if (IS_ANDROID) {
    return { permission: 'granted', mutedChannels: await listMutedAndroidChannels() };
  }
  const allowsSound = response.ios?.allowsSound ?? true;
  return {
    permission: 'granted',
    mutedChannels: NOTIFICATION_CHANNELS.filter((channel) => !allowsSound && channel !== 'silent'),
  };
}

function setForegroundHandler(handler: ForegroundHandler | null): void {
  Notifications.setNotificationHandler(
    handler && {
      handleNotification: ({ request }) => {
        const presentation = handler(parseSystemRequest(request));
        return Promise.resolve({
          shouldShowBanner: presentation !== 'hidden',
          shouldShowList: presentation !== 'hidden',
          // On Android this flag also governs vibration.
          shouldPlaySound: presentation === 'normal',
          shouldSetBadge: false,
        });
      },
    },
  );
}

function subscribeToTaps(listener: (request: NotificationRequest) => void): () => void {
  function reportResponse({ notification }: Notifications.NotificationResponse): void {
    // The module keeps the last response, and the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    listener(parseSystemRequest(notification.request));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  if (launchResponse) {
    reportResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createPhoneNotifications(logger: Logger): NotificationService {
  return {
    requestPermission: async () =>
      isGranted(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    getAccess,
    createChannels: (names) => (IS_ANDROID ? createAndroidChannels(names) : Promise.resolve()),
    listScheduledRequests: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(parseSystemRequest),
    scheduleRequest: async (request) => {
      await Notifications.scheduleNotificationAsync(
        IS_ANDROID ? createAndroidRequest(request) : createIosRequest(request),
      );
    },
    cancelRequest: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listDeliveredRequests: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
        parseSystemRequest(request),
      ),
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    setForegroundHandler,
    subscribeToTaps,
    openSystemSettings: (page) => {
      if (!IS_ANDROID) {
        return Linking.openSettings();
      }
      return openAndroidSettings(page).catch((error: unknown) => {
        logger.logError(`Opening the settings page "${page}" failed`, error);
        return Linking.openSettings();
      });
    },
  };
}
