import { COLUBRID, type HeadShape } from './headShape';

const PYTHON: HeadShape = {
  ...COLUBRID,
  widths: [0.145, 0.18, 0.235, 0.3, 0.32, 0.26],
  heights: [0.135, 0.175, 0.21, 0.24, 0.25, 0.23],
  neckWidth: 0.19,
  squareness: 3.2,
  snoutRounding: 0.07,
  overhang: 0.025,
  eyePosition: 0.34,
  eyeRadius: 0.046,
  brow: 0.35,
  pupil: 'vertical',
  scalation: 'python',
  lipPitCount: 2,
};

export const PYTHON_HEAD_SHAPES = {
  python: PYTHON,
  dwarfPython: { ...PYTHON, scalation: 'beaded', lipPitCount: 5 },
} satisfies Record<string, HeadShape>;
