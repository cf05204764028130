import type { Geometry } from 'geojson';
import type { MultiPolygon } from 'polygon-clipping';
import { KM_PER_DEGREE } from '../../src/species/ringDistance';
import type { Position, Ring } from '../../src/species/schema';

export function getPolygons(geometry: Geometry): MultiPolygon {
  if (geometry.type === 'Polygon') {
    return [geometry.coordinates] as MultiPolygon;
  }
  return geometry.type === 'MultiPolygon' ? (geometry.coordinates as MultiPolygon) : [];
}

export function getLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates] as Position[][];
  }
  return geometry.type === 'MultiLineString' ? (geometry.coordinates as Position[][]) : [];
}

/** Returns each edge of `ring`, including the implicit closing edge. */
export function listEdges(ring: Ring): [start: Position, end: Position][] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length]]);
}

export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

/** Measures on the tangent plane at `start`. */
export function getDistanceKm(start: Position, end: Position): number {
  return Math.hypot((end[0] - start[0]) * getLongitudeScale(start[1]), end[1] - start[1]) * KM_PER_DEGREE;
}

/** Inserts evenly spaced positions so that no edge exceeds `maxEdgeKm`, and drops zero-length edges. */
export function densifyRing(ring: Ring, maxEdgeKm: number): Ring {
  return listEdges(ring).flatMap(([start, end]) => {
    const stepCount = Math.ceil(getDistanceKm(start, end) / maxEdgeKm);
    return Array.from({ length: stepCount }, (_, step): Position => {
      const fraction = step / stepCount;
      return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
    });
  });
}
