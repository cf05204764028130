import type { Specimen } from '../anatomy/specimen';
import { blendColor, parseColor, scaleColor } from '../math/color';
import { sampleNoise } from '../math/random';
import { getLength, lerp, smoothstep } from '../math/scalar';
import { EYE_U, EYE_V } from '../mesh/mesh';
import type { SurfaceSample } from './surfaceSample';

const PUPIL_COLOR = parseColor('#070605');
const PUPIL_RING_COLOR = parseColor('#e6cf94');

/** Returns the distance outside the pupil, in eye radii. */
function getPupilDistance(pupil: Specimen['head']['pupil'], u: number, v: number): number {
  switch (pupil) {
    case 'round':
      return getLength(u, v) - 0.52;
    case 'vertical':
      return getLength(Math.abs(u) + 1.35, v) - 1.55;
    case 'keyhole':
      return Math.min(
        getLength(u - 0.2, v) - 0.33,
        getLength(u + 0.56, v + 0.05) - 0.19,
        getLength(Math.max(Math.abs(u + 0.2) - 0.3, 0), v + 0.03) - 0.11,
      );
  }
}

/** Returns a function that paints the eye, and the crease around it, over a finished skin sample. */
export function createEyePainter({ head }: Specimen): (vertex: Float64Array, sample: SurfaceSample) => void {
  const irisColor = parseColor(head.iris);
  const ringOpacity = lerp(0.15, 0.7, smoothstep(0.1, 0.45, irisColor.red));
  return (vertex, sample) => {
    const u = vertex[EYE_U];
    const v = vertex[EYE_V];
    const radius = getLength(u, v);
    if (radius > 1.5) {
      return;
    }
    if (head.scalation === 'blind') {
      blendColor(sample, PUPIL_RING_COLOR, 0.16 * smoothstep(1.5, 1, radius));
      blendColor(sample, PUPIL_COLOR, 0.92 * smoothstep(1.2, 0.5, radius));
      return;
    }
    const aperture = Math.max(radius, v + head.brow * (0.27 - 0.1 * u));
    if (aperture > 1) {
      sample.exposure *= lerp(0.2, 0.85, smoothstep(1, 1.12, aperture)) + 0.15 * smoothstep(1.05, 1.5, aperture);
      return;
    }
    const pupilDistance = getPupilDistance(head.pupil, u, v);
    const fibers = sampleNoise((u / (radius + 0.25)) * 9, (v / (radius + 0.25)) * 9);
    blendColor(sample, irisColor, 1);
    scaleColor(sample, 1 + 0.1 * fibers + 0.08 * sampleNoise(u * 3, v * 3) - 0.14 * v);
    blendColor(sample, PUPIL_RING_COLOR, ringOpacity * smoothstep(0.09, 0.02, pupilDistance));
    blendColor(
      sample,
      PUPIL_COLOR,
      Math.max(smoothstep(0.025, -0.015, pupilDistance), 0.9 * smoothstep(0.76, 1.02, aperture)),
    );
    const skyArc = smoothstep(0.12, 0.5, v + 0.25 * u * u) * smoothstep(0.88, 0.68, aperture);
    sample.catchlight = 0.05 * skyArc + 0.8 * smoothstep(0.19, 0.07, getLength((u + 0.27) * 0.72, v - 0.4 - u * 0.2));
    sample.gloss = 0;
    sample.exposure = 1.15 - 0.55 * smoothstep(0.3, 0.9, v);
    sample.slopeAlong = sample.slopeAcross = 0;
  };
}
