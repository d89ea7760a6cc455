import type {
  NotificationAccess,
  NotificationChannel,
  NotificationRequest,
} from '../domain/alerts';

/** How the system presents a notification that arrives while the app is in the foreground. */
export type ForegroundPresentation = 'normal' | 'muted' | 'hidden';

export type ForegroundHandler = (request: NotificationRequest) => ForegroundPresentation;

export type SystemSettingsPage = NotificationChannel | 'exactAlarms' | 'batteryOptimization';

/** Local notifications. No method uses the network. */
export interface NotificationService {
  /** Prompts if the system still allows it, and resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  getAccess: () => Promise<NotificationAccess>;
  /** Creates the Android channels, or renames them. It must precede `scheduleRequest`. */
  createChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  listScheduledRequests: () => Promise<NotificationRequest[]>;
  scheduleRequest: (request: NotificationRequest) => Promise<void>;
  cancelRequest: (id: string) => Promise<void>;
  /** Returns the notifications that the system still displays. */
  listDeliveredRequests: () => Promise<NotificationRequest[]>;
  /** Removes a displayed notification, which on Android also stops its sound. */
  dismissNotification: (id: string) => Promise<void>;
  /** With null, a notification that arrives in the foreground is not presented. */
  setForegroundHandler: (handler: ForegroundHandler | null) => void;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (request: NotificationRequest) => void) => () => void;
  /** Opens the app's own settings where the system has no such page. */
  openSystemSettings: (page: SystemSettingsPage) => Promise<void>;
}
