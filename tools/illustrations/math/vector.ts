import { getLength } from './scalar';

/** For setup code only: per-pixel code works on scalars and typed arrays. */
export type Vector = [x: number, y: number, z: number];

export function addScaled(base: Vector, direction: Vector, factor: number): Vector {
  return [base[0] + direction[0] * factor, base[1] + direction[1] * factor, base[2] + direction[2] * factor];
}

export function dot(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function cross([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

export function normalize([x, y, z]: Vector): Vector {
  const length = getLength(x, y, z);
  return [x / length, y / length, z / length];
}
