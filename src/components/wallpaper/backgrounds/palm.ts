import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange, RADIANS_PER_DEGREE } from '../../../domain/math';
import type { Point } from '../../../domain/wallpaper';
import { drawPath, drawTransformed, ORIGIN } from '../painting';
import { createLinePath, getPolarPoint } from '../shape-paths';

const TRUNK_PATH = 'M-3.4 0Q-3 -50 8.4 -92h3.2Q2 -50 3.4 0Z';
const CROWN: Point = { x: 10, y: -92 };
const FROND_ANGLES_DEGREES = [-128, -96, -68, -42, -16, 12, 38, 64, 92, 124];
const FROND_LENGTH = 40;
const FROND_DROOP = 15;
const LEAFLET_COUNT = 15;

function createFrondPath(angleDegrees: number): string {
  const angleRadians = angleDegrees * RADIANS_PER_DEGREE;
  const nodes = createRange(LEAFLET_COUNT).map((index) => {
    const fraction = (index + 1) / LEAFLET_COUNT;
    const { x, y } = getPolarPoint(FROND_LENGTH * fraction, angleRadians);
    return { x, y: y + FROND_DROOP * fraction ** 2.5, fraction };
  });
  const leaflets = nodes.flatMap(({ x, y, fraction }) =>
    [-0.75, 0.75].map((spreadRadians) => {
      const bendRadians = 0.8 * fraction * Math.sin(angleRadians);
      const length = 2 + 5.5 * Math.sin(Math.PI * fraction);
      const tip = getPolarPoint(length, angleRadians + bendRadians + spreadRadians);
      return createLinePath([
        { x, y },
        { x: x + tip.x, y: y + tip.y },
      ]);
    }),
  );
  return createLinePath([ORIGIN, ...nodes]) + leaflets.join('');
}

/** Draws a date palm, 120 high, that stands on the origin. */
export function drawPalm(canvas: SkCanvas, color: string): void {
  drawPath(canvas, TRUNK_PATH, color);
  drawTransformed(canvas, CROWN, () =>
    drawPath(canvas, FROND_ANGLES_DEGREES.map(createFrondPath).join(''), color, {
      strokeWidth: 1.1,
    }),
  );
}
