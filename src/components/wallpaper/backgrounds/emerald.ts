import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '../../../domain/math';
import type { Size } from '../../../domain/wallpaper';
import { BRAND_COLORS } from '../../../ui';
import { createVerticalGradient, drawPath, drawTransformed, fillCanvas } from '../painting';
import { drawGlow } from './lighting';
import { drawMedallion } from './medallion';
import { createRosetteRow } from './rosette';

const TILE_RADIUS = 48.75;
const SHADOW_COLOR = '#031F19';

/** Covers the upper half of the scene, fading toward the middle. */
function drawLattice(canvas: SkCanvas, { width, height }: Size): void {
  const fadeEndY = 0.44 * height;
  const { petals, outlines } = createRosetteRow(width, TILE_RADIUS);
  for (const rowIndex of createRange(Math.ceil(fadeEndY / (2 * TILE_RADIUS)) + 1)) {
    const y = 2 * TILE_RADIUS * rowIndex;
    drawTransformed(canvas, { y }, () => {
      const glaze = createVerticalGradient(-y, fadeEndY - y, [
        '#17A07C73',
        '#17A07C1F',
        '#17A07C00',
      ]);
      const gold = createVerticalGradient(-y, fadeEndY - y, [
        '#F2D28ACC',
        '#E5BE6B3D',
        '#E5BE6B00',
      ]);
      drawPath(canvas, petals, glaze);
      drawPath(canvas, outlines, gold, { strokeWidth: 0.9 });
    });
  }
}

export function drawEmerald(canvas: SkCanvas, size: Size): void {
  const { width, height } = size;
  const { deepGreen, green } = BRAND_COLORS;
  const center = { x: width / 2, y: height - 30 };
  fillCanvas(canvas, createVerticalGradient(0, height, [deepGreen, '#052C24', deepGreen, green]));
  drawLattice(canvas, size);
  drawGlow(canvas, { ...center, radius: 380, color: '#2FC79B', opacity: 0.45 });
  drawTransformed(canvas, { ...center, scale: 1.26 }, () =>
    drawMedallion(canvas, { ground: SHADOW_COLOR, inlay: '#0A5A46' }),
  );
}
