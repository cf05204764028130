import { clamp, getBump, lerp, sampleSpline, smoothstep } from '../math/scalar';
import type { Specimen } from './specimen';

export type Display = 'none' | 'hood' | 'inflated';

/** A cross-section: two half superellipses that meet at the mouth line, or at the flank on the body. */
export interface Section {
  halfWidth: number;
  upperHeight: number;
  lowerHeight: number;
  /** The height of the line where the halves meet, relative to the spine curve. */
  offset: number;
  upperExponent: number;
  lowerExponent: number;
  /** How much the section narrows toward its top. */
  ridge: number;
  /** How far the edges of a hood curl toward the belly. */
  curl: number;
  /** How far a display pulls the scales apart, from 0 to 1. */
  stretch: number;
}

/** Returns the height of a quarter ellipse at `distance` from its tip. */
function getRounding(distance: number, roundingLength: number): number {
  const fraction = clamp(distance / roundingLength, 1e-6);
  return Math.sqrt(fraction * (2 - fraction));
}

/** Returns the relative radius of a tail that narrows into a thin terminal spine, at `remaining` from its tip. */
function getSpinedTailFactor(remaining: number, taperLength: number): number {
  const taper = Math.sin((Math.PI / 2) * clamp((remaining - 0.35) / taperLength));
  return Math.max(taper, 0.3 * clamp(remaining, 1e-3, 0.8));
}

/** Returns 1 for a body whose section is a sharp-edged triangle, and 0 for a rounded or slightly ridged one. */
export function getTriangularity({ body }: Specimen): number {
  return smoothstep(0.5, 1, body.ridge);
}

/** Returns the body's half width at `distance` from the snout, ignoring the head and displays. */
export function getBodyRadius({ body, head, length }: Specimen, distance: number): number {
  const tailLength = length * body.tail;
  const ventDistance = length - tailLength;
  const front = lerp(body.neckRadius, 1, smoothstep(head.length * 1.2, length * 0.36, distance));
  const rearFraction = clamp((distance / ventDistance - 0.55) / 0.45);
  const rear =
    body.tailTip === 'abrupt'
      ? lerp(lerp(1, 0.8, rearFraction ** 2), body.ventRadius * 0.85, smoothstep(-2.9, 0.3, distance - ventDistance))
      : lerp(1, body.ventRadius, rearFraction ** (1.3 / body.ventRadius));
  const tailFraction = clamp((distance - ventDistance) / tailLength);
  const remaining = length - distance;
  // Blind and thread snakes, which have no ventral plates, stay cylindrical almost to the tip.
  const taperLength = body.ventralWidth > 0 ? 0.4 + tailLength * 0.85 : 1.4;
  const tailFactors = {
    tapered: lerp(1, 0.09, 1 - (1 - tailFraction) ** 1.15) * getRounding(remaining, 0.2),
    abrupt: lerp(1, 0.25, tailFraction ** 1.3) * getRounding(remaining, 0.25),
    blunt: lerp(1, 0.7, tailFraction) * getRounding(remaining, 0.8),
    spine: getSpinedTailFactor(remaining, taperLength),
    paddle: lerp(1, 0.25, smoothstep(0, 0.5, tailFraction)) * getRounding(remaining, 1.2),
  };
  return front * rear * tailFactors[body.tailTip];
}

function getBodySection(specimen: Specimen, distance: number, display: Display): Section {
  const { body, head, length } = specimen;
  const radius = getBodyRadius(specimen, distance);
  const x = distance / head.length;
  const hood = display === 'hood' ? smoothstep(0.55, 1.9, x) * smoothstep(4.7, 2.1, x) : 0;
  const throat = display === 'inflated' ? smoothstep(0.7, 1.9, x) * smoothstep(4.1, 2.2, x) : 0;
  const paddle = body.tailTip === 'paddle' ? smoothstep(1.1, 0.45, (1 - distance / length) / body.tail) : 0;
  const depthRatio = lerp(0.96, body.depthRatio, smoothstep(1, 3, x));
  const halfHeight = lerp(radius * depthRatio, 1.25 * getRounding(length - distance, 1.6), paddle) * (1 - 0.3 * hood);
  const triangularity = getTriangularity(specimen) * smoothstep(0.9, 1.8, x);
  const sag = lerp(0.12, 0.45, body.ridge) * (1 - hood);
  return {
    halfWidth: radius * (1 + (body.hood - 1) * hood + 0.35 * throat + 0.22 * triangularity),
    upperHeight: halfHeight * (1 + sag + 0.5 * throat),
    lowerHeight: halfHeight * (1 - sag + 1.2 * throat) + 0.24 * head.length * throat,
    offset: -halfHeight * (sag + 0.5 * throat),
    upperExponent: lerp(lerp(2.15, 1.6, Math.max(body.ridge, hood)), 1, triangularity),
    lowerExponent: lerp(body.ventralWidth > 0 ? 2.6 : 2.1, 1.8, Math.max(hood, throat)),
    ridge: body.ridge * 0.3 * smoothstep(1, 2.2, x) * (1 - triangularity),
    curl: hood * radius * (body.hood - 1) * 0.3,
    stretch: Math.max(hood * 0.25, throat),
  };
}

function getHeadSection({ head }: Specimen, axial: number): Section {
  const rounding = getRounding(axial, head.snoutRounding) * head.length;
  const mouthRise = 0.05 * smoothstep(0.55, 0.95, axial) - 0.014 * getBump(0.45, 0.45, axial);
  const jawDepth = head.jawDepth * sampleSpline([0.36, 0.62, 0.86, 1.06, 1.15, 1.06], axial);
  return {
    halfWidth: sampleSpline(head.widths, axial) * rounding,
    upperHeight: (sampleSpline(head.heights, axial) - mouthRise) * rounding,
    lowerHeight: (jawDepth + mouthRise) * rounding,
    offset: (mouthRise - (head.heights[5] - head.jawDepth) / 2) * head.length,
    upperExponent: lerp(head.squareness, 2.4, smoothstep(0.4, 1, axial)),
    lowerExponent: 2.5,
    ridge: 0.1,
    curl: 0,
    stretch: 0,
  };
}

export function getSection(specimen: Specimen, distance: number, display: Display = 'none'): Section {
  const axial = distance / specimen.head.length;
  const section = getBodySection(specimen, distance, display);
  const headWeight = smoothstep(1.22, 0.88, axial);
  if (headWeight > 0) {
    const headSection = getHeadSection(specimen, axial);
    for (const key of Object.keys(section) as (keyof Section)[]) {
      section[key] = lerp(section[key], headSection[key], headWeight);
    }
  }
  return section;
}
