import type { Position, Ring } from '../../src/species/schema';
import { projectToPixel, type CanvasSize } from './svg';

const PADDING_PX = 26;
const MAX_RADIUS_PX = 100;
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

/** Returns white SVG circles: one around a compact range, or one around each compact part of a scattered range. */
export function drawLocatorRings(range: Ring[], size: CanvasSize): string[] {
  const overallCircle = getEnclosingCircle(range.flat(), size);
  const circles =
    overallCircle.radius <= MAX_RADIUS_PX ? [overallCircle] : range.map(ring => getEnclosingCircle(ring, size));
  return circles
    .filter(({ radius }) => radius <= MAX_RADIUS_PX)
    .map(
      ({ x, y, radius }) =>
        `<circle cx="${x}" cy="${y}" r="${radius}" stroke="white" stroke-width="${STROKE_WIDTH_PX}"/>`,
    );
}
