import type { Specimen } from '../anatomy/specimen';
import { sampleSpline } from '../math/scalar';
import { addScaled, cross, normalize, type Vector } from '../math/vector';

export const SPINE_NODE_COUNT = 480;

/** The body's axis as evenly spaced nodes from snout to tail tip. `z` points up. */
export interface Spine {
  length: number;
  coordinates: [xs: number[], ys: number[], zs: number[]];
  getHeading: (distance: number) => number;
  /** The rotation about the axis, in radians. */
  roll: number;
}

export interface Frame {
  center: Vector;
  /** Points toward the tail. */
  tangent: Vector;
  side: Vector;
  up: Vector;
}

/** Integrates angles in radians. A positive pitch means that the body descends toward the tail. */
export function traceSpine(
  { length, head }: Specimen,
  getHeading: (distance: number) => number,
  getPitch: (distance: number) => number,
): Spine {
  const spacing = length / (SPINE_NODE_COUNT - 1);
  // The skull is rigid.
  const clampToNeck = (distance: number): number => Math.max(distance, head.length * 0.8);
  const [xs, ys, zs] = [[0], [0], [0]];
  for (let index = 0; index < SPINE_NODE_COUNT - 1; index++) {
    const distance = clampToNeck((index + 0.5) * spacing);
    const [heading, pitch] = [getHeading(distance), getPitch(distance)];
    xs.push(xs[index] + spacing * Math.cos(pitch) * Math.cos(heading));
    ys.push(ys[index] + spacing * Math.cos(pitch) * Math.sin(heading));
    zs.push(zs[index] - spacing * Math.sin(pitch));
  }
  return { length, coordinates: [xs, ys, zs], getHeading: distance => getHeading(clampToNeck(distance)), roll: 0 };
}

function getCenter({ length, coordinates: [xs, ys, zs] }: Spine, distance: number): Vector {
  const fraction = distance / length;
  return [sampleSpline(xs, fraction), sampleSpline(ys, fraction), sampleSpline(zs, fraction)];
}

export function getFrame(spine: Spine, distance: number): Frame {
  const tangent = normalize(addScaled(getCenter(spine, distance + 0.15), getCenter(spine, distance - 0.15), -1));
  const heading = spine.getHeading(distance);
  const levelUp = normalize(cross([Math.sin(heading), -Math.cos(heading), 0], tangent));
  const up = addScaled(
    addScaled([0, 0, 0], levelUp, Math.cos(spine.roll)),
    cross(tangent, levelUp),
    Math.sin(spine.roll),
  );
  return { center: getCenter(spine, distance), tangent, side: cross(tangent, up), up };
}
