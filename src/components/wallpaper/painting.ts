import {
  ClipOp,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  type SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import { createRange } from '../../domain/math';
import type { Point } from '../../domain/wallpaper';

interface ColorStops {
  colors: readonly string[];
  /** From 0 to 1, one per color. Absent: evenly spaced. */
  offsets?: number[];
}

type Gradient = ColorStops & ({ from: Point; to: Point } | { center: Point; radius: number });

/** A CSS color, or a linear or radial gradient. */
export type Fill = string | Gradient;

interface PaintOptions {
  /** Absent: the path is filled. */
  strokeWidth?: number;
  opacity?: number;
}

export interface Transform extends Partial<Point> {
  scale?: number;
  /** Absent: equal to `scale`. */
  verticalScale?: number;
  rotationDegrees?: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function createVerticalGradient(
  topY: number,
  bottomY: number,
  colors: readonly string[],
  offsets?: number[],
): Fill {
  return { from: { x: 0, y: topY }, to: { x: 0, y: bottomY }, colors, offsets };
}

function createShader(gradient: Gradient): SkShader {
  const colors = gradient.colors.map((color) => Skia.Color(color));
  const offsets = gradient.offsets ?? null;
  if ('center' in gradient) {
    const { center, radius } = gradient;
    return Skia.Shader.MakeRadialGradient(center, radius, colors, offsets, TileMode.Clamp);
  }
  const { from, to } = gradient;
  return Skia.Shader.MakeLinearGradient(from, to, colors, offsets, TileMode.Clamp);
}

function createPaint(fill: Fill, { strokeWidth, opacity = 1 }: PaintOptions): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof fill === 'string') {
    paint.setColor(Skia.Color(fill));
  } else {
    const shader = createShader(fill);
    paint.setShader(shader);
    shader.dispose();
  }
  paint.setAlphaf(paint.getAlphaf() * opacity);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) {
    throw new SyntaxError(`svgPath must be valid SVG path data, received "${svgPath}"`);
  }
  return path;
}

export function fillCanvas(canvas: SkCanvas, fill: Fill): void {
  const paint = createPaint(fill, {});
  // A dark gradient of this size shows bands at 8 bits per channel.
  paint.setDither(true);
  canvas.drawPaint(paint);
  paint.dispose();
}

export function drawPath(
  canvas: SkCanvas,
  svgPath: string,
  fill: Fill,
  options: PaintOptions = {},
): void {
  const path = parsePath(svgPath);
  const paint = createPaint(fill, options);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

export function drawTransformed(
  canvas: SkCanvas,
  { x = 0, y = 0, scale = 1, verticalScale = scale, rotationDegrees = 0 }: Transform,
  drawContent: () => void,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotationDegrees, 0, 0);
  canvas.scale(scale, verticalScale);
  drawContent();
  canvas.restore();
}

/** Repeats `drawContent` at `count` equal angles around the origin. */
export function drawRotations(canvas: SkCanvas, count: number, drawContent: () => void): void {
  for (const index of createRange(count)) {
    drawTransformed(canvas, { rotationDegrees: (360 * index) / count }, drawContent);
  }
}

export function drawClipped(canvas: SkCanvas, svgPath: string, drawContent: () => void): void {
  const path = parsePath(svgPath);
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  drawContent();
  canvas.restore();
  path.dispose();
}

/** Blurs what is already drawn inside `svgPath`. */
export function blurBackdrop(canvas: SkCanvas, svgPath: string, sigma: number): void {
  const filter = Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp);
  drawClipped(canvas, svgPath, () => {
    canvas.saveLayer(undefined, null, filter);
    canvas.restore();
  });
  filter.dispose();
}
