import type { Appearance, DeviceLocale, DeviceService } from '../../src/services';

export class FakeDevice implements DeviceService {
  platform: DeviceService['platform'] = 'ios';
  locale: DeviceLocale = { languageCodes: ['en'], regionCode: 'SA', uses24HourClock: false };
  timeZone = 'Asia/Riyadh';
  appearance: Appearance = 'system';
  settingsOpenCount = 0;

  getLocale = (): DeviceLocale => this.locale;

  getTimeZone = (): string => this.timeZone;

  setAppearance = (appearance: Appearance): void => {
    this.appearance = appearance;
  };

  openAppSettings = (): Promise<void> => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };
}
