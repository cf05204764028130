import { getSection, getTriangularity } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { clamp, getBump, getLength, lerp, smoothstep, toRadians } from '../math/scalar';
import { fitGroundPath } from './groundPath';
import { POSE_LAYOUTS, REARED_LAYOUT } from './poseLayouts';
import { SPINE_NODE_COUNT, traceSpine, type Spine } from './spine';

/** The length over which the body climbs onto a coil that it crosses. */
const RAMP_LENGTH = 7;
const MINIMUM_HEAD_CLEARANCE = 2.3;
/** The length of a reared snake's raised part, in head lengths. */
const REARED_LENGTH = 6.3;

/** Rests the body behind `raisedLength` on the ground, and lifts each part over the later parts that it crosses. */
function resolveSpineContacts(specimen: Specimen, spine: Spine, raisedLength: number): Spine {
  const [xs, ys, tracedZs] = spine.coordinates;
  const spacing = spine.length / (SPINE_NODE_COUNT - 1);
  const sections = xs.map((_, index) =>
    getSection(specimen, clamp(index * spacing, specimen.head.length * 0.8, spine.length - 1.8)),
  );
  const depths = sections.map(section => section.lowerHeight - section.offset);
  const restingZs = tracedZs.map(
    (z, index) => z - tracedZs[SPINE_NODE_COUNT - 1] + depths[Math.max(index, Math.round(raisedLength / spacing))],
  );
  const lifts = xs.map(() => 0);
  for (let upper = SPINE_NODE_COUNT - 1; upper >= 0; upper--) {
    let lift = 0;
    const firstSupport = Math.ceil(Math.max(upper + (RAMP_LENGTH + 1) / spacing, raisedLength / spacing));
    for (let lower = firstSupport; lower < SPINE_NODE_COUNT; lower++) {
      const combinedHalfWidth = sections[upper].halfWidth + sections[lower].halfWidth;
      const separation = getLength(xs[upper] - xs[lower], ys[upper] - ys[lower]) / combinedHalfWidth;
      if (separation < 0.97) {
        const stackHeight = depths[upper] + sections[lower].upperHeight + sections[lower].offset;
        const contactZ = restingZs[lower] + lifts[lower] + stackHeight * Math.sqrt(1 - separation * separation);
        lift = Math.max(lift, contactZ - restingZs[upper]);
      }
    }
    for (let index = 0; lift > 0 && index < SPINE_NODE_COUNT; index++) {
      const [distance, contactDistance] = [index, upper].map(node => Math.max(node * spacing, specimen.head.length));
      lifts[index] = Math.max(lifts[index], lift * getBump(contactDistance, RAMP_LENGTH, distance));
    }
  }
  const smoothingRadius = Math.round(0.9 / spacing);
  const zs = restingZs.map((z, index) => {
    const window = lifts.slice(Math.max(0, index - smoothingRadius), index + smoothingRadius + 1);
    return z + window.reduce((sum, lift) => sum + lift) / window.length;
  });
  return { ...spine, coordinates: [xs, ys, zs] };
}

/**
 * Returns the camera's angle above the ground, in degrees. A low angle shows a paddle or a raised head, and a
 * high one shows both sides of a ridge.
 */
export function getRestingElevation(specimen: Specimen): number {
  const { body } = specimen;
  if (body.tailTip === 'paddle') {
    return 34;
  }
  return lerp(body.neckPitch >= 50 ? 41 : 47, 70, getTriangularity(specimen));
}

/** Returns the least gap in the image between the head's axis and the axis of a coil behind it. */
function getHeadClearance(specimen: Specimen, { coordinates: [xs, ys, zs], length }: Spine): number {
  const elevation = toRadians(getRestingElevation(specimen));
  const heights = ys.map((y, index) => y * Math.sin(elevation) + zs[index] * Math.cos(elevation));
  const headNodeCount = Math.round((specimen.head.length / length) * SPINE_NODE_COUNT);
  let clearance = Infinity;
  for (let head = 0; head < headNodeCount; head++) {
    for (let body = headNodeCount * 3; body < SPINE_NODE_COUNT * 0.85; body++) {
      clearance = Math.min(clearance, getLength(xs[head] - xs[body], heights[head] - heights[body]));
    }
  }
  return clearance;
}

function raiseNeck(specimen: Specimen, getHeading: (distance: number) => number, neckPitch: number): Spine {
  const { head } = specimen;
  const neckLength = Math.min(head.length * 4, specimen.length * 0.15);
  const raisedLength = head.length * 0.8 + neckLength;
  const getPitch = (distance: number): number =>
    toRadians(neckPitch) *
    (getBump(raisedLength - neckLength / 2, neckLength / 2, distance) +
      0.3 * smoothstep(raisedLength - neckLength / 2, head.length * 0.8, distance));
  return resolveSpineContacts(specimen, traceSpine(specimen, getHeading, getPitch), raisedLength);
}

/** Raises the neck as far as the build allows while the head stays clear of the coils in the image. */
export function createRestingSpine(specimen: Specimen): Spine {
  const getHeading = fitGroundPath(specimen, POSE_LAYOUTS[specimen.pose]);
  const spines = [1, 0.7, 0.45, 0.2].map(factor => raiseNeck(specimen, getHeading, specimen.body.neckPitch * factor));
  return spines.find(spine => getHeadClearance(specimen, spine) > MINIMUM_HEAD_CLEARANCE) ?? spines[spines.length - 1];
}

/** The forebody stands upright and faces the camera, with the head level and turned a little aside. */
export function createRearedSpine(specimen: Specimen): Spine {
  const headLength = specimen.head.length;
  const raisedLength = headLength * REARED_LENGTH;
  const getGroundHeading = fitGroundPath(specimen, REARED_LAYOUT, raisedLength - headLength);
  const getHeading = (distance: number): number => {
    const x = distance / headLength;
    const raisedHeading = toRadians(lerp(52, 80, smoothstep(0.7, 2, x)));
    return lerp(raisedHeading, getGroundHeading(distance), smoothstep(4, REARED_LENGTH - 0.3, x));
  };
  const getPitch = (distance: number): number => {
    const x = distance / headLength;
    const upright = lerp(4, 78, smoothstep(0.7, 1.75, x)) + 26 * smoothstep(1.6, 4.6, x);
    return toRadians(upright * smoothstep(REARED_LENGTH, REARED_LENGTH - 2, x));
  };
  return resolveSpineContacts(specimen, traceSpine(specimen, getHeading, getPitch), raisedLength);
}

/** The neck arches and the snout presses on the ground, as a stiletto snake's does when it is threatened. */
export function createArchedSpine(specimen: Specimen): Spine {
  const headLength = specimen.head.length;
  const getHeading = (distance: number): number => toRadians(50 * smoothstep(4, 7.5, distance / headLength));
  const getPitch = (distance: number): number => {
    const x = distance / headLength;
    return toRadians(45 * getBump(3.1, 1.5, x) - 60 * smoothstep(2.3, 0.8, x));
  };
  return resolveSpineContacts(specimen, traceSpine(specimen, getHeading, getPitch), headLength * 4.6);
}
