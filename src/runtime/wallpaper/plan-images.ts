import { composeWallpaper, type WallpaperInputs } from '../../components/wallpaper';
import { createRange } from '../../domain/math';
import { addDays, getLocalDate } from '../../domain/time';
import {
  createUndatedWallpaper,
  DATED_IMAGE_COUNT,
  getEntitledBackground,
  planImage,
  type PlannedImage,
  UNDATED_IMAGE_NAME,
} from '../../domain/wallpaper';
import { createFormatter } from '../../i18n';
import { getExpansionContext } from '../../storage';
import type { RuntimeContext } from '../runtime-context';

/** Returns the images that the phone must hold, today's first. There are none while the refresh is off. */
export function planImages({ services, stores, i18n }: RuntimeContext): PlannedImage[] {
  const config = stores.wallpaper.getState();
  const settings = stores.settings.getState();
  const expansionContext = getExpansionContext(stores);
  if (!config.isDailyRefreshOn || settings.location === null || expansionContext === null) {
    return [];
  }
  const now = services.clock.getNow();
  const backgroundId = getEntitledBackground(config, stores.entitlement.isPremium(now));
  // Both lists are empty if the database cannot be read. The dates and times are still refreshed.
  const { events, tasks } = stores.organizer.getState();
  const inputs: WallpaperInputs = {
    config: { ...config, backgroundId },
    pixelSize: services.lockScreen.getPixelSize(),
    i18n,
    formatter: createFormatter(i18n, settings),
    location: settings.location,
    prayerSettings: settings.prayer,
    expansionContext,
    events,
    tasks,
  };
  // The App Intent selects an image by the date in the phone's zone.
  const today = getLocalDate(now, stores.device.getState().timeZone);
  const dates = createRange(DATED_IMAGE_COUNT).map((dayOffset) => addDays(today, dayOffset));
  return [
    ...dates.map((date) => planImage(date, composeWallpaper(date, inputs))),
    planImage(UNDATED_IMAGE_NAME, createUndatedWallpaper(backgroundId, inputs.pixelSize)),
  ];
}
