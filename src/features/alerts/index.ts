export { NotificationHost } from './notification-host';
export function AlertsRow(): null {
  return null;
}
