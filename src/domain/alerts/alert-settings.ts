/** Sunrise has no alert. */
export const ALERT_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type AlertPrayer = (typeof ALERT_PRAYERS)[number];

export const ALERT_MODES = ['sound', 'vibration', 'silent', 'off'] as const;

export type AlertMode = (typeof ALERT_MODES)[number];

export const MAX_OFFSET_MINUTES = 30;

// Android's Doze permits one alarm per nine minutes, so a shorter interval could delay the alert.
export const PRE_ALERT_MINUTES = [10, 15, 20, 30, 45, 60] as const;

export interface PrayerAlert {
  mode: AlertMode;
  /** Moves the alert, not the prayer's time. Negative is earlier. */
  offsetMinutes: number;
  /** The interval from the pre-alert to the alert. Null: no pre-alert. */
  preAlertMinutes: (typeof PRE_ALERT_MINUTES)[number] | null;
}

export interface AlertSettings {
  prayers: Record<AlertPrayer, PrayerAlert>;
  /** Android only: plays the adhan at the alarm volume instead of the notification volume. */
  usesAlarmVolume: boolean;
}

export const DEFAULT_PRAYER_ALERT: PrayerAlert = {
  mode: 'sound',
  offsetMinutes: 0,
  preAlertMinutes: null,
};

export function listEnabledPrayers({ prayers }: AlertSettings): AlertPrayer[] {
  return ALERT_PRAYERS.filter((prayer) => prayers[prayer].mode !== 'off');
}

/** Returns whether the alert comes during the fast although it marks the fast's start or end. */
export function canMisleadFast(prayer: AlertPrayer, { mode, offsetMinutes }: PrayerAlert): boolean {
  const isInsideFast =
    (prayer === 'fajr' && offsetMinutes > 0) || (prayer === 'maghrib' && offsetMinutes < 0);
  return mode !== 'off' && isInsideFast;
}

export function areAlertSettingsEqual(first: AlertSettings, second: AlertSettings): boolean {
  return (
    first.usesAlarmVolume === second.usesAlarmVolume &&
    ALERT_PRAYERS.every((prayer) => areAlertsEqual(first.prayers[prayer], second.prayers[prayer]))
  );
}

function areAlertsEqual(first: PrayerAlert, second: PrayerAlert): boolean {
  return (
    first.mode === second.mode &&
    first.offsetMinutes === second.offsetMinutes &&
    first.preAlertMinutes === second.preAlertMinutes
  );
}
