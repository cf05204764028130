import { getSection } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { createRandom } from '../math/random';
import { getLength, lerp, sampleSpline } from '../math/scalar';
import type { Layout } from './poseLayouts';

const NODE_COUNT = 100;
const ITERATION_COUNT = 160;
const LAYOUT_JITTER = 4;
/** The tightest bend, in units of the local half width. */
const MINIMUM_BEND_RADIUS = 1.75;
const CLEARANCE = 0.12;

interface Node {
  x: number;
  y: number;
}

/** Returns `NODE_COUNT` evenly spaced nodes on the polyline, scaled to a total of `length`. */
function resampleNodes(nodes: Node[], length: number): Node[] {
  const distances = [0];
  for (let index = 1; index < nodes.length; index++) {
    const [previous, node] = [nodes[index - 1], nodes[index]];
    distances.push(distances[index - 1] + getLength(node.x - previous.x, node.y - previous.y));
  }
  const total = distances[nodes.length - 1];
  let segment = 0;
  return Array.from({ length: NODE_COUNT }, (_, index) => {
    const distance = (total * index) / (NODE_COUNT - 1);
    while (segment < nodes.length - 2 && distances[segment + 1] < distance) {
      segment++;
    }
    const fraction = (distance - distances[segment]) / (distances[segment + 1] - distances[segment]);
    return {
      x: (lerp(nodes[segment].x, nodes[segment + 1].x, fraction) * length) / total,
      y: (lerp(nodes[segment].y, nodes[segment + 1].y, fraction) * length) / total,
    };
  });
}

function limitCurvature(nodes: Node[], bendRadii: number[], spacing: number): void {
  for (let index = 1; index < NODE_COUNT - 1; index++) {
    const [previous, node, next] = [nodes[index - 1], nodes[index], nodes[index + 1]];
    const offsetX = (previous.x + next.x) / 2 - node.x;
    const offsetY = (previous.y + next.y) / 2 - node.y;
    const excess = 1 - (spacing * spacing) / (2 * bendRadii[index] * getLength(offsetX, offsetY));
    const amount = Math.max(0.018, excess * 0.6);
    node.x += offsetX * amount;
    node.y += offsetY * amount;
  }
}

function getOrientation(start: Node, end: Node, point: Node): number {
  return Math.sign((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x));
}

/** Lists the index pairs of the segments at which the path crosses itself. */
function findCrossings(nodes: Node[]): [number, number][] {
  const crossings: [number, number][] = [];
  const isStraddled = (first: number, second: number): boolean =>
    getOrientation(nodes[first], nodes[first + 1], nodes[second]) !==
    getOrientation(nodes[first], nodes[first + 1], nodes[second + 1]);
  for (let first = 0; first < NODE_COUNT - 1; first++) {
    for (let second = first + 2; second < NODE_COUNT - 1; second++) {
      if (isStraddled(first, second) && isStraddled(second, first)) {
        crossings.push([first, second]);
      }
    }
  }
  return crossings;
}

/** Pushes apart the parts of the body that lie side by side, and leaves those that cross. */
function separateNodes(nodes: Node[], radii: number[], spacing: number, crossings: [number, number][]): void {
  const neighborCount = Math.ceil(4 / spacing);
  const crossingNodeRadius = 6 / spacing;
  for (let first = 0; first < NODE_COUNT; first++) {
    for (let second = first + neighborCount; second < NODE_COUNT; second++) {
      const offsetX = nodes[second].x - nodes[first].x;
      const offsetY = nodes[second].y - nodes[first].y;
      const repulsion = 0.15 * ((radii[first] + radii[second] + CLEARANCE) / getLength(offsetX, offsetY) - 1);
      if (
        repulsion > 0 &&
        !crossings.some(
          ([earlier, later]) => Math.max(Math.abs(earlier - first), Math.abs(later - second)) < crossingNodeRadius,
        )
      ) {
        nodes[first].x -= offsetX * repulsion;
        nodes[first].y -= offsetY * repulsion;
        nodes[second].x += offsetX * repulsion;
        nodes[second].y += offsetY * repulsion;
      }
    }
  }
}

/**
 * Fits the body behind `startDistance` to a seeded variation of `layout`, without tight bends or overlaps.
 * Returns the heading toward the tail, in radians, as a function of the distance from the snout.
 */
export function fitGroundPath(specimen: Specimen, layout: Layout, startDistance = 0): (distance: number) => number {
  const random = createRandom(specimen.seed);
  const mirror = random() < 0.5 ? -1 : 1;
  const rotation = (random() - 0.5) * 0.3;
  const jittered = layout.map(value => value + (random() * 2 - 1) * LAYOUT_JITTER);
  const [xs, ys] = [0, 1].map(axis => jittered.filter((_, index) => index % 2 === axis));
  const length = specimen.length - startDistance;
  const spacing = length / (NODE_COUNT - 1);
  const distances = Array.from({ length: NODE_COUNT }, (_, index) => startDistance + index * spacing);
  const radii = distances.map(distance => getSection(specimen, distance).halfWidth);
  const bendRadii = distances.map((distance, index) =>
    distance < specimen.head.length * 1.1 ? length : Math.max(radii[index], 0.7) * MINIMUM_BEND_RADIUS,
  );
  let nodes = resampleNodes(
    Array.from({ length: 400 }, (_, index) => ({
      x: mirror * sampleSpline(xs, index / 399),
      y: sampleSpline(ys, index / 399),
    })),
    length,
  );
  const crossings = findCrossings(nodes);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    separateNodes(nodes, radii, spacing, crossings);
    limitCurvature(nodes, bendRadii, spacing);
    limitCurvature(nodes, bendRadii, spacing);
    nodes = resampleNodes(nodes, length);
  }
  const headings: number[] = [];
  nodes.slice(1).forEach((node, index) => {
    const heading = Math.atan2(node.y - nodes[index].y, node.x - nodes[index].x) + rotation;
    const turnCount = Math.round(((headings.at(-1) ?? heading) - heading) / (2 * Math.PI));
    headings.push(heading + turnCount * 2 * Math.PI);
  });
  return distance => sampleSpline(headings, (distance - startDistance - spacing / 2) / (length - spacing));
}
