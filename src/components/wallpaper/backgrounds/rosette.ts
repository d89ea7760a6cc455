import { createRange } from '../../../domain/math';
import type { Point } from '../../../domain/wallpaper';
import { createStarPath } from '../../../ui';
import { createPolygonPath, getPolarPoint } from '../shape-paths';

/** The SVG paths of the classic eightfold pattern, one per shape. */
type RosettePaths = Record<'star' | 'petals' | 'octagon', string>;

const PETAL_COUNT = 8;
const HALF_ANGLE = Math.PI / PETAL_COUNT;
// Gives each petal parallel sides and four outer edges of one length.
const PETAL_HALF_WIDTH =
  1 / (Math.tan(HALF_ANGLE) + 1 / Math.tan(HALF_ANGLE) + 1 / Math.cos(HALF_ANGLE));
const PETAL_BASE_RADIUS = PETAL_HALF_WIDTH / Math.sin(2 * HALF_ANGLE);
const STAR_RADIUS = PETAL_HALF_WIDTH / Math.sin(HALF_ANGLE);
const SHOULDER_HEIGHT = 1 - PETAL_HALF_WIDTH * Math.tan(HALF_ANGLE);
const SHOULDER_RADIUS = Math.hypot(SHOULDER_HEIGHT, PETAL_HALF_WIDTH);
const SHOULDER_ANGLE = Math.atan2(PETAL_HALF_WIDTH, SHOULDER_HEIGHT);

function createPetal(angle: number): Point[] {
  return [
    getPolarPoint(PETAL_BASE_RADIUS, angle),
    getPolarPoint(STAR_RADIUS, angle - HALF_ANGLE),
    getPolarPoint(SHOULDER_RADIUS, angle - SHOULDER_ANGLE),
    getPolarPoint(1, angle),
    getPolarPoint(SHOULDER_RADIUS, angle + SHOULDER_ANGLE),
    getPolarPoint(STAR_RADIUS, angle + HALF_ANGLE),
  ];
}

/**
 * Returns one tile: a rosette that fills the square from (-1, -1) to (1, 1), and an octagon on its
 * corner. `projectPoint` maps each vertex to the scene.
 */
export function createRosetteTile(projectPoint: (point: Point) => Point): RosettePaths {
  const angles = createRange(PETAL_COUNT).map((index) => 2 * HALF_ANGLE * index);
  const createPath = (vertices: Point[]): string => createPolygonPath(vertices.map(projectPoint));
  const star = angles.flatMap((angle) => [
    getPolarPoint(PETAL_BASE_RADIUS, angle),
    getPolarPoint(STAR_RADIUS, angle + HALF_ANGLE),
  ]);
  const octagon = angles
    .map((angle) => getPolarPoint(Math.SQRT2 - 1, angle))
    .map(({ x, y }) => ({ x: x + 1, y: y + 1 }));
  return {
    star: createPath(star),
    petals: angles.map(createPetal).map(createPath).join(''),
    octagon: createPath(octagon),
  };
}

/** Returns a row of tiles along y = 0 that covers `width`, with one rosette in its middle. */
export function createRosetteRow(
  width: number,
  tileRadius: number,
): Record<'petals' | 'outlines', string> {
  const sideTileCount = Math.ceil(width / (4 * tileRadius)) + 1;
  const tiles = createRange(2 * sideTileCount + 1).map((columnIndex) => {
    const centerX = width / 2 + 2 * tileRadius * (columnIndex - sideTileCount);
    const { petals, octagon } = createRosetteTile(({ x, y }) => ({
      x: centerX + tileRadius * x,
      y: tileRadius * y,
    }));
    const innerStar = createStarPath(centerX, 0, PETAL_BASE_RADIUS * tileRadius);
    return { petals, outlines: petals + octagon + innerStar };
  });
  return {
    petals: tiles.map(({ petals }) => petals).join(''),
    outlines: tiles.map(({ outlines }) => outlines).join(''),
  };
}
