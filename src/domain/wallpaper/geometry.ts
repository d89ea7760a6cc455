export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Frame = Point & Size;

/** The fractions of the height that hold only the background. */
export const SAFE_ZONES = { top: 0.3, bottom: 0.15 };

// An 18:9 phone. A taller screen gains height, and a shorter one or a tablet gains width.
const MIN_SCENE_SIZE: Size = { width: 390, height: 780 };

/** Returns the number of pixels per scene unit. The layout and the backgrounds use scene units. */
function getSceneScale({ width, height }: Size): number {
  return Math.min(width / MIN_SCENE_SIZE.width, height / MIN_SCENE_SIZE.height);
}

export function getSceneSize(pixelSize: Size): Size {
  const scale = getSceneScale(pixelSize);
  return { width: pixelSize.width / scale, height: pixelSize.height / scale };
}
