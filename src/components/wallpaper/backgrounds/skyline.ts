import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '../../../domain/math';
import type { Size } from '../../../domain/wallpaper';
import { createStarField } from '../../../ui';
import { HILLS_PATH, MOSQUE_COLORS, MOSQUE_PATH, MOSQUE_WINDOWS_PATH } from '../../mosque-paths';
import { SKIES } from '../../sky';
import { createVerticalGradient, drawPath, drawTransformed, fillCanvas } from '../painting';
import { createRectanglePath } from '../shape-paths';
import { drawClouds, drawFlock, drawGlow, drawStars } from './lighting';

const SUNSET_COLOR = '#FFC27A';
const DISTANT_MOSQUES = [
  { x: -238, scale: 0.3 },
  { x: -152, scale: 0.36 },
  { x: 150, scale: 0.28 },
  { x: 226, scale: 0.4 },
];
const CRESCENT_FINIAL_PATH = 'M0 -132.4A5 5 0 1 0 5 -127.4A3.6 3.6 0 1 1 0 -132.4Z';

function createSmallWindowsPath(): string {
  const drumWindows = createRange(9).map((index) => ({ x: 9 * (index - 4), y: -38 }));
  const arcadeWindows = [-118, -88, -74, -63, -52, 52, 63, 74, 88, 118].map((x) => ({ x, y: -5 }));
  const minaretWindows = [-103, 103].flatMap((x) => [-69, -105].map((y) => ({ x, y })));
  return [...drumWindows, ...arcadeWindows, ...minaretWindows]
    .map(({ x, y }) => `M${x - 1.6} ${y}v-4q0 -2 1.6 -3q1.6 1 1.6 3v4Z`)
    .join('');
}

/** Draws the city on y = 0, centered on x = 0. */
function drawCity(canvas: SkCanvas): void {
  drawTransformed(canvas, { x: 60, scale: 0.8 }, () =>
    drawPath(canvas, HILLS_PATH, MOSQUE_COLORS.hills, { opacity: 0.3 }),
  );
  for (const transform of DISTANT_MOSQUES) {
    drawTransformed(canvas, transform, () =>
      drawPath(canvas, MOSQUE_PATH, createVerticalGradient(-150, 0, ['#54356F', '#7C4673'])),
    );
  }
  drawTransformed(canvas, { scale: 0.84 }, () => {
    const walls = createVerticalGradient(-150, 0, [MOSQUE_COLORS.silhouette, '#2E2052']);
    drawPath(canvas, MOSQUE_PATH, walls);
    drawPath(canvas, CRESCENT_FINIAL_PATH, walls);
    drawGlow(canvas, {
      x: 0,
      y: -14,
      radius: 70,
      verticalRadius: 34,
      color: '#FF9F4D',
      opacity: 0.3,
    });
    const lamplight = createVerticalGradient(-34, 0, [MOSQUE_COLORS.windows, '#FFF0C4']);
    drawPath(canvas, MOSQUE_WINDOWS_PATH + createSmallWindowsPath(), lamplight);
  });
}

/** Draws the water from y = 0 downward, centered on x = 0. */
function drawWater(canvas: SkCanvas, { width, height }: Size): void {
  const surface = createRectanglePath({ x: -width / 2, y: 0, width, height: height + 1 });
  drawPath(canvas, surface, createVerticalGradient(0, height, ['#F0A074', '#8A4A6E', '#3A2A60']));
  drawTransformed(canvas, { verticalScale: -0.62 }, () => drawCity(canvas));
  drawPath(canvas, surface, createVerticalGradient(0, height, ['#47306B66', '#15143AE6']));
  for (const { x, y, radius, opacity } of createStarField(width, height, 130)) {
    drawGlow(canvas, {
      x: x - width / 2,
      y: y + 1,
      radius: (22 + 0.5 * y) * radius,
      verticalRadius: 0.8 + 0.012 * y,
      color: '#F7AE8A',
      opacity: 0.6 * opacity,
    });
  }
  drawPath(canvas, `M${-width / 2} 0h${width}`, '#2E2052', { strokeWidth: 1.6 });
}

export function drawSkyline(canvas: SkCanvas, { width, height }: Size): void {
  const horizon = { x: width / 2, y: 0.915 * height };
  const skyColors = ['#0D0F30', ...SKIES.maghrib.colors, '#F29A6B'];
  fillCanvas(canvas, createVerticalGradient(0, horizon.y, skyColors, [0, 0.2, 0.56, 0.84, 1]));
  drawStars(canvas, { width, height }, 170);
  drawClouds(canvas, { y: 0.52 * height, width, height: 0.34 * height }, '#FF9E8A');
  drawGlow(canvas, {
    ...horizon,
    radius: 300,
    verticalRadius: 190,
    color: SUNSET_COLOR,
    opacity: 0.95,
  });
  drawFlock(canvas, { x: horizon.x + 118, y: horizon.y - 92 }, '#2E2052');
  drawTransformed(canvas, horizon, () => {
    drawCity(canvas);
    drawWater(canvas, { width, height: height - horizon.y });
  });
}
