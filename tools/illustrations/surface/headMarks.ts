import { blendColor, parseColor } from '../math/color';
import { sampleNoise } from '../math/random';
import { getLength, smoothstep } from '../math/scalar';
import { CHIN_MIDLINE, type HeadMark } from '../patternSchema';
import { getPigmentDensity, getSpanWeight, type Painter } from './paint';
import { isInsidePolygon, measureOutline, type OutlineDistance } from './polygon';

type ShapeMark = Exclude<HeadMark, { type: 'sutures' }>;

/** The approximate surface length of one unit of the chart's `y`, in head lengths. */
const Y_METRIC = 0.45;
const OUTLINE_WIDTH = 0.022;
const SCALE_SNAP = 0.35;

/** Returns a function that gives the distance outside the mark, in head lengths. */
function createDistanceFunction(mark: ShapeMark): (x: number, y: number) => number {
  if (mark.type === 'spot') {
    return (x, y) => getLength(x - mark.at[0], (y - mark.at[1]) * Y_METRIC) - mark.size / 2;
  }
  if (mark.type === 'line' || mark.type === 'polygon') {
    const isLine = mark.type === 'line';
    const halfWidth = isLine ? mark.width / 2 : 0;
    // A line is a closed outline that retraces itself. A polygon's points on the midline move past it to hide the seam.
    const outline = isLine
      ? [...mark.points, ...mark.points.toReversed()]
      : mark.points.map(([x, y]) => [x, y || -0.06]);
    const points = Float64Array.from(outline.flat());
    const nearest: OutlineDistance = { distance: 0.5, offsetX: 0.5, offsetY: 0.5 };
    return (x, y) => {
      nearest.distance = 99;
      measureOutline(points, x, y, 1, Y_METRIC, nearest);
      return !isLine && isInsidePolygon(points, x, y) ? -nearest.distance : nearest.distance - halfWidth;
    };
  }
  const [left, right] = [mark.x[0] || -9, mark.x[1]];
  const [top, bottom] = [mark.y[0] || -9, mark.y[1] < CHIN_MIDLINE ? mark.y[1] : 9];
  return (x, y) => {
    const slantedX = x - mark.slant * y;
    return Math.max(left - slantedX, slantedX - right, (top - y) * Y_METRIC, (y - bottom) * Y_METRIC);
  };
}

function getMaximumX(mark: ShapeMark): number {
  if ('points' in mark) {
    return Math.max(...mark.points.map(([x]) => x)) + ('width' in mark ? mark.width : 0);
  }
  return mark.type === 'spot' ? mark.at[0] + mark.size : mark.x[1] + Math.abs(mark.slant) * CHIN_MIDLINE;
}

export function createHeadMarkPainter(mark: HeadMark): Painter {
  const color = parseColor(mark.color);
  if (mark.type === 'sutures') {
    return sample => {
      if (sample.kind === 'shield') {
        const weight =
          getSpanWeight(sample.x, mark.x, Infinity, 0.04) * getSpanWeight(sample.y, mark.y, CHIN_MIDLINE, 0.08);
        blendColor(sample, color, mark.opacity * weight * smoothstep(0.92 - mark.size, 1.08 - mark.size, sample.edge));
      }
    };
  }
  const outlineColor = mark.outline ? parseColor(mark.outline) : undefined;
  const getDistance = createDistanceFunction(mark);
  const softness = 0.009 + mark.blur * 0.16;
  const maximumX = getMaximumX(mark) + softness + mark.outlineWidth * OUTLINE_WIDTH + 0.1;
  return sample => {
    if (sample.x > maximumX) {
      return;
    }
    const x = sample.x + sample.centerOffsetX * SCALE_SNAP;
    const y = Math.abs(sample.y + sample.centerOffsetY * SCALE_SNAP);
    const distance = getDistance(x, y) + 0.005 * sampleNoise(x * 14, y * 7 * sample.side);
    const coverage = smoothstep(softness, -softness, distance);
    if (outlineColor) {
      const outlineCoverage = smoothstep(softness, -softness, distance - mark.outlineWidth * OUTLINE_WIDTH);
      blendColor(sample, outlineColor, mark.opacity * outlineCoverage * (1 - coverage));
    }
    const flecks =
      mark.density < 1
        ? smoothstep(0.65, 0.95, sampleNoise(sample.x * 34, sample.y * 15 * sample.side) + mark.density * 1.5)
        : 1;
    blendColor(sample, color, mark.opacity * coverage * flecks * getPigmentDensity(sample));
  };
}
