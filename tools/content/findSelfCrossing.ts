import type { Position, Ring } from '../../src/species/schema';
import { listEdges } from '../maps/geometry';

type Edge = [start: Position, end: Position];

/** Returns a positive number if `position` is left of `edge`, a negative one if right, and 0 if collinear. */
function getOrientation([[startX, startY], [endX, endY]]: Edge, [x, y]: Position): number {
  // Rounding discards the floating-point error that would put a collinear position on either side.
  return Math.round(((endX - startX) * (y - startY) - (endY - startY) * (x - startX)) * 1e9);
}

function isStraddling(edge: Edge, other: Edge): boolean {
  return getOrientation(other, edge[0]) * getOrientation(other, edge[1]) < 0;
}

/** Returns the start indexes of the first two edges of `ring` that cross, or `null`. Edges may touch. */
export function findSelfCrossing(ring: Ring): [number, number] | null {
  const edges = listEdges(ring);
  for (const [index, edge] of edges.entries()) {
    const otherIndex = edges.findIndex(other => isStraddling(edge, other) && isStraddling(other, edge));
    if (otherIndex !== -1) {
      return [index, otherIndex];
    }
  }
  return null;
}
