import { createRange, getModulo } from '../../domain/math';

interface Star {
  x: number;
  y: number;
  radius: number;
  opacity: number;
}

/** Returns a repeatable, evenly distributed value in `[0, 1)`. */
function hashToFraction(seed: number): number {
  return getModulo(Math.sin(seed * 12.9898) * 43_758.5453, 1);
}

/** Returns the same stars at every call, dimmer toward the bottom of the area. */
export function createStarField(width: number, height: number, starCount: number): Star[] {
  return createRange(starCount).map((index) => {
    const depthFraction = hashToFraction(index + 0.25);
    const brightness = hashToFraction(index + 0.5);
    return {
      x: hashToFraction(index + 0.75) * width,
      y: depthFraction * height,
      radius: 0.45 + 0.75 * brightness ** 2,
      opacity: (0.35 + 0.55 * brightness) * (1 - depthFraction ** 2),
    };
  });
}
