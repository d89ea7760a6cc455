import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '../../../domain/math';
import type { Size } from '../../../domain/wallpaper';
import { createStarPatternPath } from '../../../ui';
import {
  createVerticalGradient,
  drawClipped,
  drawPath,
  drawTransformed,
  type Fill,
  fillCanvas,
} from '../painting';
import { drawGlow } from './lighting';
import { drawMedallion } from './medallion';
import { createRosetteRow } from './rosette';

const WALL_COLOR = '#2E0E0C';
const NICHE_COLOR = '#060607';
const GOLD_COLORS = ['#8F6A27', '#F7E0A0', '#B58834', '#6F501C', '#D9B05C', '#F7E0A0', '#9A722A'];
const APEX_Y = 56;
const SPRING_Y = 226;
const SIDE_MARGIN = 10;
const TILE_RADIUS = 37;

/** Returns a cusped ogee arch around x = 0, `inset` inside the outermost one. */
function createArchPath({ width, height }: Size, inset: number): string {
  const halfWidth = width / 2 - SIDE_MARGIN - inset;
  const rise = SPRING_Y - APEX_Y - 1.3 * inset;
  const getPoint = (across: number, up: number): string =>
    `${across * halfWidth} ${SPRING_Y - up * rise}`;
  return [
    `M${-halfWidth} ${height + SIDE_MARGIN}L${getPoint(-1, 0)}`,
    `Q${getPoint(-1, 0.26)} ${getPoint(-0.89, 0.31)}`,
    `Q${getPoint(-0.89, 0.59)} ${getPoint(-0.65, 0.61)}`,
    `Q${getPoint(-0.58, 0.83)} ${getPoint(-0.34, 0.82)}`,
    `Q${getPoint(-0.1, 0.83)} ${getPoint(0, 1)}`,
    `Q${getPoint(0.1, 0.83)} ${getPoint(0.34, 0.82)}`,
    `Q${getPoint(0.58, 0.83)} ${getPoint(0.65, 0.61)}`,
    `Q${getPoint(0.89, 0.59)} ${getPoint(0.89, 0.31)}`,
    `Q${getPoint(1, 0.26)} ${getPoint(1, 0)}V${height + SIDE_MARGIN}Z`,
  ].join('');
}

function drawLattice(canvas: SkCanvas, { width, height }: Size): void {
  const { petals, outlines } = createRosetteRow(width, TILE_RADIUS);
  for (const rowIndex of createRange(Math.ceil(height / (2 * TILE_RADIUS)) + 1)) {
    drawTransformed(canvas, { x: -width / 2, y: 2 * TILE_RADIUS * rowIndex }, () => {
      drawPath(canvas, petals, '#1C160C');
      drawPath(canvas, outlines, '#6F5423', { strokeWidth: 0.6 });
    });
  }
}

function drawNiche(canvas: SkCanvas, size: Size): void {
  const center = { x: 0, y: size.height - 108 };
  const shadeColors = ['80', 'EB', 'F5', 'C4', '1A'].map((alpha) => NICHE_COLOR + alpha);
  drawLattice(canvas, size);
  fillCanvas(canvas, createVerticalGradient(APEX_Y, size.height, shadeColors));
  drawGlow(canvas, { x: 0, y: APEX_Y, radius: 300, color: '#B5772A', opacity: 0.3 });
  drawGlow(canvas, { ...center, radius: 250, color: NICHE_COLOR, opacity: 1 });
  drawGlow(canvas, { ...center, radius: 270, color: '#B5772A', opacity: 0.42 });
  drawTransformed(canvas, { ...center, scale: 0.66 }, () =>
    drawMedallion(canvas, { ground: NICHE_COLOR, inlay: '#4A1612' }),
  );
}

export function drawMihrab(canvas: SkCanvas, size: Size): void {
  const { width, height } = size;
  const gold: Fill = {
    from: { x: -width / 2, y: 0 },
    to: { x: width / 2, y: height },
    colors: GOLD_COLORS,
  };
  const wallGold = createVerticalGradient(0, SPRING_Y, ['#B5883480', '#F0CD7E']);
  fillCanvas(canvas, WALL_COLOR);
  drawPath(canvas, createStarPatternPath(width, SPRING_Y, width / 11), wallGold, {
    strokeWidth: 0.8,
  });
  drawTransformed(canvas, { x: width / 2 }, () => {
    const arch = createArchPath(size, 0);
    drawPath(canvas, arch, NICHE_COLOR, { strokeWidth: 22 });
    drawPath(canvas, arch, gold, { strokeWidth: 13 });
    drawPath(canvas, arch, NICHE_COLOR, { strokeWidth: 11.4 });
    drawPath(canvas, arch, NICHE_COLOR);
    drawClipped(canvas, arch, () => drawNiche(canvas, size));
    drawPath(canvas, arch, gold, { strokeWidth: 3.4 });
  });
}
