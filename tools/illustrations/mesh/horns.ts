import { EYE_X } from '../anatomy/headChart';
import type { Specimen } from '../anatomy/specimen';
import type { HeadOptions } from '../illustrationSchema';
import { addScaled, cross, normalize, type Vector } from '../math/vector';
import { getHeadPoint } from './eyeSocket';
import type { Mesh } from './mesh';
import { createTubeMesh } from './tube';

/** `x` and `y` are chart coordinates; `length` and `radius` are in head lengths. */
interface Horn {
  x: number;
  y: number;
  length: number;
  radius: number;
  /** The lean toward the tail. */
  lean: number;
}

const HORNS: Record<HeadOptions['horns'], Horn[]> = {
  none: [],
  single: [{ x: EYE_X, y: 0.42, length: 0.22, radius: 0.04, lean: 0.1 }],
  tuft: [
    { x: EYE_X - 0.06, y: 0.43, length: 0.12, radius: 0.026, lean: -0.3 },
    { x: EYE_X - 0.02, y: 0.42, length: 0.21, radius: 0.03, lean: -0.08 },
    { x: EYE_X + 0.025, y: 0.42, length: 0.19, radius: 0.03, lean: 0.18 },
    { x: EYE_X + 0.065, y: 0.43, length: 0.12, radius: 0.026, lean: 0.45 },
  ],
  stub: [-0.045, 0, 0.045].map(shift => ({ x: EYE_X + shift, y: 0.42, length: 0.085, radius: 0.03, lean: shift * 6 })),
  nasal: [{ x: 0.11, y: 0.17, length: 0.1, radius: 0.035, lean: -0.3 }],
};

function createHornMesh(specimen: Specimen, horn: Horn, sign: number): Mesh {
  const headLength = specimen.head.length;
  const [axial, lateral, height] = getHeadPoint(specimen, horn.x, horn.y);
  const direction = normalize([horn.lean, 0.3 * sign, 1]);
  const side = normalize(cross(direction, [1, 0, 0]));
  const front = cross(side, direction);
  const base: Vector = [axial, lateral * sign, height - 0.02 * headLength];
  const length = horn.length * headLength;
  return createTubeMesh({
    material: 'horn',
    x: horn.x,
    y: horn.y,
    axes: [addScaled([0, 0, 0], side, 0.75), front],
    getCenter: fraction =>
      addScaled(addScaled(base, direction, length * fraction), [1, 0, 0], 0.16 * length * fraction ** 2),
    getRadius: fraction => horn.radius * headLength * (1.01 - fraction) ** 0.8,
  });
}

/** Builds the horns of a snake that lies straight. `ARC` runs from a horn's base to its tip. */
export function createHornMeshes(specimen: Specimen): Mesh[] {
  return HORNS[specimen.head.horns].flatMap(horn => [-1, 1].map(sign => createHornMesh(specimen, horn, sign)));
}
