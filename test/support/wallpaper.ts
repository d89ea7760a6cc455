import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { composeWallpaper } from '../../src/components/wallpaper';
import { createFormatter } from '../../src/i18n';
import { getExpansionContext } from '../../src/storage';
import { startScenarioRuntime } from './runtime';

/** Renders in milliseconds. */
export const TINY_PIXEL_SIZE = { width: 39, height: 84 };

/** Returns the wallpaper of `date` on a simulated phone in the state of `scenario`. */
export function composeScenarioWallpaper({
  date = '2027-01-18',
  config = {},
  events = [],
  tasks = [],
  pixelSize = { width: 1170, height: 2532 },
  ...scenario
} = {}) {
  const { i18n, stores } = startScenarioRuntime(scenario);
  const settings = stores.settings.getState();
  return composeWallpaper(date, {
    config: { ...stores.wallpaper.getState(), ...config },
    pixelSize,
    i18n,
    formatter: createFormatter(i18n, settings),
    location: settings.location,
    prayerSettings: settings.prayer,
    expansionContext: getExpansionContext(stores),
    events,
    tasks,
  });
}

/** Returns the size of `png` and its RGBA bytes. */
export function decodePng(png) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return { size, pixels: Buffer.from(pixels) };
}
