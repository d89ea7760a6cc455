export interface DeviceLocale {
  /** ISO 639 codes, in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface DeviceService {
  platform: 'ios' | 'android';
  getLocale: () => DeviceLocale;
  /** Returns the zone that the system reports now; it is not always an IANA identifier. */
  getTimeZone: () => string;
  /** Sets the appearance of what the system draws for the app, such as the keyboard. */
  setAppearance: (appearance: Appearance) => void;
  openAppSettings: () => Promise<void>;
}
