import { createNoise2D } from 'simplex-noise';
import { lerp } from './scalar';

/** Maps two integers to a repeatable value in [0, 1). */
export function hashIntegers(first: number, second: number): number {
  let state = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second + 0x3c6ef372, 0x165667b1);
  state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d);
  state = Math.imul(state ^ (state >>> 13), 0x297a2d39);
  return ((state ^ (state >>> 16)) >>> 8) / 0x1000000;
}

export function hashText(text: string): number {
  return [...text].reduce((state, character) => hashIntegers(state, character.charCodeAt(0)) * 0x1000000, 0);
}

export function createRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashIntegers(seed, callCount++);
}

const TEXELS_PER_UNIT = 8;
/** The noise texture repeats, mirrored, every 2 * `TEXTURE_SPAN` texels. */
const TEXTURE_SPAN = 384;
const TEXTURE_WIDTH = TEXTURE_SPAN + 2;
const getSimplexNoise = createNoise2D(createRandom(1));
const noiseTexture = Float32Array.from({ length: TEXTURE_WIDTH ** 2 }, (_, index) =>
  getSimplexNoise((index % TEXTURE_WIDTH) / TEXELS_PER_UNIT, Math.floor(index / TEXTURE_WIDTH) / TEXELS_PER_UNIT),
);

function getTexelPosition(coordinate: number): number {
  const phase = coordinate * (TEXELS_PER_UNIT / TEXTURE_SPAN / 2) + 0.25;
  return Math.abs(phase - Math.floor(phase) - 0.5) * 2 * TEXTURE_SPAN;
}

/** Smooth noise in [-1, 1] with features about one unit wide, read from a texture for speed. */
export function sampleNoise(x: number, y: number): number {
  const column = getTexelPosition(x);
  const row = getTexelPosition(y);
  const columnFraction = column - (column | 0);
  const index = (row | 0) * TEXTURE_WIDTH + (column | 0);
  const top = lerp(noiseTexture[index], noiseTexture[index + 1], columnFraction);
  const bottom = lerp(noiseTexture[index + TEXTURE_WIDTH], noiseTexture[index + TEXTURE_WIDTH + 1], columnFraction);
  return lerp(top, bottom, row - (row | 0));
}
