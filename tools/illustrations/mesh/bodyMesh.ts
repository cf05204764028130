import { getAxialPosition } from '../anatomy/headChart';
import { getBodyRadius, getSection, type Display } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { clamp, lerp, smoothstep } from '../math/scalar';
import { addScaled } from '../math/vector';
import { CHIN_MIDLINE } from '../patternSchema';
import { getFrame, type Spine } from '../pose/spine';
import { createEyeSocket, OUTSIDE_SOCKET, shapeEyeSocket } from './eyeSocket';
import {
  ARC,
  CHART_X,
  CHART_Y,
  computeNormals,
  createMesh,
  EYE_U,
  EYE_V,
  getVertexDistance,
  getVertexOffset,
  HALF_GIRTH,
  METRIC_X,
  METRIC_Y,
  SCALE_INDEX,
  SCALE_SPACING,
  STRETCH,
  VENTRAL_ARC,
  type Mesh,
} from './mesh';
import { getOutlinePoint } from './outline';

export interface MeshOptions {
  /** The span of the chart's `x` to build. The default is the whole snake. */
  span?: [number, number];
  display?: Display;
}

/** The spacing of the small scales on the head, in head lengths. */
const HEAD_SCALE_SPACINGS = { shields: 0.105, python: 0.055, beaded: 0.04, granular: 0.062, blind: 0.17 };

function listRingPositions({ length, head }: Specimen, span?: [number, number]): number[] {
  const [start, end] = span ?? [0, length / head.length];
  const headStep = span ? 1 / 190 : 1 / 70;
  const bodyStep = (end - start) / (span ? 160 : 520);
  const positions = [];
  for (let x = start; x < end; x += lerp(headStep, bodyStep, smoothstep(0.6, 1.5, x))) {
    positions.push(x);
  }
  return [...positions, end];
}

/** Writes the attributes that depend on the lengths of the unposed surface. */
function measureRing(specimen: Specimen, mesh: Mesh, ring: number): void {
  const { vertices } = mesh;
  const { body, head, scales } = specimen;
  const middle = (mesh.columnCount - 1) / 2;
  const getOffset = (column: number, ringIndex = ring): number => getVertexOffset(mesh, ringIndex, middle + column);
  const arcs = [0];
  for (let column = 1; column <= middle; column++) {
    arcs.push(arcs[column - 1] + getVertexDistance(mesh, getOffset(column - 1), getOffset(column)));
  }
  const x = vertices[getOffset(0) + CHART_X];
  const neighbor = ring === 0 ? 1 : ring - 1;
  const step = Math.abs(x - vertices[getOffset(0, neighbor) + CHART_X]);
  const getMetricX = (column: number): number =>
    x > 1.3 ? head.length : getVertexDistance(mesh, getOffset(column), getOffset(column, neighbor)) / step;
  const radius = getBodyRadius(specimen, x * head.length);
  const rowSpacing = (2 * Math.PI * (1 - body.ventralWidth) * Math.max(lerp(radius, 1, 0.25), 0.5)) / scales.rows;
  const headSpacing = HEAD_SCALE_SPACINGS[head.scalation] * head.length * lerp(0.7, 1, clamp(x));
  const spacing = lerp(headSpacing, rowSpacing * body.scaleAspect, smoothstep(0.75, 1.9, x));
  const stepLength = (step * (getMetricX(0) + getMetricX(Math.round(middle / 2)))) / 2;
  const scaleIndex = ring === 0 ? 0 : vertices[getOffset(0, neighbor) + SCALE_INDEX] + stepLength / spacing;
  const ventralLength = body.ventralWidth * Math.PI * radius * smoothstep(0.7, 1.15, x);
  for (let column = -middle; column <= middle; column++) {
    const index = Math.abs(column);
    const offset = getOffset(column);
    const [previous, next] = [Math.max(index - 1, 0), Math.min(index + 1, middle)];
    vertices[offset + ARC] = (Math.sign(column) * arcs[index]) / arcs[middle];
    vertices[offset + METRIC_X] = getMetricX(index);
    vertices[offset + METRIC_Y] = ((arcs[next] - arcs[previous]) * middle) / ((next - previous) * CHIN_MIDLINE);
    vertices[offset + HALF_GIRTH] = arcs[middle];
    vertices[offset + VENTRAL_ARC] = 1 - clamp(ventralLength / arcs[middle], 0, 0.4);
    vertices[offset + SCALE_SPACING] = spacing;
    vertices[offset + SCALE_INDEX] = scaleIndex;
  }
}

/** Builds the snake lying straight, with positions as [from the snout, lateral, up]. */
export function createStraightMesh(specimen: Specimen, { span, display }: MeshOptions): Mesh {
  const positions = listRingPositions(specimen, span);
  const middle = span ? 120 : 48;
  const mesh = createMesh('skin', positions.length, middle * 2 + 1);
  const { vertices } = mesh;
  positions.forEach((x, ring) => {
    const distance = getAxialPosition(specimen, x) * specimen.head.length;
    const section = getSection(specimen, distance, display);
    for (let column = 0; column <= middle; column++) {
      const y = (column / middle) * CHIN_MIDLINE;
      const [axial, lateral, height] = getOutlinePoint(specimen, section, x, y);
      for (let sign = -1; sign <= 1; sign += 2) {
        const offset = getVertexOffset(mesh, ring, middle + sign * column);
        vertices[offset] = distance + axial;
        vertices[offset + 1] = lateral * sign;
        vertices[offset + 2] = height;
        vertices[offset + CHART_X] = x;
        vertices[offset + CHART_Y] = y * sign;
        vertices[offset + STRETCH] = section.stretch;
      }
    }
  });
  positions.forEach((_, ring) => measureRing(specimen, mesh, ring));
  const socket = createEyeSocket(specimen);
  positions.forEach((x, ring) => {
    for (let column = 0; column < mesh.columnCount; column++) {
      const offset = getVertexOffset(mesh, ring, column);
      const { displacement, u, v } =
        x < 0.9
          ? shapeEyeSocket(socket, [vertices[offset], Math.abs(vertices[offset + 1]), vertices[offset + 2]])
          : OUTSIDE_SOCKET;
      vertices[offset] += displacement[0];
      vertices[offset + 1] += displacement[1] * Math.sign(column - middle);
      vertices[offset + 2] += displacement[2];
      vertices[offset + EYE_U] = u;
      vertices[offset + EYE_V] = v;
    }
  });
  return mesh;
}

/** Bends a straight mesh along `spine`, in place. */
export function bendMesh(specimen: Specimen, mesh: Mesh, spine: Spine): Mesh {
  const { vertices } = mesh;
  for (let ring = 0; ring < mesh.ringCount; ring++) {
    const x = vertices[getVertexOffset(mesh, ring, 0) + CHART_X];
    const distance = getAxialPosition(specimen, x) * specimen.head.length;
    const { center, tangent, side, up } = getFrame(spine, distance);
    const origin = addScaled(center, tangent, -distance);
    for (let column = 0; column < mesh.columnCount; column++) {
      const offset = getVertexOffset(mesh, ring, column);
      const axial = vertices[offset];
      const lateral = vertices[offset + 1];
      const height = vertices[offset + 2];
      for (let axis = 0; axis < 3; axis++) {
        vertices[offset + axis] = origin[axis] + tangent[axis] * axial + side[axis] * lateral + up[axis] * height;
      }
    }
  }
  computeNormals(mesh);
  return mesh;
}
