import type { Frame, Point } from '../../domain/wallpaper';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the point at `distance` from the origin, `angleRadians` clockwise from straight up. */
export function getPolarPoint(distance: number, angleRadians: number): Point {
  return { x: distance * Math.sin(angleRadians), y: -distance * Math.cos(angleRadians) };
}

export function createLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(vertices: Point[]): string {
  return `${createLinePath(vertices)}Z`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createRectanglePath({ x, y, width, height }: Frame, cornerRadius = 0): string {
  const createCorner = (xSign: number, ySign: number): string =>
    `a${cornerRadius} ${cornerRadius} 0 0 1 ${xSign * cornerRadius} ${ySign * cornerRadius}`;
  return [
    `M${x + cornerRadius} ${y}`,
    `H${x + width - cornerRadius}${createCorner(1, 1)}`,
    `V${y + height - cornerRadius}${createCorner(-1, 1)}`,
    `H${x + cornerRadius}${createCorner(-1, -1)}`,
    `V${y + cornerRadius}${createCorner(1, -1)}Z`,
  ].join('');
}
