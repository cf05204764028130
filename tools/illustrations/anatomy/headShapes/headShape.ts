import type { HeadOptions } from '../../illustrationSchema';

/** Lengths are in head lengths, from the snout to the back of the jaw. */
export interface HeadShape {
  /** Half widths at six evenly spaced stations, before the snout is rounded. */
  widths: number[];
  /** Heights of the crown above the mouth at the same stations. */
  heights: number[];
  jawDepth: number;
  neckWidth: number;
  /** The superellipse exponent of the upper section: 2 is round, 4 has a flat crown and a sharp canthus. */
  squareness: number;
  /** The length over which the snout is rounded. */
  snoutRounding: number;
  /** How far the snout projects beyond the mouth. */
  overhang: number;
  snoutTilt: number;
  /** 0 for a rounded snout, 1 for one that ends in a horizontal cutting edge. */
  beak: number;
  eyePosition: number;
  eyeRadius: number;
  /** 0 for no ridge over the eye, 1 for a shelf that cuts off its top. */
  brow: number;
  pupil: HeadOptions['pupil'];
  scalation: 'shields' | 'python' | 'beaded' | 'granular' | 'blind';
  /** The head chart's `x` at which the rostral shield ends. */
  rostralLength: number;
  /** The number of pitted shields on each upper lip. */
  lipPitCount: number;
}

/** The shape from which the others derive. */
export const COLUBRID: HeadShape = {
  widths: [0.125, 0.185, 0.24, 0.28, 0.29, 0.255],
  heights: [0.125, 0.19, 0.24, 0.255, 0.255, 0.25],
  jawDepth: 0.15,
  neckWidth: 0.215,
  squareness: 3,
  snoutRounding: 0.1,
  overhang: 0.035,
  snoutTilt: 0,
  beak: 0,
  eyePosition: 0.31,
  eyeRadius: 0.074,
  brow: 0.4,
  pupil: 'round',
  scalation: 'shields',
  rostralLength: 0.085,
  lipPitCount: 0,
};
