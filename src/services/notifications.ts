export interface NotificationService {
  /** Prompts if the system still allows it, and resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
}
