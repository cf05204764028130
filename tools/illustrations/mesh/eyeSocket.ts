import { EYE_X, getAxialPosition, getEyeY } from '../anatomy/headChart';
import { getSection } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { getBump, getLength, smoothstep } from '../math/scalar';
import { addScaled, cross, dot, normalize, type Vector } from '../math/vector';
import { getOutlinePoint } from './outline';

/** Vectors are [from the snout, lateral, up]. */
export interface EyeSocket {
  center: Vector;
  axis: Vector;
  backward: Vector;
  upward: Vector;
  radius: number;
  brow: number;
  /** False for an eye that lies under a shield. */
  isExposed: boolean;
}

export interface SocketPoint {
  displacement: Vector;
  u: number;
  v: number;
}

export const OUTSIDE_SOCKET: SocketPoint = { displacement: [0, 0, 0], u: 9, v: 9 };

/** Returns the undisplaced head surface at chart coordinates, as [from the snout, lateral, up]. */
export function getHeadPoint(specimen: Specimen, x: number, y: number): Vector {
  const distance = getAxialPosition(specimen, x) * specimen.head.length;
  return addScaled(getOutlinePoint(specimen, getSection(specimen, distance), x, y), [1, 0, 0], distance);
}

export function createEyeSocket(specimen: Specimen): EyeSocket {
  const { head } = specimen;
  const y = getEyeY(specimen);
  const along = addScaled(getHeadPoint(specimen, EYE_X + 0.08, y), getHeadPoint(specimen, EYE_X - 0.08, y), -1);
  const across = addScaled(getHeadPoint(specimen, EYE_X, y + 0.12), getHeadPoint(specimen, EYE_X, y - 0.12), -1);
  const axis = normalize(addScaled(normalize(cross(along, across)), [-0.1, 1, 0.2], 0.2 + 0.3 * head.brow));
  const backward = normalize(cross(axis, [0, 0, 1]));
  return {
    center: getHeadPoint(specimen, EYE_X, y),
    axis,
    backward,
    upward: cross(backward, axis),
    radius: Math.max(head.eyeRadius, 1e-3) * head.length,
    brow: head.brow,
    isExposed: head.scalation !== 'blind',
  };
}

/** Flattens the surface around the eye into a rim, with a low dome inside it and the brow above. */
export function shapeEyeSocket(socket: EyeSocket, point: Vector): SocketPoint {
  const offset = addScaled([0, 0, 0], addScaled(point, socket.center, -1), 1 / socket.radius);
  const [u, v, depth] = [dot(offset, socket.backward), dot(offset, socket.upward), -dot(offset, socket.axis)];
  const radius = getLength(u, v);
  const weight = socket.isExposed ? smoothstep(1.8, 1, radius) * smoothstep(1.5, 0.3, depth) : 0;
  const dome = 0.4 * Math.max(0, 1 - radius * radius) - 0.2 * smoothstep(1.5, 1, radius) - 0.08 * v * v;
  const brow = socket.brow * 0.24 * getBump(1.05, 0.4, v) * getBump(0, 1.9, u);
  return {
    displacement: addScaled([0, 0, 0], socket.axis, (depth + dome + brow) * weight * socket.radius),
    u,
    // The crown behind the brow projects onto the eye's plane too, so it is moved out of the eye's outline.
    v: v + Math.sign(v) * Math.max(0, depth - 0.9) * 2,
  };
}
