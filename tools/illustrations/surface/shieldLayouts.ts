import { EYE_X, getEyeY } from '../anatomy/headChart';
import type { Specimen } from '../anatomy/specimen';
import { getLength } from '../math/scalar';
import { getHeadPoint } from '../mesh/eyeSocket';

/** A polygon on the head chart as x, y pairs. Where two overlap, the earlier one is on top. */
export type ShieldOutline = number[];

export interface ShieldLayout {
  upperJaw: ShieldOutline[];
  lowerJaw: ShieldOutline[];
}

/** The eye's bounds on the head chart. */
interface EyeBounds {
  front: number;
  back: number;
  top: number;
  bottom: number;
}

function getEyeBounds(specimen: Specimen): EyeBounds {
  const y = getEyeY(specimen);
  const getExtent = (stepX: number, stepY: number): number => {
    const start = getHeadPoint(specimen, EYE_X - stepX, y - stepY);
    const end = getHeadPoint(specimen, EYE_X + stepX, y + stepY);
    const length = getLength(end[0] - start[0], end[1] - start[1], end[2] - start[2]);
    return (2 * (stepX + stepY) * specimen.head.eyeRadius * specimen.head.length) / length;
  };
  const [halfWidth, halfHeight] = [getExtent(0.05, 0), getExtent(0, 0.1)];
  return { front: EYE_X - halfWidth, back: EYE_X + halfWidth, top: y - halfHeight, bottom: y + halfHeight };
}

/** Returns a row of shields along the mouth. `edges` are their sutures and `getY` their far edge. */
function createLabials(edges: number[], getY: (x: number) => number): ShieldOutline[] {
  return edges.slice(1).map((end, index) => {
    const start = edges[index] - 0.02;
    const middle = (start + end) / 2;
    const direction = Math.sign(getY(middle) - 1);
    const lipY = 1 - direction * 0.3;
    // prettier-ignore
    return [start,lipY, start,getY(start), middle + 0.01,getY(middle) + direction * 0.022, end,getY(end) - direction * 0.015, end + 0.008,(1 + getY(end)) / 2, end - 0.012,lipY];
  });
}

function listIntervalEdges(start: number, end: number, count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => start + ((end - start) * index) / count);
}

/** The `x` of the sutures on an adder's or a python's upper lip. */
export const SMALL_LABIAL_EDGES = listIntervalEdges(0.05, 0.88, 13);

// prettier-ignore
function createRostral(length: number): ShieldOutline {
  return [-1,-0.3, length,-0.3, length * 1.12,0, length * 0.92,0.25, length * 0.76,0.55, length * 0.72,1.3, -1,1.3];
}

// prettier-ignore
function createLowerJaw(labialCount: number, labialY: number): ShieldOutline[] {
  return [
    [-1,0.7, 0.06,0.7, 0.065,1.2, 0.11,1.5, 0.11,1.8, -1,1.8],
    ...createLabials(listIntervalEdges(0.06, 0.89, labialCount), x => labialY + 0.1 * Math.max(0, 1 - x * 2.2)),
    [0.05,1.1, 0.37,1.1, 0.4,1.36, 0.38,1.5, 0.05,1.5],
    [0.3,1.1, 0.56,1.15, 0.63,1.3, 0.58,1.43, 0.48,1.5, 0.3,1.5],
  ];
}

/** The crown's internasal, prefrontal, frontal and supraocular shields, and the shields around the eye. */
// prettier-ignore
function createForehead({ front, back, top, bottom }: EyeBounds): ShieldOutline[] {
  const browY = Math.min(top + 0.06, 0.54);
  return [
    [0.262,-0.2, 0.255,0, 0.275,0.2, 0.37,0.17, 0.47,0.165, 0.56,0, 0.47,-0.2],
    [0.275,0.15, 0.262,0.3, front + 0.005,browY - 0.04, EYE_X,0.6, back + 0.012,browY, 0.475,0.34, 0.47,0.15],
    [0,0, 0.165,0, 0.172,0.25, 0.16,0.46, 0,0.46],
    [front - 0.04,0.47, front - 0.01,0.36, EYE_X,0.4, EYE_X,bottom - 0.03, front - 0.035,0.8, front - 0.05,0.63],
    [0.1,0, 0.3,0, 0.3,0.5, 0.21,0.53, 0.1,0.48],
    [EYE_X,0.4, back + 0.035,0.44, back + 0.052,0.55, back + 0.04,0.66, EYE_X,0.66],
    [EYE_X,0.6, back + 0.042,0.62, back + 0.046,0.74, back + 0.01,Math.max(bottom - 0.03, 0.78), EYE_X,bottom - 0.04],
    [0,0.4, 0.185,0.4, 0.19,0.62, 0.175,0.77, 0,0.77],
    [0.15,0.4, 0.33,0.4, 0.33,0.77, 0.15,0.76],
  ];
}

// prettier-ignore
function createColubridLayout({ head }: Specimen, eye: EyeBounds): ShieldLayout {
  return {
    upperJaw: [
      createRostral(head.rostralLength),
      ...createForehead(eye),
      [0.4,0, 0.4,0.44, 0.53,0.47, 0.64,0.41, 0.73,0.3, 0.775,0.17, 0.77,0.07, 0.735,0],
      [0.4,0.4, 0.6,0.38, 0.635,0.52, 0.62,0.66, 0.54,0.73, 0.4,0.7],
      ...createLabials([0.06, 0.135, 0.205, 0.275, EYE_X + 0.01, 0.465, 0.59, 0.72, 0.85], x => 0.68 + 0.14 * Math.max(0, x - 0.55) / 0.3),
      [0.58,0.5, 0.72,0.52, 0.765,0.62, 0.73,0.78, 0.58,0.78],
      [0.58,0.3, 0.75,0.26, 0.795,0.38, 0.755,0.52, 0.58,0.56],
    ],
    lowerJaw: createLowerJaw(9, 1.15),
  };
}

// prettier-ignore
const BLIND_LAYOUT: ShieldLayout = {
  upperJaw: [
    [-1,-0.3, 0.44,-0.3, 0.46,0, 0.43,0.16, 0.33,0.28, 0.17,0.36, 0.08,0.55, 0.05,1.3, -1,1.3],
    ...createLabials([0.05, 0.17, 0.3, 0.44, 0.58], () => 0.9),
    [0,0.1, 0.44,0.12, 0.38,0.3, 0.27,0.48, 0.22,0.7, 0.2,1, 0,1],
    [0.1,0.25, 0.43,0.24, 0.48,0.42, 0.49,0.65, 0.43,0.85, 0.36,1, 0.1,1],
    [0.3,-0.2, 0.56,-0.2, 0.59,0, 0.55,0.13, 0.3,0.2],
    [0.3,0.1, 0.54,0.12, 0.61,0.25, 0.57,0.4, 0.3,0.45],
    [0.3,0.35, 0.58,0.38, 0.65,0.55, 0.63,0.76, 0.55,0.95, 0.3,0.95],
  ],
  lowerJaw: [],
};

export function createShieldLayout(specimen: Specimen): ShieldLayout {
  const eye = getEyeBounds(specimen);
  const smallLabials = createLabials(SMALL_LABIAL_EDGES, () => 0.87);
  const pythonLabials = createLabials(SMALL_LABIAL_EDGES, x => 0.74 + 0.12 * x);
  switch (specimen.head.scalation) {
    case 'shields':
      return createColubridLayout(specimen, eye);
    case 'python':
      return {
        upperJaw: [createRostral(0.08), ...createForehead(eye), ...pythonLabials],
        lowerJaw: createLowerJaw(15, 1.1).slice(0, -2),
      };
    case 'beaded':
      return { upperJaw: [createRostral(0.07), ...pythonLabials], lowerJaw: createLowerJaw(15, 1.1).slice(0, -2) };
    case 'granular':
      return { upperJaw: smallLabials, lowerJaw: createLowerJaw(14, 1.08).slice(0, -2) };
    case 'blind':
      return BLIND_LAYOUT;
  }
}
