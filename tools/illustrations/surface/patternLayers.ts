import { blendColor, parseColor } from '../math/color';
import { hashIntegers, sampleNoise } from '../math/random';
import { clamp, getLength, lerp, smoothstep } from '../math/scalar';
import { BELLY_MIDLINE, type Layer } from '../patternSchema';
import type { SurfaceSample } from './surfaceSample';

export type Painter = (sample: SurfaceSample) => void;
type FigureLayer = Extract<Layer, { irregularity: number }>;
type TextureLayer = Exclude<Layer, FigureLayer>;
type BlotchShape = Extract<Layer, { type: 'blotches' }>['shape'];

/** The surface length of one unit of `across`, in body radii. */
const FLANK_LENGTH = 2.4;
/** The default width of an outline, in body radii. */
const OUTLINE_WIDTH = 0.13;
/** How closely the edges of figures follow whole scales, from 0 to 1. */
const SCALE_SNAP = 0.48;
/** The same for the edges of stripes and of `across` spans, which look serrated if they follow the scales. */
const SPAN_SNAP = 0.2;

/** Returns 1 inside the span and 0 outside. An end of the span that is an end of the snake does not fade. */
export function getSpanWeight(value: number, span: [number, number], maximum: number, fade: number): number {
  const halfFade = fade / 2 + 1e-4;
  return (
    (span[0] > 0 ? smoothstep(span[0] - halfFade, span[0] + halfFade, value) : 1) *
    (span[1] < maximum ? smoothstep(span[1] + halfFade, span[1] - halfFade, value) : 1)
  );
}

/** Varies the strength of a mark from scale to scale and within each scale. */
export function getPigmentDensity(sample: SurfaceSample): number {
  const random = hashIntegers(sample.scaleId, 6);
  return 1 - 0.2 * random * random * (1.15 - sample.edge);
}

function getLayerWeight(layer: Layer, sample: SurfaceSample): number {
  const along = sample.along + sample.centerOffsetAlong * SCALE_SNAP;
  const across = sample.across + sample.centerOffsetAcross * SPAN_SNAP;
  return (
    layer.opacity *
    getSpanWeight(along, layer.along, 1, layer.fadeAlong) *
    getSpanWeight(across, layer.across, BELLY_MIDLINE, layer.fadeAcross)
  );
}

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

/** Returns the distance outside the nearest figure, in body radii. */
function getFigureDistance(layer: FigureLayer, bodyLength: number, seed: number, sample: SurfaceSample): number {
  const snap = layer.type === 'stripe' ? SPAN_SNAP : SCALE_SNAP;
  const along = sample.along + sample.centerOffsetAlong * snap;
  const across = sample.across + sample.centerOffsetAcross * snap;
  if (layer.type === 'stripe') {
    return (Math.abs(across - layer.at) - layer.width / 2) * FLANK_LENGTH;
  }
  if (layer.type === 'zigzag') {
    const wave = 4 * Math.abs(along * layer.count - Math.round(along * layer.count)) - 1;
    const offset = layer.at > 0 ? across - layer.at : across * sample.side;
    return (Math.abs(offset - wave * layer.amplitude) - layer.width / 2) * FLANK_LENGTH;
  }
  const period = bodyLength / layer.count;
  const drift = layer.irregularity * 0.3 * sampleNoise(along * layer.count * 0.45, layer.count);
  const slant = layer.type === 'blotches' ? 0 : layer.slant * across;
  const phase = along * layer.count - layer.offset + drift + slant + (sample.side > 0 ? layer.stagger : 0);
  const index = Math.floor(phase);
  const fromCenter = phase - index - 0.5;
  const size = 1 + layer.irregularity * 0.6 * (hashIntegers(index, seed) - 0.5);
  if (layer.type !== 'blotches') {
    const halfWidth = (size * layer.width * lerp(1, layer.taper, clamp(across))) / 2;
    return ((Math.abs(fromCenter) - halfWidth) * period) / getLength(1, (layer.slant * period) / FLANK_LENGTH);
  }
  const halfLength = (size * layer.length) / 2;
  const halfWidth = (size * layer.width) / 2;
  const radius = getShapeRadius(layer.shape, fromCenter / halfLength, (across - layer.at) / halfWidth);
  const gradient = layer.shape === 'oval' || layer.shape === 'rectangle' ? 1 : 0.7;
  return (radius - 1) * gradient * Math.min(halfLength * period, halfWidth * FLANK_LENGTH);
}

function createFigurePainter(layer: FigureLayer, bodyLength: number, seed: number): Painter {
  const color = parseColor(layer.color);
  const outlineColor = layer.outline ? parseColor(layer.outline) : undefined;
  const outlineWidth = outlineColor ? layer.outlineWidth * OUTLINE_WIDTH * (layer.type === 'stripe' ? 0.5 : 1) : 0;
  const softness = 0.014 + layer.blur * 0.4;
  const roughness = layer.irregularity * (layer.type === 'stripe' ? 0.04 : 0.24);
  return sample => {
    const weight = sample.x < 0.85 ? 0 : getLayerWeight(layer, sample) * smoothstep(0.85, 1.15, sample.x);
    if (weight === 0) {
      return;
    }
    let distance = getFigureDistance(layer, bodyLength, seed, sample);
    if (distance > outlineWidth + softness + roughness * 1.4) {
      return;
    }
    const noise = sampleNoise(sample.along * bodyLength * 1.1 + (seed & 255), sample.across * sample.side * 2.8);
    distance += roughness * (noise + 0.8 * (hashIntegers(sample.scaleId, 4) - 0.5));
    const coverage = smoothstep(softness, -softness, distance);
    if (outlineColor) {
      const outlineCoverage = smoothstep(softness, -softness, distance - outlineWidth);
      blendColor(sample, outlineColor, weight * outlineCoverage * (1 - coverage));
    }
    blendColor(sample, color, weight * coverage * getPigmentDensity(sample));
  };
}

function getScaleMarkCoverage(layer: Extract<Layer, { type: 'scaleMarks' }>, sample: SurfaceSample): number {
  const { size, part } = layer;
  if (part === 'edge') {
    return smoothstep(0.92 - size * 0.6, 1.02 - size * 0.6, sample.edge);
  }
  if (sample.kind === 'shield') {
    return 0;
  }
  switch (part) {
    case 'tip':
      return smoothstep(0.85 - size * 2, 1.15 - size * 2, sample.scaleU);
    case 'base':
      return smoothstep(0.65 - size * 2, 0.95 - size * 2, -sample.scaleU);
    case 'center':
      return smoothstep(size + 0.2, size - 0.05, getLength(sample.scaleU, sample.scaleV));
    case 'keel':
      return smoothstep(size * 0.6 + 0.08, size * 0.6 - 0.04, Math.abs(sample.scaleV));
  }
}

function getTextureCoverage(layer: TextureLayer, bodyLength: number, seed: number, sample: SurfaceSample): number {
  const axial = sample.along * bodyLength + (seed & 255);
  const lateral = sample.across * sample.side * FLANK_LENGTH;
  switch (layer.type) {
    case 'wash':
      return 1;
    case 'speckles': {
      if (sample.kind === 'shield' || sample.kind === 'ventral') {
        return 0.85 * smoothstep(0.75, 1, sampleNoise(axial * 4, lateral * 4) + layer.density * 1.7);
      }
      const random = hashIntegers(sample.scaleId, seed);
      return random < layer.density ? 1 - (0.4 * random) / layer.density : 0;
    }
    case 'stipple':
      return smoothstep(0.65, 0.95, sampleNoise(axial * 11, lateral * 11) + layer.density * 1.4);
    case 'mottle': {
      const u = (axial + sample.centerOffsetAlong * bodyLength * SCALE_SNAP) / (layer.size * 2);
      const v = (lateral + sample.centerOffsetAcross * sample.side * FLANK_LENGTH * SCALE_SNAP) / (layer.size * 2);
      return smoothstep(
        0.55,
        0.85,
        0.8 * sampleNoise(u, v) + 0.35 * sampleNoise(u * 2.7, v * 2.7) + layer.density * 1.4,
      );
    }
    case 'scaleMarks':
      return hashIntegers(sample.scaleId, seed) < layer.density ? getScaleMarkCoverage(layer, sample) : 0;
  }
}

/** `bodyLength` is the length from the back of the head to the tail tip, in body radii. */
export function createLayerPainter(layer: Layer, bodyLength: number, seed: number): Painter {
  if ('irregularity' in layer) {
    return createFigurePainter(layer, bodyLength, seed);
  }
  const color = parseColor(layer.color);
  return sample => {
    const weight = getLayerWeight(layer, sample) * (layer.head ? 1 : smoothstep(0.85, 1.3, sample.x));
    if (weight > 0) {
      blendColor(sample, color, weight * getTextureCoverage(layer, bodyLength, seed, sample));
    }
  };
}
