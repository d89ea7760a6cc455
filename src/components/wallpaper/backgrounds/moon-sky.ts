import type { SkCanvas } from '@shopify/react-native-skia';

import type { MoonAppearance } from '../../../domain/moon';
import type { Size } from '../../../domain/wallpaper';
import { BRAND_COLORS, createStarField, createStarPath } from '../../../ui';
import { drawMoon } from '../../moon/draw-moon';
import { SKIES, SKY_COLOR_OFFSETS } from '../../sky';
import {
  createVerticalGradient,
  drawPath,
  drawRotations,
  drawTransformed,
  fillCanvas,
  ORIGIN,
} from '../painting';
import { createCirclePath } from '../shape-paths';
import { drawGlow, drawStars } from './lighting';

const MOON_RADIUS = 76;
const LUNAR_MANSION_COUNT = 28;
const RINGS = [
  { radius: 92, strokeWidth: 0.5, opacity: 0.75 },
  { radius: 100, strokeWidth: 1, opacity: 0.85 },
  { radius: 122, strokeWidth: 0.5, opacity: 0.55 },
  { radius: 170, strokeWidth: 0.5, opacity: 0.28 },
  { radius: 240, strokeWidth: 0.5, opacity: 0.14 },
];
const MILKY_WAY = { length: 700, width: 125 };

/** Draws a band of haze and faint stars along the x axis, densest on the axis. */
function drawMilkyWay(canvas: SkCanvas): void {
  const { length, width } = MILKY_WAY;
  const particles = createStarField(length, 1, 900).map(({ x, y, radius }, index) => ({
    x: x - length / 2,
    y: (index % 2 === 0 ? -1 : 1) * width * (0.2 * y + 0.6 * y ** 3),
    radius,
  }));
  drawGlow(canvas, {
    ...ORIGIN,
    radius: length,
    verticalRadius: 1.4 * width,
    color: '#3D4FB0',
    opacity: 0.34,
  });
  particles.slice(0, 36).forEach(({ x, y, radius }, index) => {
    const color = index % 3 === 0 ? '#C58BD9' : '#7F9BF0';
    drawGlow(canvas, {
      x,
      y: 0.6 * y,
      radius: 110 * radius,
      verticalRadius: 56 * radius,
      color,
      opacity: 0.11,
    });
  });
  const dust = particles.map((particle) => createCirclePath(particle, 0.5 * particle.radius));
  drawPath(canvas, dust.join(''), '#DCE4FF', { opacity: 0.75 });
}

/** Draws the scale of an astrolabe, with a division for each lunar mansion. */
function drawAstrolabe(canvas: SkCanvas): void {
  const { gold } = BRAND_COLORS;
  for (const { radius, ...options } of RINGS) {
    drawPath(canvas, createCirclePath(ORIGIN, radius), gold, options);
  }
  drawRotations(canvas, 4 * LUNAR_MANSION_COUNT, () =>
    drawPath(canvas, 'M0 -96v-4', gold, { strokeWidth: 0.5, opacity: 0.7 }),
  );
  drawRotations(canvas, LUNAR_MANSION_COUNT, () => {
    drawPath(canvas, 'M0 -92v-8', gold, { strokeWidth: 0.7 });
    drawPath(canvas, createStarPath(0, -111, 3), gold, { opacity: 0.85 });
  });
}

export function drawMoonSky(
  canvas: SkCanvas,
  { width, height }: Size,
  appearance: MoonAppearance,
): void {
  const center = { x: width / 2, y: height - 112 };
  fillCanvas(canvas, createVerticalGradient(0, height, SKIES.isha.colors, SKY_COLOR_OFFSETS));
  drawTransformed(canvas, { x: width / 2, y: 0.14 * height, rotationDegrees: -30 }, () =>
    drawMilkyWay(canvas),
  );
  drawStars(canvas, { width, height }, 190);
  drawTransformed(canvas, center, () => drawAstrolabe(canvas));
  drawMoon(canvas, appearance, { centerX: center.x, centerY: center.y, radius: MOON_RADIUS });
}
