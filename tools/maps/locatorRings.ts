import polygonClipping from 'polygon-clipping';
import type { Position, Ring } from '../../src/species/schema';
import { getLandMasses } from './landMasses';
import type { Surface } from './rangeCoverage';
import { projectToPixel, type CanvasSize } from './svg';

const PADDING_PX = 20;
const MAX_RADIUS_PX = 90;
const STROKE_WIDTH_PX = 5;

interface Circle {
  x: number;
  y: number;
  radius: number;
}

function getEnclosingCircle(positions: Position[], size: CanvasSize): Circle {
  const pixels = positions.map(position => projectToPixel(position, size));
  const [x, y] = [0, 1].map(axis => {
    const values = pixels.map(pixel => pixel[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return { x, y, radius: Math.max(...pixels.map(pixel => Math.hypot(pixel[0] - x, pixel[1] - y))) + PADDING_PX };
}

/** Returns the vertices of the part of `ring` that lies on `surface`. */
function listVisiblePositions(ring: Ring, surface: Surface): Position[] {
  const { regionLand, allLand } = getLandMasses();
  const polygons =
    surface === 'land' ? polygonClipping.intersection([ring], regionLand) : polygonClipping.difference([ring], allLand);
  return polygons.flat(2);
}

/** Returns white SVG circles: one around a compact range, or one around each compact part of a scattered range. */
export function drawLocatorRings(range: Ring[], surface: Surface, size: CanvasSize): string[] {
  const parts = range.map(ring => listVisiblePositions(ring, surface)).filter(positions => positions.length > 0);
  const overallCircle = getEnclosingCircle(parts.flat(), size);
  const circles =
    overallCircle.radius <= MAX_RADIUS_PX ? [overallCircle] : parts.map(part => getEnclosingCircle(part, size));
  return circles
    .filter(({ radius }) => radius <= MAX_RADIUS_PX)
    .map(
      ({ x, y, radius }) =>
        `<circle cx="${x}" cy="${y}" r="${radius}" stroke="white" stroke-width="${STROKE_WIDTH_PX}"/>`,
    );
}
