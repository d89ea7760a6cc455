import { createHash } from 'node:crypto';

import { Skia } from '@shopify/react-native-skia';

import { buildEvent } from '../../../dev/scenarios/sample-events';
import { LONG_EVENTS } from '../../../dev/scenarios/wallpaper';
import { diskFontFiles } from '../../../dev/stand-ins/disk-font-files';
import {
  composeScenarioWallpaper,
  decodePng,
  TINY_PIXEL_SIZE,
} from '../../../test/support/wallpaper';
import { BACKGROUND_IDS, createUndatedWallpaper } from '../../domain/wallpaper';
import { renderWallpaperPng } from './render-wallpaper';
import { loadWallpaperFonts } from './wallpaper-text';

const BYTES_PER_PIXEL = 4;

let fonts;

beforeAll(async () => {
  fonts = await loadWallpaperFonts(diskFontFiles);
});

function renderPixels(wallpaper) {
  return decodePng(renderWallpaperPng(wallpaper, fonts));
}

/** Returns a hash of the pixels in the top 30%, the bottom 15% and the rest. */
function hashZones(wallpaper) {
  const { size, pixels } = renderPixels(wallpaper);
  const topEnd = Math.ceil(0.3 * size.height) * size.width * BYTES_PER_PIXEL;
  const bottomStart = Math.floor(0.85 * size.height) * size.width * BYTES_PER_PIXEL;
  const hashRange = (...range) =>
    createHash('sha256')
      .update(pixels.subarray(...range))
      .digest('hex');
  return {
    top: hashRange(0, topEnd),
    middle: hashRange(topEnd, bottomStart),
    bottom: hashRange(bottomStart),
  };
}

describe.each([
  { width: 750, height: 1334 },
  { width: 1080, height: 2400 },
  { width: 1179, height: 2556 },
])('on a screen of $width × $height', (pixelSize) => {
  let backgroundHashes;

  beforeAll(() => {
    backgroundHashes = hashZones(createUndatedWallpaper('emerald', pixelSize));
  });

  it.each(['ar', 'en'])('draws 20 long events in %s only between the safe zones', (language) => {
    const wallpaper = composeScenarioWallpaper({
      pixelSize,
      events: LONG_EVENTS,
      settings: { language },
    });

    expect(hashZones(wallpaper)).toEqual({
      ...backgroundHashes,
      middle: expect.not.stringMatching(backgroundHashes.middle),
    });
  });
});

describe.each([
  ['phone', TINY_PIXEL_SIZE],
  ['square screen', { width: 80, height: 80 }],
])('on a %s', (_name, pixelSize) => {
  it.each(BACKGROUND_IDS)('leaves no transparent pixel in %s', (backgroundId) => {
    const { pixels } = renderPixels(createUndatedWallpaper(backgroundId, pixelSize));

    const alphas = pixels.filter((_byte, index) => index % BYTES_PER_PIXEL === 3);
    expect(new Set(alphas)).toEqual(new Set([255]));
  });
});

it('draws nothing of the end of a long title', () => {
  const [firstHashes, secondHashes] = ['a', 'b'].map((letter) =>
    hashZones(
      composeScenarioWallpaper({
        pixelSize: { width: 195, height: 422 },
        events: [buildEvent({ title: 'W'.repeat(30) + letter.repeat(50) })],
      }),
    ),
  );

  expect(firstHashes).toEqual(secondHashes);
});

describe('native memory', () => {
  function spyOnNextSurface() {
    const surface = Skia.Surface.Make(TINY_PIXEL_SIZE.width, TINY_PIXEL_SIZE.height);
    jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(surface);
    jest.spyOn(surface, 'dispose');
    return surface;
  }

  const wallpaper = createUndatedWallpaper('emerald', TINY_PIXEL_SIZE);

  it('disposes of the image', () => {
    const surface = spyOnNextSurface();
    const image = surface.makeImageSnapshot();
    jest.spyOn(surface, 'makeImageSnapshot').mockReturnValue(image);
    jest.spyOn(image, 'dispose');

    renderWallpaperPng(wallpaper, fonts);

    expect(image.dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes of the surface if drawing fails', () => {
    const surface = spyOnNextSurface();
    jest.spyOn(surface, 'getCanvas').mockImplementation(() => {
      throw new Error('Out of memory');
    });

    expect(() => renderWallpaperPng(wallpaper, fonts)).toThrow('Out of memory');
    expect(surface.dispose).toHaveBeenCalledTimes(1);
  });
});
