import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point, Size } from '../../../domain/wallpaper';
import { createStarField } from '../../../ui';
import { drawPath, drawTransformed, ORIGIN, type Transform } from '../painting';
import { createCirclePath } from '../shape-paths';

interface Glow extends Point {
  radius: number;
  /** Absent: equal to `radius`. */
  verticalRadius?: number;
  /** In the form #RRGGBB. */
  color: string;
  opacity: number;
}

// Samples of a Gaussian curve, as the alpha byte of a color.
const GLOW_ALPHAS = ['FF', 'EC', 'BA', '7E', '49', '24', '0F', '04', '00'];
const STAR_COLOR = '#FFF8EA';
const SPARKLE_PATH = 'M0 -10Q.7 -.7 10 0Q.7 .7 0 10Q-.7 .7 -10 0Q-.7 -.7 0 -10Z';
const STARS_PER_SPARKLE = 37;
// The stars fade out above the dates, where one could be read as the Arabic-Indic zero.
const STAR_AREA_FRACTION = 0.35;
const BIRD_PATH = 'M-10 -3Q-4 -6 0 0Q4 -6 10 -4Q4 -3.5 0 2.2Q-4 -3.5 -10 -3Z';
const FLOCK: Transform[] = [
  { x: 0, y: 0, scale: 0.62, rotationDegrees: -8 },
  { x: 19, y: -9, scale: 0.48, rotationDegrees: 10 },
  { x: 33, y: 4, scale: 0.4, rotationDegrees: -14 },
  { x: 47, y: -6, scale: 0.3, rotationDegrees: 4 },
];

export function drawGlow(
  canvas: SkCanvas,
  { x, y, radius, verticalRadius = radius, color, opacity }: Glow,
): void {
  const gradient = { center: ORIGIN, radius, colors: GLOW_ALPHAS.map((alpha) => color + alpha) };
  drawTransformed(canvas, { x, y, verticalScale: verticalRadius / radius }, () =>
    drawPath(canvas, createCirclePath(ORIGIN, radius), gradient, { opacity }),
  );
}

export function drawSparkle(canvas: SkCanvas, center: Point, scale: number): void {
  drawGlow(canvas, { ...center, radius: 16 * scale, color: STAR_COLOR, opacity: 0.35 });
  drawTransformed(canvas, { ...center, scale }, () => drawPath(canvas, SPARKLE_PATH, STAR_COLOR));
}

export function drawStars(canvas: SkCanvas, { width, height }: Size, starCount: number): void {
  const stars = createStarField(width, STAR_AREA_FRACTION * height, starCount);
  stars.forEach(({ x, y, radius, opacity }, index) => {
    if (index % STARS_PER_SPARKLE === 0) {
      drawSparkle(canvas, { x, y }, 0.6 * opacity);
    } else {
      drawPath(canvas, createCirclePath({ x, y }, 0.7 * radius), STAR_COLOR, { opacity });
    }
  });
}

/** Draws thin, lit clouds between `band.y` and `band.y + band.height`. */
export function drawClouds(canvas: SkCanvas, band: Size & { y: number }, color: string): void {
  for (const { x, y, radius, opacity } of createStarField(band.width, band.height, 46)) {
    drawGlow(canvas, {
      x,
      y: band.y + band.height - y,
      radius: 130 * radius,
      verticalRadius: 3 + (14 * y) / band.height,
      color,
      opacity: 0.42 * opacity,
    });
  }
}

export function drawFlock(canvas: SkCanvas, position: Point, color: string): void {
  drawTransformed(canvas, position, () => {
    for (const bird of FLOCK) {
      drawTransformed(canvas, bird, () => drawPath(canvas, BIRD_PATH, color));
    }
  });
}
