export { AlertModeButton, openPrayerAlert } from './alert-mode-button';
export { AlertsRow } from './alerts-row';
export { AlertsScreen } from './alerts-screen';
export { DeliveryBanner } from './delivery-banner';
export { NotificationHost } from './notification-host';
