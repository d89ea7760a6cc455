import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '../../../domain/math';
import type { Size } from '../../../domain/wallpaper';
import { SKIES } from '../../sky';
import { createVerticalGradient, drawPath, fillCanvas } from '../painting';
import { createCirclePath, createLinePath } from '../shape-paths';
import { drawClouds, drawFlock, drawGlow, drawSparkle, drawStars } from './lighting';

/** From far to near. `baseline` is the distance from the bottom of the scene. */
const RIDGES = [
  { baseline: 112, peakHeight: 74, colors: ['#B99AA6', '#F6CDA6'] },
  { baseline: 90, peakHeight: 70, colors: ['#7F83AB', '#DDB3A4'] },
  { baseline: 62, peakHeight: 72, colors: ['#4A5F96', '#9C94B0'] },
  { baseline: 30, peakHeight: 72, colors: ['#263B70', '#56689C'] },
  { baseline: -6, peakHeight: 70, colors: ['#0E1A40', '#16275A'] },
];
const RIDGE_STEP = 2.5;
const OCTAVE_COUNT = 6;

/** Returns a height from 0 to 1, with sharp peaks and round valleys. */
function getRidgeHeight(x: number, seed: number): number {
  return createRange(OCTAVE_COUNT).reduce((sum, octave) => {
    const wave = Math.sin(0.0115 * 2.17 ** octave * x + 2.4 * seed * (octave + 1) + octave);
    return sum + (1 - Math.abs(wave)) / 2 ** (octave + 1);
  }, 0);
}

function drawRidges(canvas: SkCanvas, { width, height }: Size): void {
  RIDGES.forEach(({ baseline, peakHeight, colors }, ridgeIndex) => {
    const baseY = height - baseline;
    const crest = createRange(Math.ceil(width / RIDGE_STEP) + 1).map((index) => {
      const x = index * RIDGE_STEP;
      const offsetX = x - width / 2;
      // The ridges are lower in the middle, where the sun rises.
      const valleyFactor = 1.15 - 0.7 * Math.exp(-((offsetX / 110) ** 2));
      return { x, y: baseY - peakHeight * valleyFactor * getRidgeHeight(offsetX, ridgeIndex + 1) };
    });
    const mist = createVerticalGradient(baseY - 0.7 * peakHeight, baseY + 18, colors);
    drawPath(canvas, `${createLinePath(crest)}V${height + 1}H0Z`, mist);
  });
}

export function drawDawn(canvas: SkCanvas, size: Size): void {
  const { width, height } = size;
  const sun = { x: width / 2, y: height - 130 };
  const [upperColor, middleColor, horizonColor] = SKIES.sunrise.colors;
  const skyColors = ['#081838', upperColor, middleColor, '#A7A9B4', horizonColor];
  fillCanvas(canvas, createVerticalGradient(0, sun.y, skyColors, [0, 0.48, 0.66, 0.85, 0.98]));
  drawStars(canvas, size, 110);
  drawSparkle(canvas, { x: width / 2 + 152, y: 0.262 * height }, 0.9);
  drawClouds(canvas, { y: sun.y - 290, width, height: 260 }, '#FFD2B0');
  drawGlow(canvas, { ...sun, radius: 320, verticalRadius: 170, color: '#FFB877', opacity: 0.8 });
  drawGlow(canvas, { ...sun, radius: 110, color: '#FFF1C9', opacity: 1 });
  drawPath(canvas, createCirclePath(sun, 21), '#FFFDF2');
  drawRidges(canvas, size);
  drawGlow(canvas, { ...sun, radius: 130, color: '#FFE9BE', opacity: 0.45 });
  drawFlock(canvas, { x: sun.x - 112, y: sun.y - 66 }, '#4A5480');
}
