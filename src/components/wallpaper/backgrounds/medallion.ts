import type { SkCanvas } from '@shopify/react-native-skia';

import { BRAND_COLORS, createStarPath } from '../../../ui';
import { drawPath, drawRotations, drawTransformed, type Fill, ORIGIN } from '../painting';
import { createCirclePath } from '../shape-paths';
import { createRosetteTile } from './rosette';

const GOLD_LEAF: Fill = {
  center: ORIGIN,
  radius: 120,
  colors: ['#FFF0BE', BRAND_COLORS.gold, '#C79A45'],
};
const LOBE_COUNT = 16;
const LOBE_PATH = 'M-12.4 -62.5C-19 -78 -4 -82 0 -95C4 -82 19 -78 12.4 -62.5Z';
const LOBE_INLAY_PATH =
  'M0 -84C4 -79 3 -74 0 -69C-3 -74 -4 -79 0 -84ZM0 -67C2 -73 6 -75 9 -74C8 -69 4 -67 0 -67C-4 -67 -8 -69 -9 -74C-6 -75 -2 -73 0 -67Z';
const FINIAL_PATH = 'M-.35 -94V-108L-2.6 -112L0 -121L2.6 -112L.35 -108V-94Z';

interface MedallionColors {
  ground: string;
  inlay: string;
}

function drawLobe(canvas: SkCanvas, color: string): void {
  drawPath(canvas, FINIAL_PATH, GOLD_LEAF);
  drawPath(canvas, LOBE_PATH, color);
  drawPath(canvas, LOBE_PATH, GOLD_LEAF, { strokeWidth: 0.9 });
  drawPath(canvas, LOBE_INLAY_PATH, GOLD_LEAF);
}

/** Draws a shamsa, the sunburst of an illuminated manuscript, of radius 140 around the origin. */
export function drawMedallion(canvas: SkCanvas, { ground, inlay }: MedallionColors): void {
  drawTransformed(canvas, { scale: 1.15, rotationDegrees: 180 / LOBE_COUNT }, () =>
    drawRotations(canvas, LOBE_COUNT, () => drawLobe(canvas, ground)),
  );
  drawRotations(canvas, LOBE_COUNT, () => drawLobe(canvas, inlay));
  drawPath(canvas, createCirclePath(ORIGIN, 64), ground);
  drawPath(canvas, createCirclePath(ORIGIN, 64), GOLD_LEAF, { strokeWidth: 1.6 });
  drawPath(canvas, createCirclePath(ORIGIN, 53), GOLD_LEAF, { strokeWidth: 0.9 });
  drawRotations(canvas, 2 * LOBE_COUNT, () =>
    drawPath(canvas, createStarPath(0, -58.3, 2.6), GOLD_LEAF),
  );
  const { star, petals } = createRosetteTile(({ x, y }) => ({ x: 50 * x, y: 50 * y }));
  drawPath(canvas, petals, inlay);
  drawPath(canvas, petals + star, GOLD_LEAF, { strokeWidth: 1.1 });
  drawPath(canvas, createStarPath(0, 0, 18), GOLD_LEAF, { strokeWidth: 1.1 });
  drawPath(canvas, createStarPath(0, 0, 11), GOLD_LEAF);
}
