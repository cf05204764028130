import type { BodyOptions, BuildName, HeadShapeName, PoseName, ScaleOptions } from '../illustrationSchema';

/** Lengths are in units of the body's greatest radius. */
export interface Build extends BodyOptions {
  headShape: HeadShapeName;
  /** The radius at the base of the tail. */
  ventRadius: number;
  /** The section's height divided by its width. */
  depthRatio: number;
  /** 0 for a rounded back, 1 for a triangular section. */
  ridge: number;
  /** The half width of the ventral plates as a fraction of half the girth; 0 for scales all round. */
  ventralWidth: number;
  /** The spacing of scales along a row, divided by the spacing of rows. */
  scaleAspect: number;
  /** The steepest angle of the raised neck, in degrees. */
  neckPitch: number;
  poses: PoseName[];
  scales: Pick<ScaleOptions, 'rows' | 'keel' | 'gloss'> & Partial<ScaleOptions>;
}

const MODERATE: Build = {
  slenderness: 33,
  tail: 0.17,
  tailTip: 'tapered',
  hood: 2.8,
  headShape: 'colubrid',
  neckRadius: 0.7,
  ventRadius: 0.62,
  depthRatio: 0.96,
  ridge: 0.12,
  ventralWidth: 0.24,
  scaleAspect: 2.05,
  neckPitch: 20,
  poses: ['meander', 'spiral', 'loop', 'figureEight', 'wave', 'pile'],
  scales: { rows: 19, keel: 0, gloss: 0.55 },
};
const BURROWER: Build = {
  ...MODERATE,
  slenderness: 30,
  tail: 0.07,
  tailTip: 'spine',
  headShape: 'burrower',
  neckRadius: 0.84,
  ventRadius: 0.8,
  ridge: 0,
  scaleAspect: 1.75,
  neckPitch: 6,
  poses: ['wave', 'meander', 'hairpin', 'loop', 'spiral'],
  scales: { rows: 17, keel: 0, gloss: 0.85 },
};
const BLIND: Build = {
  ...BURROWER,
  slenderness: 23,
  tail: 0.025,
  headShape: 'blind',
  neckRadius: 0.88,
  ventRadius: 0.98,
  ventralWidth: 0,
  scaleAspect: 1.3,
  neckPitch: 0,
  poses: ['crescent', 'hairpin', 'meander', 'coil'],
  scales: { rows: 28, keel: 0, gloss: 0.9 },
};
const WHIP: Build = {
  ...MODERATE,
  slenderness: 50,
  tail: 0.3,
  headShape: 'sand',
  neckRadius: 0.68,
  scaleAspect: 2.4,
  neckPitch: 50,
  poses: ['alert', 'serpentine', 'alert', 'loop', 'pile'],
  scales: { rows: 17, keel: 0, gloss: 0.35 },
};
const TREE: Build = {
  ...WHIP,
  slenderness: 48,
  headShape: 'largeEyed',
  neckRadius: 0.64,
  depthRatio: 1.08,
  ridge: 0.25,
  neckPitch: 38,
  poses: ['doubleLoop', 'figureEight', 'serpentine', 'loop', 'pile'],
};
const ADDER: Build = {
  ...MODERATE,
  slenderness: 13.5,
  tail: 0.085,
  tailTip: 'abrupt',
  headShape: 'viper',
  neckRadius: 0.47,
  ventRadius: 0.4,
  depthRatio: 0.8,
  scaleAspect: 1.8,
  neckPitch: 18,
  poses: ['coil', 'hairpin', 'crescent'],
  scales: { rows: 33, keel: 1, gloss: 0.12 },
};
const DWARF_ADDER: Build = {
  ...ADDER,
  slenderness: 14.5,
  tail: 0.1,
  headShape: 'dwarfViper',
  neckRadius: 0.52,
  scales: { rows: 27, keel: 0.9, gloss: 0.08 },
};

export const BUILDS: Record<BuildName, Build> = {
  thread: {
    ...BLIND,
    slenderness: 64,
    tail: 0.08,
    headShape: 'thread',
    neckRadius: 0.95,
    ventRadius: 0.92,
    poses: ['wave', 'serpentine', 'meander', 'loop'],
    scales: { rows: 14, keel: 0, gloss: 1 },
  },
  blind: BLIND,
  burrower: BURROWER,
  slenderBurrower: { ...BURROWER, slenderness: 46, poses: ['wave', 'serpentine', 'meander', 'figureEight', 'loop'] },
  stout: {
    ...MODERATE,
    slenderness: 22,
    tail: 0.12,
    neckRadius: 0.68,
    depthRatio: 0.9,
    scaleAspect: 1.9,
    poses: ['coil', 'hairpin', 'crescent', 'spiral'],
  },
  moderate: MODERATE,
  cobra: {
    ...MODERATE,
    slenderness: 32,
    headShape: 'cobra',
    neckRadius: 0.8,
    depthRatio: 0.9,
    neckPitch: 36,
    poses: ['spiral', 'loop', 'meander', 'pile'],
    scales: { rows: 21, keel: 0, gloss: 0.6, oblique: 0.5 },
  },
  mamba: {
    ...WHIP,
    slenderness: 48,
    tail: 0.21,
    hood: 1.7,
    headShape: 'coffin',
    neckRadius: 0.7,
    neckPitch: 60,
    poses: ['alert', 'doubleLoop'],
    scales: { rows: 23, keel: 0, gloss: 0.4, oblique: 0.8 },
  },
  whip: WHIP,
  tree: TREE,
  vine: {
    ...TREE,
    slenderness: 66,
    tail: 0.37,
    headShape: 'lance',
    neckRadius: 0.62,
    scaleAspect: 3,
    poses: ['serpentine', 'doubleLoop'],
    scales: { rows: 19, keel: 0.35, gloss: 0.12, oblique: 0.9 },
  },
  file: {
    ...MODERATE,
    slenderness: 30,
    tail: 0.13,
    headShape: 'wolf',
    neckRadius: 0.62,
    depthRatio: 1.05,
    ridge: 1,
    scaleAspect: 1.6,
    neckPitch: 12,
    scales: { rows: 15, keel: 1, gloss: 0.35, gap: 0.85, skin: '#b89a9a' },
  },
  python: {
    ...MODERATE,
    slenderness: 24,
    tail: 0.11,
    headShape: 'python',
    neckRadius: 0.54,
    ventRadius: 0.5,
    depthRatio: 1,
    ventralWidth: 0.15,
    scaleAspect: 1.7,
    poses: ['pile', 'spiral', 'loop'],
    scales: { rows: 65, keel: 0, gloss: 0.5 },
  },
  sea: {
    ...MODERATE,
    slenderness: 21,
    tail: 0.14,
    tailTip: 'paddle',
    headShape: 'sea',
    neckRadius: 0.62,
    ventRadius: 0.7,
    depthRatio: 1.4,
    ridge: 0.4,
    ventralWidth: 0,
    scaleAspect: 1.3,
    neckPitch: 8,
    poses: ['swim'],
    scales: { rows: 49, keel: 0, gloss: 0.5 },
  },
  adder: ADDER,
  dwarfAdder: DWARF_ADDER,
  sidewinder: { ...DWARF_ADDER, slenderness: 16, depthRatio: 0.72, neckPitch: 12, poses: ['sidewind'] },
};
