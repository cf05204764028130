import type { Specimen } from './specimen';

/*
 * The head chart puts the same landmarks at the same coordinates on every head shape. `x` is 0 at the snout and 1 at
 * the back of the jaw, and continues down the body in head lengths. `y` is 0 on the crown's midline, 0.5 at the
 * canthus, 1 at the mouth and 1.5 on the chin's midline.
 */
export const EYE_X = 0.35;
export const MOUTH_CORNER_X = 0.86;

export function getEyeY({ head }: Specimen): number {
  return head.eyesOnTop ? 0.33 : 0.62;
}

/** Quadratic near 0, so that `x` follows the surface around the blunt tip of the snout. */
function easeFromSnout(x: number): number {
  return (1.1 * x * x) / (x + 0.1);
}

/** Converts the chart's `x` to a distance from the snout along the axis, in head lengths. */
export function getAxialPosition({ head }: Specimen, x: number): number {
  if (x >= 1) {
    return x;
  }
  const eased = easeFromSnout(x);
  const easedEye = easeFromSnout(EYE_X);
  const bias = (easedEye * (1 - head.eyePosition)) / (head.eyePosition * (1 - easedEye));
  return eased / (eased + bias * (1 - eased));
}
