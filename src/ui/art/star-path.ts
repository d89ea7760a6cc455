import { createRange } from '../../domain/math';

const VERTEX_COUNT = 16;
// The inner vertices of two squares at 45° to each other.
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-pointed star with one point straight up. */
export function createStarPath(centerX: number, centerY: number, radius: number): string {
  const vertices = createRange(VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** Returns an SVG path, to be stroked, of nested stars whose points touch and that cover the area. */
export function createStarPatternPath(width: number, height: number, tileSize: number): string {
  const tiles = createRange(Math.ceil(height / tileSize)).flatMap((rowIndex) =>
    createRange(Math.ceil(width / tileSize)).map((columnIndex) => {
      const centerX = (columnIndex + 0.5) * tileSize;
      const centerY = (rowIndex + 0.5) * tileSize;
      return (
        createStarPath(centerX, centerY, tileSize / 2) +
        createStarPath(centerX, centerY, tileSize / 4)
      );
    }),
  );
  return tiles.join('');
}
