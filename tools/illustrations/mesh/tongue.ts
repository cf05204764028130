import type { Specimen } from '../anatomy/specimen';
import { clamp, lerp, smoothstep } from '../math/scalar';
import { getHeadPoint } from './eyeSocket';
import type { Mesh } from './mesh';
import { createTubeMesh } from './tube';

/** In head lengths. */
const TONGUE_LENGTH = 0.5;
const TONGUE_RADIUS = 0.011;
/** The fraction of the length at which the two tines part. */
export const TONGUE_FORK = 0.62;

/** Builds the two halves of a flicking tongue, or nothing when `head.tongue` is unset. */
export function createTongueMeshes(specimen: Specimen): Mesh[] {
  const { length, tongue } = specimen.head;
  if (!tongue) {
    return [];
  }
  const mouthHeight = getHeadPoint(specimen, 0.05, 1)[2];
  return [-1, 1].map(sign =>
    createTubeMesh({
      material: 'tongue',
      x: 0,
      y: 1,
      axes: [
        [0, 1, 0],
        [0, 0, 1],
      ],
      getCenter: fraction => {
        // The tines part vertically too, so that the fork shows from the side.
        const spread = 0.04 * clamp((fraction - TONGUE_FORK) / (1 - TONGUE_FORK)) ** 1.5;
        const droop = 0.05 * Math.sin(fraction * 3.4) * fraction + 0.03 * fraction;
        return [
          length * (0.05 - TONGUE_LENGTH * fraction),
          length * sign * (TONGUE_RADIUS * 0.6 + spread),
          mouthHeight + length * (sign * spread - droop),
        ];
      },
      getRadius: fraction => length * TONGUE_RADIUS * lerp(1, 0.15, smoothstep(0.45, 1.05, fraction)),
    }),
  );
}
