import { blendColor, parseColor } from '../math/color';
import { hashIntegers, sampleNoise } from '../math/random';
import { clamp, getLength, lerp, smoothstep } from '../math/scalar';
import type { Layer } from '../patternSchema';
import {
  FLANK_LENGTH,
  getAcrossWeight,
  getPigmentDensity,
  getSpanWeight,
  SCALE_SNAP,
  SPAN_SNAP,
  type Painter,
} from './paint';
import type { SurfaceSample } from './surfaceSample';

/** The layers that draw shapes with an edge. */
type FigureLayer = Extract<Layer, { irregularity: number }>;
type RepeatedLayer = Extract<Layer, { stagger: number }>;
type LineLayer = Exclude<FigureLayer, RepeatedLayer>;
type BlotchShape = Extract<Layer, { type: 'blotches' }>['shape'];

interface NearestFigure {
  /** The distance outside the figure, in body radii. */
  distance: number;
  /** The position that the `along` span is tested at. A repeated figure's center keeps the span from cutting it. */
  along: number;
}

/** The default width of an outline, in body radii. */
const OUTLINE_WIDTH = 0.13;

/** Returns a value that is 1 on the shape's outline, for `u` and `v` in half lengths and half widths. */
function getShapeRadius(shape: BlotchShape, u: number, v: number): number {
  switch (shape) {
    case 'oval':
      return getLength(u, v);
    case 'diamond':
      return Math.abs(u) + Math.abs(v);
    case 'rectangle':
      return Math.sqrt(getLength(u * u, v * v));
    case 'hourglass':
      return Math.max(Math.abs(v), Math.abs(u) + 0.75 * (1 - Math.abs(v)));
    case 'triangle':
      return Math.max(v, 2 * Math.abs(u) - v);
    case 'invertedTriangle':
      return Math.max(-v, 2 * Math.abs(u) + v);
  }
}

function measureLine(layer: LineLayer, sample: SurfaceSample, nearest: NearestFigure): void {
  const across = sample.across + sample.centerOffsetAcross * SPAN_SNAP;
  let offset = layer.at > 0 ? across - layer.at : across * sample.side;
  if (layer.type === 'zigzag') {
    const phase = sample.along * layer.count;
    offset -= layer.amplitude * (4 * Math.abs(phase - Math.round(phase)) - 1);
  }
  nearest.along = sample.along;
  nearest.distance = (Math.abs(offset) - layer.width / 2) * FLANK_LENGTH;
}

function measureRepetition(
  layer: RepeatedLayer,
  bodyLength: number,
  seed: number,
  sample: SurfaceSample,
  nearest: NearestFigure,
): void {
  const along = sample.along + sample.centerOffsetAlong * SCALE_SNAP;
  const across = sample.across + sample.centerOffsetAcross * SCALE_SNAP;
  const period = bodyLength / layer.count;
  const drift = layer.irregularity * 0.3 * sampleNoise(along * layer.count * 0.45, layer.count);
  const slant = layer.type === 'blotches' ? 0 : layer.slant * across;
  const phase = along * layer.count - layer.offset + drift + slant + (sample.side > 0 ? layer.stagger : 0);
  const index = Math.floor(phase);
  const fromCenter = phase - index - 0.5;
  const size = 1 + layer.irregularity * 0.6 * (hashIntegers(index, seed) - 0.5);
  nearest.along = (index + 0.5 + layer.offset) / layer.count;
  if (layer.type === 'blotches') {
    const halfLength = (size * layer.length) / 2;
    const halfWidth = (size * layer.width) / 2;
    const radius = getShapeRadius(layer.shape, fromCenter / halfLength, (across - layer.at) / halfWidth);
    const gradient = layer.shape === 'oval' || layer.shape === 'rectangle' ? 1 : 0.7;
    nearest.distance = (radius - 1) * gradient * Math.min(halfLength * period, halfWidth * FLANK_LENGTH);
  } else {
    const halfWidth = (size * layer.width * lerp(1, layer.taper, clamp(across))) / 2;
    nearest.distance =
      ((Math.abs(fromCenter) - halfWidth) * period) / getLength(1, (layer.slant * period) / FLANK_LENGTH);
  }
}

/** `bodyLength` is the length from the back of the head to the tail tip, in body radii. */
export function createFigurePainter(layer: FigureLayer, bodyLength: number, seed: number): Painter {
  const color = parseColor(layer.color);
  const outlineColor = layer.outline ? parseColor(layer.outline) : undefined;
  const outlineWidth = outlineColor ? layer.outlineWidth * OUTLINE_WIDTH * (layer.type === 'stripe' ? 0.5 : 1) : 0;
  const softness = 0.014 + layer.blur * 0.4;
  const roughness = layer.irregularity * (layer.type === 'stripe' ? 0.04 : 0.24);
  const nearest: NearestFigure = { distance: 0.5, along: 0.5 };
  return sample => {
    const acrossWeight = sample.x < 0.85 ? 0 : getAcrossWeight(layer, sample) * smoothstep(0.85, 1.15, sample.x);
    if (acrossWeight === 0) {
      return;
    }
    if (layer.type === 'stripe' || layer.type === 'zigzag') {
      measureLine(layer, sample, nearest);
    } else {
      measureRepetition(layer, bodyLength, seed, sample, nearest);
    }
    if (nearest.distance > outlineWidth + softness + roughness * 1.4) {
      return;
    }
    const weight = acrossWeight * getSpanWeight(nearest.along, layer.along, 1, layer.fadeAlong);
    const noise = sampleNoise(sample.along * bodyLength * 1.1 + (seed & 255), sample.across * sample.side * 2.8);
    const distance = nearest.distance + roughness * (noise + 0.8 * (hashIntegers(sample.scaleId, 4) - 0.5));
    const coverage = smoothstep(softness, -softness, distance);
    if (outlineColor) {
      const outlineCoverage = smoothstep(softness, -softness, distance - outlineWidth);
      blendColor(sample, outlineColor, weight * outlineCoverage * (1 - coverage));
    }
    blendColor(sample, color, weight * coverage * getPigmentDensity(sample));
  };
}
