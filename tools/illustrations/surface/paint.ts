import { hashIntegers } from '../math/random';
import { smoothstep } from '../math/scalar';
import { BELLY_MIDLINE, type Layer } from '../patternSchema';
import type { SurfaceSample } from './surfaceSample';

export type Painter = (sample: SurfaceSample) => void;

/** The surface length of one unit of `across`, in body radii. */
export const FLANK_LENGTH = 2.4;
/** How closely the edges of figures follow whole scales, from 0 to 1. */
export const SCALE_SNAP = 0.48;
/** The same for the edges of stripes and of `across` spans, which look serrated if they follow the scales. */
export const SPAN_SNAP = 0.2;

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

export function getAcrossWeight(layer: Layer, sample: SurfaceSample): number {
  const across = sample.across + sample.centerOffsetAcross * SPAN_SNAP;
  return layer.opacity * getSpanWeight(across, layer.across, BELLY_MIDLINE, layer.fadeAcross);
}
