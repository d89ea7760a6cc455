import type { PositionResult } from '../../src/services';
import { FakeServices } from '../stand-ins';
import { connectBrowserAudio } from './browser-audio';
import { connectBrowserBilling } from './browser-billing';
import { connectBrowserDatabase } from './browser-database';
import { connectBrowserFeed } from './browser-feed';
import { connectBrowserFiles } from './browser-files';
import { connectBrowserPhotoLibrary } from './browser-photo-library';

const POSITION_TIMEOUT_MS = 8000;

function readBrowserPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'found', position: { latitude, longitude } }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

/** Returns a simulated phone with the browser's clock, locale, zone, position and storage. */
export function createBrowserServices(): FakeServices {
  const services = new FakeServices();
  const { hour12, timeZone } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  services.keyValueStore.values = localStorage;
  services.device.timeZone = timeZone;
  services.device.locale = {
    languageCodes: navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
    regionCode: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    uses24HourClock: !hour12,
  };
  services.location.requestPosition = readBrowserPosition;
  services.location.getPosition = readBrowserPosition;
  connectBrowserDatabase(services);
  connectBrowserFiles(services);
  connectBrowserPhotoLibrary(services);
  connectBrowserFeed(services);
  connectBrowserBilling(services);
  connectBrowserAudio(services);
  return services;
}
