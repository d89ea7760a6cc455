export * from './alert-settings';
export * from './delivery-status';
export * from './notification-request';
export * from './plan-notifications';
export type { PrayerNotification } from './prayer-notifications';
