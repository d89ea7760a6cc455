/** In the phone's axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** Returns the unit vector, or null for the zero vector. */
export function normalizeVector(vector: Vector): Vector | null {
  const magnitude = getMagnitude(vector);
  if (magnitude === 0) {
    return null;
  }
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}

/** A `fraction` of 0 gives `start` and 1 gives `end`. */
export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}
