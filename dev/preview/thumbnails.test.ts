import { readFileSync } from 'node:fs';

import { BACKGROUND_IDS } from '../../src/domain/wallpaper';
import { decodePng } from '../../test/support/wallpaper';
import { renderThumbnail } from './thumbnails';

function getMeanDifference(firstPng, secondPng) {
  const [first, second] = [firstPng, secondPng].map((png) => decodePng(png).pixels);
  return first.reduce((sum, byte, index) => sum + Math.abs(byte - second[index]), 0) / first.length;
}

it.each(BACKGROUND_IDS)(
  'bundles a thumbnail of the current %s background',
  async (backgroundId) => {
    const bundledPng = readFileSync(`assets/images/backgrounds/${backgroundId}.png`);

    const renderedPng = await renderThumbnail(backgroundId);

    expect(getMeanDifference(bundledPng, renderedPng)).toBeLessThan(0.05);
  },
);
