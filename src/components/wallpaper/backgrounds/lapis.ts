import type { SkCanvas } from '@shopify/react-native-skia';

import { createRange } from '../../../domain/math';
import type { Point, Size } from '../../../domain/wallpaper';
import { BRAND_COLORS } from '../../../ui';
import {
  drawPath,
  drawRotations,
  drawTransformed,
  type Fill,
  fillCanvas,
  ORIGIN,
} from '../painting';
import { getPolarPoint } from '../shape-paths';
import { drawGlow } from './lighting';
import { drawMedallion } from './medallion';
import { createRosetteTile } from './rosette';

const TILES_PER_RING = 20;
const RING_COUNT = 9;
const FIRST_RING_RADIUS = 72;
const INLAY_SCALE = 0.52;
const GILDED_RING_COUNT = 4;

/** Each glaze, from the center of the dome outward. They are darkest behind the dates. */
const GLAZES = {
  ground: ['#0B2274', '#091C62', '#061246', '#040C33', '#050F3C'],
  turquoise: ['#3AD3D6', '#1BAFC4', '#0B4A7E', '#071F4E', '#0A3A6A'],
  cobalt: ['#3D7BF0', '#2460DA', '#123290', '#081856', '#0E2880'],
  gold: ['#FFE3A0', '#F2C262', '#F2C262D9', '#F2C2621F', '#F2C26280'],
};
const GLAZE_OFFSETS = [0.08, 0.2, 0.38, 0.62, 1];

/** The exponential map keeps every angle, so the tiles grow outward as on the inside of a dome. */
function projectToDome({ x, y }: Point, ringIndex: number): Point {
  const radiansPerUnit = Math.PI / TILES_PER_RING;
  const distance = FIRST_RING_RADIUS * Math.exp((2 * ringIndex + y) * radiansPerUnit);
  return getPolarPoint(distance, x * radiansPerUnit);
}

function drawRing(canvas: SkCanvas, ringIndex: number, domeRadius: number): void {
  const createGlaze = (name: keyof typeof GLAZES): Fill => ({
    center: ORIGIN,
    radius: domeRadius,
    colors: GLAZES[name],
    offsets: GLAZE_OFFSETS,
  });
  const { petals, octagon } = createRosetteTile((point) => projectToDome(point, ringIndex));
  const inlay = createRosetteTile(({ x, y }) =>
    projectToDome({ x: INLAY_SCALE * x, y: INLAY_SCALE * y }, ringIndex),
  ).star;
  const isEvenRing = ringIndex % 2 === 0;
  drawRotations(canvas, TILES_PER_RING, () => {
    drawPath(canvas, petals, createGlaze(isEvenRing ? 'turquoise' : 'cobalt'));
    drawPath(canvas, octagon, createGlaze(isEvenRing ? 'cobalt' : 'turquoise'));
    drawPath(
      canvas,
      inlay,
      ringIndex < GILDED_RING_COUNT ? BRAND_COLORS.gold : createGlaze('cobalt'),
    );
    drawPath(canvas, petals + octagon + inlay, createGlaze('gold'), { strokeWidth: 0.55 });
  });
}

export function drawLapis(canvas: SkCanvas, { width, height }: Size): void {
  const center = { x: width / 2, y: 0.9 * height };
  fillCanvas(canvas, { center, radius: center.y, colors: GLAZES.ground, offsets: GLAZE_OFFSETS });
  drawTransformed(canvas, center, () =>
    createRange(RING_COUNT).forEach((ringIndex) => drawRing(canvas, ringIndex, center.y)),
  );
  drawGlow(canvas, {
    x: center.x,
    y: 0.37 * height,
    radius: 1.6 * width,
    verticalRadius: 0.3 * height,
    color: '#040C33',
    opacity: 0.8,
  });
  drawTransformed(canvas, { ...center, scale: 0.46 }, () =>
    drawMedallion(canvas, { ground: '#091C62', inlay: '#1592B5' }),
  );
}
