import { MOUTH_CORNER_X } from '../anatomy/headChart';
import type { Specimen } from '../anatomy/specimen';
import { hashIntegers } from '../math/random';
import { clamp, getBump, getLength, lerp, smoothstep } from '../math/scalar';
import { METRIC_X, METRIC_Y } from '../mesh/mesh';
import { isInsidePolygon, measureOutline, type OutlineDistance } from './polygon';
import { createShieldLayout, SMALL_LABIAL_EDGES, type ShieldOutline } from './shieldLayouts';
import type { SurfaceSample } from './surfaceSample';

interface Shield {
  points: Float64Array;
  minimumX: number;
  maximumX: number;
  minimumY: number;
  maximumY: number;
}

/** The width of a shield's rounded edge, in head lengths. */
const BEVEL_WIDTH = 0.02;

/** Cuts each corner of `outline`, so that the sutures curve. */
function createShield(outline: ShieldOutline): Shield {
  const points: number[] = [];
  for (let index = 0; index < outline.length; index += 2) {
    const next = (index + 2) % outline.length;
    const [deltaX, deltaY] = [outline[next] - outline[index], outline[next + 1] - outline[index + 1]];
    const cut = Math.min(0.25, 0.011 / getLength(deltaX, deltaY * 0.4));
    [cut, 1 - cut].forEach(at => points.push(outline[index] + deltaX * at, outline[index + 1] + deltaY * at));
  }
  const [xs, ys] = [0, 1].map(axis => points.filter((_, index) => index % 2 === axis));
  return {
    points: Float64Array.from(points),
    minimumX: Math.min(...xs) - 0.03,
    maximumX: Math.max(...xs) + 0.03,
    minimumY: Math.min(...ys) - 0.08,
    maximumY: Math.max(...ys) + 0.08,
  };
}

/** Returns a function that replaces the scale in a sample with the head shield that covers it, if any. */
export function createShieldSampler(specimen: Specimen): (vertex: Float64Array, sample: SurfaceSample) => void {
  const layout = createShieldLayout(specimen);
  const [upperShields, lowerShields] = [layout.upperJaw.map(createShield), layout.lowerJaw.map(createShield)];
  const { length: headLength, scalation } = specimen.head;
  const sutureDepth = scalation === 'blind' ? 0.35 : 0.55;
  const nearest: OutlineDistance = { distance: 0.5, offsetX: 0.5, offsetY: 0.5 };
  return (vertex, sample) => {
    const { x, y } = sample;
    const shields = y < 1 ? upperShields : lowerShields;
    nearest.distance = 1;
    for (let index = 0; index < shields.length; index++) {
      const shield = shields[index];
      if (x < shield.minimumX || x > shield.maximumX || y < shield.minimumY || y > shield.maximumY) {
        continue;
      }
      measureOutline(shield.points, x, y, vertex[METRIC_X] / headLength, vertex[METRIC_Y] / headLength, nearest);
      if (isInsidePolygon(shield.points, x, y)) {
        const bevel =
          (0.42 * clamp(1 - nearest.distance / BEVEL_WIDTH) ** 2 + 0.07 * smoothstep(0.045, 0, nearest.distance)) /
          (nearest.distance + 1e-5);
        sample.kind = 'shield';
        sample.scaleId = -1 - index - (y < 1 ? 0 : 64);
        sample.scaleU = 0;
        sample.scaleV = 1;
        sample.edge = clamp(1 - nearest.distance / 0.04);
        sample.centerOffsetX = sample.centerOffsetY = sample.centerOffsetAcross = 0;
        sample.slopeAlong = nearest.offsetX * bevel + (hashIntegers(index, 3) - 0.5) * 0.06;
        sample.slopeAcross = nearest.offsetY * bevel;
        sample.exposure =
          1 - sutureDepth * (0.85 * smoothstep(0.0042, 0.001, nearest.distance) + 0.15 * sample.edge ** 2);
        return;
      }
    }
    sample.exposure *= lerp(1 - sutureDepth, 1, smoothstep(0, 0.008, nearest.distance));
  };
}

/** Darkens the mouth line, the nostril and a python's labial pits. */
export function sampleOpenings({ head }: Specimen, vertex: Float64Array, sample: SurfaceSample): void {
  const { x, y } = sample;
  const metricX = vertex[METRIC_X] / head.length;
  const metricY = vertex[METRIC_Y] / head.length;
  const isBlind = head.scalation === 'blind';
  const cornerX = isBlind ? 0.5 : MOUTH_CORNER_X;
  const belowMouth = (y - 1) * metricY;
  const mouth = smoothstep(cornerX + 0.03, cornerX - 0.04, x);
  sample.exposure *= 1 - mouth * 0.85 * smoothstep(0.0065, 0.002, Math.abs(belowMouth));
  sample.exposure *= 1 - mouth * 0.3 * smoothstep(0.028, 0, belowMouth > 0 ? belowMouth : -3 * belowMouth);

  const isGranular = head.scalation === 'granular';
  const nostrilX = Math.max(0.125, head.rostralLength + 0.01);
  const nostrilY = isBlind ? 0.72 : isGranular ? 0.5 : 0.6;
  const nostril = getLength((x - nostrilX) * metricX * 0.85, (y - nostrilY) * metricY) / (isGranular ? 0.024 : 0.017);
  sample.exposure *= lerp(0.06, 1, smoothstep(0.55, 1.1, nostril)) * lerp(0.8, 1, smoothstep(1, 1.9, nostril));
  for (let index = 0; index < head.lipPitCount; index++) {
    const pitX = (SMALL_LABIAL_EDGES[index] + SMALL_LABIAL_EDGES[index + 1]) / 2 + 0.006;
    const pit = getLength((x - pitX + (y - 0.87) * 0.08) / 0.019, ((y - 0.87) * metricY) / 0.025);
    // The rim is brightened, so that a pit shows on a dark lip too.
    sample.exposure *= lerp(0.04, 1, smoothstep(0.65, 1.05, pit)) + 0.5 * getBump(1.2, 0.4, pit);
  }
}
