import type { z } from 'zod';
import type { HeadShape, Pattern, ScaleType } from '../../src/species/schema';
import { createSpecimen, type Appearance, type Specimen } from './anatomy/specimen';
import { getTraitAsset } from './listImages';
import { layerSchema } from './patternSchema';
import type { SceneName } from './scenes';

interface Trait extends Partial<Omit<Appearance, 'layers'>> {
  layers?: z.input<typeof layerSchema>[];
  scene?: SceneName;
}

export interface TraitSpecimen {
  asset: string;
  specimen: Specimen;
  scene: SceneName;
}

/** One neutral palette, so that the pictures differ only in the trait. */
const GROUND_COLOR = '#9a8460';
const DARK_COLOR = '#33281c';
const PALE_COLOR = '#e8dcba';

const HEAD_SHAPE_TRAITS: Record<HeadShape, Trait> = {
  distinct_triangular: { build: 'adder', scales: {}, head: { width: 1.05, iris: '#c9b070' } },
  slightly_distinct: { head: { shape: 'house', pupil: 'round', eyeSize: 1.15 } },
  indistinct: { build: 'burrower', head: { shape: 'small', width: 0.93 } },
  blunt_rounded: { build: 'blind', head: { eyeSize: 1.3 }, scene: 'head' },
  pointed_snout: { build: 'burrower', head: { shape: 'quill', eyeSize: 1.4, height: 1.1 }, scene: 'head' },
  hooked_snout: { head: { shape: 'beaked', snoutTilt: -1, beak: 0.8, overhang: 0.17 }, scene: 'head' },
};

const SCALE_TYPE_TRAITS: Record<ScaleType, Trait> = {
  smooth: { scales: { rows: 15, gloss: 0.35 } },
  keeled: { scales: { rows: 15, keel: 1, gloss: 0.3 } },
  granular: { build: 'blind', scales: { rows: 50, gap: 0.95, gloss: 0.5, skin: '#4c3e2c' } },
  glossy_overlapping: { build: 'blind', color: '#453a2c', scales: { rows: 22, gloss: 1 } },
  rough: {
    build: 'adder',
    scales: { rows: 29, keel: 1, gap: 0.35, gloss: 0, skin: DARK_COLOR },
    layers: [
      { type: 'scaleMarks', part: 'base', color: DARK_COLOR, opacity: 0.6 },
      { type: 'stipple', color: DARK_COLOR, opacity: 0.4 },
    ],
  },
};

const PATTERN_TRAITS: Record<Pattern, Trait> = {
  plain: {},
  speckled: {
    layers: [
      { type: 'speckles', color: DARK_COLOR, density: 0.2 },
      { type: 'speckles', color: PALE_COLOR, density: 0.12 },
    ],
  },
  spotted: {
    layers: [0, 0.5].map(at => ({
      type: 'blotches',
      color: DARK_COLOR,
      count: 46,
      at,
      offset: at,
      width: 0.27,
      length: 0.48,
    })),
  },
  blotched: {
    layers: [
      {
        type: 'blotches',
        color: DARK_COLOR,
        count: 27,
        width: 0.72,
        length: 0.64,
        outline: PALE_COLOR,
        irregularity: 0.7,
      },
    ],
  },
  banded: { layers: [{ type: 'bands', color: DARK_COLOR, count: 34, width: 0.45, irregularity: 0.05 }] },
  striped: {
    layers: [0, 0.42].map(at => ({ type: 'stripe', color: DARK_COLOR, at, width: 0.17, outline: PALE_COLOR })),
  },
  chevron: {
    layers: [
      {
        type: 'chevrons',
        color: DARK_COLOR,
        count: 34,
        width: 0.36,
        slant: 1.6,
        outline: PALE_COLOR,
        irregularity: 0.05,
      },
    ],
  },
};

export function listTraitSpecimens(): TraitSpecimen[] {
  const groups = [
    ['head_shape', HEAD_SHAPE_TRAITS, 'headTop'],
    ['scale_type', SCALE_TYPE_TRAITS, 'skin'],
    ['pattern', PATTERN_TRAITS, 'back'],
  ] as const;
  return groups.flatMap(([group, traits, defaultScene]) =>
    Object.entries<Trait>(traits).map(([value, { scene = defaultScene, layers = [], ...trait }]) => ({
      asset: getTraitAsset(group, value),
      scene,
      specimen: createSpecimen(group, {
        build: 'moderate',
        color: GROUND_COLOR,
        belly: PALE_COLOR,
        scales: { rows: 31, gloss: 0.3 },
        forms: {},
        layers: layers.map(layer => layerSchema.parse(layer)),
        ...trait,
      }),
    })),
  );
}
