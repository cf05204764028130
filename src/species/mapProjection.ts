import type { Position } from './schema';

/** Fractions of the map's width and height, measured from its top left corner. */
export interface MapPoint {
  x: number;
  y: number;
}

const WEST_LONGITUDE = 10.5;
const NORTH_LATITUDE = -15;
const LONGITUDE_SPAN = 27.5;
const LATITUDE_SPAN = 21;

/**
 * Width divided by height. The projection is equirectangular, and this ratio makes its scale true near 24° S, the
 * middle of the region.
 */
export const MAP_ASPECT_RATIO = 1.2;

export function projectToMap([longitude, latitude]: Position): MapPoint {
  return { x: (longitude - WEST_LONGITUDE) / LONGITUDE_SPAN, y: (NORTH_LATITUDE - latitude) / LATITUDE_SPAN };
}

export function unprojectFromMap({ x, y }: MapPoint): Position {
  return [WEST_LONGITUDE + x * LONGITUDE_SPAN, NORTH_LATITUDE - y * LATITUDE_SPAN];
}

export function isOnMap(position: Position): boolean {
  const { x, y } = projectToMap(position);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}
