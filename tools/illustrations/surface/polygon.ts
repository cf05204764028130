import { clamp } from '../math/scalar';

/** The vector from a point to the nearest point of an outline. */
export interface OutlineDistance {
  distance: number;
  offsetX: number;
  offsetY: number;
}

/** `points` holds x, y pairs. */
export function isInsidePolygon(points: Float64Array, x: number, y: number): boolean {
  let isInside = false;
  for (let end = 0, start = points.length - 2; end < points.length; start = end, end += 2) {
    const startY = points[start + 1];
    const endY = points[end + 1];
    if (
      startY > y !== endY > y &&
      x < points[start] + ((points[end] - points[start]) * (y - startY)) / (endY - startY)
    ) {
      isInside = !isInside;
    }
  }
  return isInside;
}

/** Updates `nearest` if the closed outline `points` is nearer to (x, y), with each axis scaled by its metric. */
export function measureOutline(
  points: Float64Array,
  x: number,
  y: number,
  metricX: number,
  metricY: number,
  nearest: OutlineDistance,
): void {
  for (let end = 0, start = points.length - 2; end < points.length; start = end, end += 2) {
    const startX = (points[start] - x) * metricX;
    const startY = (points[start + 1] - y) * metricY;
    const edgeX = (points[end] - points[start]) * metricX;
    const edgeY = (points[end + 1] - points[start + 1]) * metricY;
    const fraction = clamp(-(startX * edgeX + startY * edgeY) / (edgeX * edgeX + edgeY * edgeY + 1e-12));
    const offsetX = startX + edgeX * fraction;
    const offsetY = startY + edgeY * fraction;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance < nearest.distance * nearest.distance) {
      nearest.distance = Math.sqrt(squaredDistance);
      nearest.offsetX = offsetX;
      nearest.offsetY = offsetY;
    }
  }
}
