import { EYE_X, getAxialPosition, getEyeY, MOUTH_CORNER_X } from '../anatomy/headChart';
import type { Section } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { clamp, getBump, lerp, smoothstep } from '../math/scalar';
import type { Vector } from '../math/vector';

/** The height of a beak's cutting edge, as a fraction of the snout's height. */
const BEAK_HEIGHT = 0.3;

/** Returns the point of `section` at the chart's `y`, as [0, lateral, height]. */
function getSectionPoint(section: Section, y: number): Vector {
  const isUpper = y <= 1;
  const angle = (Math.PI / 2) * (isUpper ? y : 3 - 2 * y);
  const exponent = isUpper ? section.upperExponent : section.lowerExponent;
  const [sine, cosine] = [Math.sin(angle), Math.abs(Math.cos(angle))];
  const radius = (sine ** exponent + cosine ** exponent) ** (-1 / exponent);
  const [lateral, height] = [radius * sine, radius * cosine];
  return [
    0,
    section.halfWidth * lateral * (isUpper ? 1 - section.ridge * height * height : 1),
    section.offset + height * (isUpper ? section.upperHeight : -section.lowerHeight) - section.curl * lateral * lateral,
  ];
}

/** Returns the fraction of the overhang that applies at `height`, which is 0 at the mouth and 1 on top of the snout. */
function getSnoutProjection(height: number, beak: number): number {
  if (height <= 0) {
    return Math.max(height, -1) * 0.3;
  }
  const rounded = Math.sin((Math.PI / 2) * clamp(height / 0.62));
  const edged = height < BEAK_HEIGHT ? height / BEAK_HEIGHT : 1 - 0.7 * clamp(height - BEAK_HEIGHT) ** 1.5;
  return lerp(rounded, edged, beak);
}

/** Adds the lips, the brow, the jaw muscles and the projecting snout to `point`, in place. */
function applyHeadRelief(specimen: Specimen, section: Section, x: number, y: number, point: Vector): void {
  const { head } = specimen;
  const axial = getAxialPosition(specimen, x);
  const definition = head.scalation === 'blind' ? 0 : clamp((head.squareness - 2) / 1.2);
  const mouth = smoothstep(MOUTH_CORNER_X + 0.08, MOUTH_CORNER_X - 0.1, x) * (0.3 + 0.7 * definition);
  const lipCurl = -0.06 * getBump(1.01, 0.14, y) - 0.05 * smoothstep(0.98, 1.04, y);
  const lorealHollow = -0.07 * getBump(0.23, 0.16, x) * getBump(0.66, 0.2, y);
  const temple = getBump(0.72, 0.3, x) * getBump(0.5, 0.5, y);
  const brow = getBump(EYE_X, 0.3, x) * getBump(getEyeY(specimen) - 0.24, 0.45, y);
  const crownGroove = getBump(0.7, 0.45, x) * getBump(0, 0.22, y);
  const chinGroove = getBump(0.35, 0.33, x) * getBump(1.5, 0.07, y);
  point[1] *= 1 + lipCurl * mouth + definition * (lorealHollow + 0.05 * temple);
  point[2] += head.length * definition * (0.012 * temple - 0.008 * crownGroove + 0.01 * chinGroove);
  point[2] += head.length * head.eyeRadius * brow * (0.06 + 0.1 * head.brow);
  const mound = head.length * head.raisedBrow * getBump(EYE_X, 0.2, x) * getBump(0.39, 0.15, y);
  point[1] += 0.04 * mound;
  point[2] += 0.055 * mound;

  const snout = smoothstep(0.3 + head.snoutRounding, -0.06, axial);
  const height = (point[2] - section.offset) / (head.heights[0] * head.length);
  const projection = getSnoutProjection(height, head.beak);
  point[0] -= head.length * Math.max(head.overhang, head.snoutTilt * 0.1) * projection * snout;
  point[2] += head.length * head.snoutTilt * (0.13 + 0.06 * head.beak) * Math.max(projection, 0) * snout ** 4;
  if (head.rostralLength > 0.15) {
    const shieldEdge = head.rostralLength * (1 - 0.35 * y);
    const shield = smoothstep(shieldEdge + 0.025, shieldEdge - 0.02, x) * smoothstep(1, 0.9, y);
    point[1] *= 1 + 0.09 * shield;
    point[2] += (point[2] - section.offset) * 0.04 * shield;
  }
}

/** Returns the surface point at chart coordinates as [toward the tail, lateral, up], relative to the ring's center. */
export function getOutlinePoint(specimen: Specimen, section: Section, x: number, y: number): Vector {
  const point = getSectionPoint(section, y);
  if (x < 1.2) {
    applyHeadRelief(specimen, section, x, y, point);
  }
  return point;
}
