import { blendColor, parseColor } from '../math/color';
import { hashIntegers, sampleNoise } from '../math/random';
import { getLength, smoothstep } from '../math/scalar';
import type { Layer } from '../patternSchema';
import { FLANK_LENGTH, getAcrossWeight, getSpanWeight, SCALE_SNAP, type Painter } from './paint';
import type { SurfaceSample } from './surfaceSample';

/** The layers that fill their whole span. */
type TextureLayer = Extract<Layer, { head: boolean }>;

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

export function createTexturePainter(layer: TextureLayer, bodyLength: number, seed: number): Painter {
  const color = parseColor(layer.color);
  return sample => {
    const along = sample.along + sample.centerOffsetAlong * SCALE_SNAP;
    const weight =
      getAcrossWeight(layer, sample) *
      getSpanWeight(along, layer.along, 1, layer.fadeAlong) *
      (layer.head ? 1 : smoothstep(0.85, 1.3, sample.x));
    if (weight > 0) {
      blendColor(sample, color, weight * getTextureCoverage(layer, bodyLength, seed, sample));
    }
  };
}
