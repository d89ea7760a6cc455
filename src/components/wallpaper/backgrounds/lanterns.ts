import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point, Size } from '../../../domain/wallpaper';
import { BRAND_COLORS, createStarField, createStarPath, createStarPatternPath } from '../../../ui';
import {
  createVerticalGradient,
  drawClipped,
  drawPath,
  drawTransformed,
  type Fill,
  fillCanvas,
  ORIGIN,
} from '../painting';
import { createCirclePath, createRectanglePath } from '../shape-paths';
import { drawGlow } from './lighting';

// A lantern's flame is at the origin. It reaches from y = -78 to y = 46.
const LANTERN_TOP = -78;
const LANTERN_BOTTOM = 46;
const METAL_PATHS = [
  'M-21 -33C-25 -50 -6 -54 -2 -68h4C6 -54 25 -50 21 -33Z',
  'M-26 -29H26L20 30H-20Z',
  'M-15 34H15Q16 41 23 43v3H-23v-3Q-16 41 -15 34Z',
];
const RIMS_PATH = 'M-26 -34H26l3 5H-29ZM-23 30H23l-2 4H-21Z';
const GLASS_PATH = [
  'M-9.5 26L-11.5 -10Q-11 -19 0 -26Q11 -19 11.5 -10L9.5 26Z',
  'M-18 26L-22 -12Q-22 -19 -19 -25Q-15 -19 -14.5 -12L-12.2 26Z',
  'M18 26L22 -12Q22 -19 19 -25Q15 -19 14.5 -12L12.2 26Z',
].join('');
const CAP_HOLES: Point[] = [
  ...[-14, -7, 0, 7, 14].map((x) => ({ x, y: -39 })),
  ...[-10, -3.4, 3.4, 10].map((x) => ({ x, y: -45 })),
  ...[-4, 0, 4].map((x) => ({ x, y: -51 })),
];
const BRASS: Fill = {
  from: { x: -28, y: 0 },
  to: { x: 28, y: 0 },
  colors: ['#5A3212', '#C9953F', '#F6DB93', '#B17A2C', '#4E2A10'],
};
const FLAME: Fill = {
  center: { x: 0, y: 7 },
  radius: 36,
  colors: ['#FFFFF0', '#FFE08A', '#FFA63D', '#E2601F'],
};
const LIGHT_COLOR = '#FF9A3D';

/** `x` is measured from the nearer side, and is negative on the right. The clock stays clear. */
const HANGING_LANTERNS = [
  { x: 30, y: 178, scale: 0.62 },
  { x: -29, y: 128, scale: 0.52 },
];
const HANGING_STARS = [
  { x: 62, y: 78 },
  { x: 9, y: 96 },
  { x: -60, y: 66 },
  { x: -10, y: 206 },
];
/** `x` is measured from the center. */
const STANDING_LANTERNS = [
  { x: -68, scale: 0.72 },
  { x: 66, scale: 0.6 },
  { x: 0, scale: 1.14 },
];

function drawLantern(canvas: SkCanvas): void {
  drawGlow(canvas, { ...ORIGIN, radius: 150, color: LIGHT_COLOR, opacity: 0.5 });
  drawPath(canvas, createCirclePath({ x: 0, y: LANTERN_TOP + 5 }, 5), BRASS, { strokeWidth: 1.8 });
  METAL_PATHS.forEach((path) => drawPath(canvas, path, BRASS));
  drawPath(canvas, METAL_PATHS.join(''), '#2A0E0A', { opacity: 0.45 });
  drawPath(canvas, RIMS_PATH, BRASS);
  drawPath(canvas, CAP_HOLES.map((hole) => createCirclePath(hole, 1.2)).join(''), '#FFE9A8');
  drawPath(canvas, GLASS_PATH, FLAME);
  drawClipped(canvas, GLASS_PATH, () =>
    drawTransformed(canvas, { x: -27.5, y: -29 }, () =>
      drawPath(canvas, createStarPatternPath(55, 55, 11), '#7A3A12A6', { strokeWidth: 0.55 }),
    ),
  );
  drawGlow(canvas, { x: 0, y: 7, radius: 34, color: '#FFF6D6', opacity: 0.8 });
}

function drawHangingOrnaments(canvas: SkCanvas, width: number): void {
  const resolveX = (x: number): number => (x < 0 ? width + x : x);
  const drawCord = (x: number, length: number): void =>
    drawPath(
      canvas,
      `M${x} 0v${length}`,
      createVerticalGradient(0, length, ['#E5BE6B1A', '#E5BE6BCC']),
      {
        strokeWidth: 0.7,
      },
    );
  for (const { x, y } of HANGING_STARS) {
    drawCord(resolveX(x), y);
    drawPath(canvas, createStarPath(resolveX(x), y, 5), BRAND_COLORS.gold);
  }
  for (const { x, y, scale } of HANGING_LANTERNS) {
    drawCord(resolveX(x), y + LANTERN_TOP * scale);
    drawTransformed(canvas, { x: resolveX(x), y, scale }, () => drawLantern(canvas));
  }
}

export function drawLanterns(canvas: SkCanvas, { width, height }: Size): void {
  const floor = { x: width / 2, y: height - 40 };
  const wallLight = { center: floor, radius: 400, colors: ['#FFB45C73', '#FFB45C1A', '#FFB45C0A'] };
  fillCanvas(canvas, createVerticalGradient(0, height, ['#1C0618', '#3A0C26', '#6A1530']));
  drawPath(canvas, createStarPatternPath(width, height, width / 7), wallLight, {
    strokeWidth: 0.8,
  });
  for (const { x, y, radius, opacity } of createStarField(width, 0.4 * height, 46)) {
    const bokeh = createCirclePath({ x, y: floor.y - 16 - y }, 9 * radius ** 2);
    drawPath(canvas, bokeh, '#FFB866', { opacity: (0.13 * opacity) / radius ** 2 });
  }
  drawPath(
    canvas,
    createRectanglePath({ x: 0, y: floor.y - 50, width, height: 91 }),
    createVerticalGradient(floor.y - 50, height, ['#2A081800', '#2A0818', '#16040E']),
  );
  for (const { x, scale } of STANDING_LANTERNS) {
    const base = { x: floor.x + x, y: floor.y + 14 * (scale - 1) };
    drawGlow(canvas, {
      ...base,
      radius: 120 * scale,
      verticalRadius: 26 * scale,
      color: LIGHT_COLOR,
      opacity: 0.7,
    });
    drawTransformed(canvas, { x: base.x, y: base.y - LANTERN_BOTTOM * scale, scale }, () =>
      drawLantern(canvas),
    );
  }
  drawHangingOrnaments(canvas, width);
}
