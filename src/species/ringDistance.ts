import type { Position, Ring } from './schema';

export const KM_PER_DEGREE = 111.2;

/**
 * Returns the distance from `position` to the polygon that `ring` encloses: 0 inside it, and `Infinity` beyond
 * `maxDistanceKm`. Distances are measured on the tangent plane at `position`, which errs by under 1% within 100 km.
 *
 * Identify calls this for every range on each tap, and Hermes has no JIT. So the loop uses indexes instead of
 * destructuring, and skips each edge that lies wholly north or south of the search radius.
 */
function getRingDistanceKm(ring: Ring, position: Position, maxDistanceKm: number): number {
  const longitude = position[0];
  const latitude = position[1];
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  const radiusDegrees = maxDistanceKm / KM_PER_DEGREE;
  let isInside = false;
  let minDistanceDegrees = Infinity;

  for (let index = 0, startIndex = ring.length - 1; index < ring.length; startIndex = index++) {
    const startY = ring[startIndex][1] - latitude;
    const endY = ring[index][1] - latitude;
    if ((startY > radiusDegrees && endY > radiusDegrees) || (startY < -radiusDegrees && endY < -radiusDegrees)) {
      continue;
    }
    const startX = (ring[startIndex][0] - longitude) * longitudeScale;
    const deltaX = (ring[index][0] - longitude) * longitudeScale - startX;
    const deltaY = endY - startY;
    if (startY > 0 !== endY > 0 && startX - (startY * deltaX) / deltaY > 0) {
      isInside = !isInside;
    }
    minDistanceDegrees = Math.min(minDistanceDegrees, getSegmentDistance(startX, startY, deltaX, deltaY));
  }

  if (isInside) {
    return 0;
  }
  return minDistanceDegrees <= radiusDegrees ? minDistanceDegrees * KM_PER_DEGREE : Infinity;
}

/** Returns the distance from the origin to the segment that runs from `start` to `start + delta`. */
function getSegmentDistance(startX: number, startY: number, deltaX: number, deltaY: number): number {
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Returns the distance to the nearest of `rings`: 0 inside one, and `Infinity` beyond `maxDistanceKm`. */
export function getDistanceToRingsKm(rings: Ring[], position: Position, maxDistanceKm: number): number {
  return rings.reduce(
    (distanceKm, ring) => Math.min(distanceKm, getRingDistanceKm(ring, position, maxDistanceKm)),
    Infinity,
  );
}

export function isNearRings(rings: Ring[], position: Position, marginKm: number): boolean {
  return rings.some(ring => getRingDistanceKm(ring, position, marginKm) !== Infinity);
}
