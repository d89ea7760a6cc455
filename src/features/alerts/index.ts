export function AlertsRow(): null {
  return null;
}
export function NotificationHost(): null {
  return null;
}
