import { getAxialPosition, MOUTH_CORNER_X } from '../anatomy/headChart';
import { getSection } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { getBump, smoothstep, toRadians } from '../math/scalar';
import { CHART_X, CHART_Y, getVertexOffset, VERTEX_SIZE, type Mesh } from './mesh';

const UPPER_JAW_ANGLE = toRadians(-20);
const LOWER_JAW_ANGLE = toRadians(30);

/** Copies one jaw's columns out of `source`. The columns are counted from the dorsal midline. */
function copyColumns(source: Mesh, ringCount: number, columns: number[], material: Mesh['material']): Mesh {
  const middle = (source.columnCount - 1) / 2;
  const vertices = new Float32Array(ringCount * columns.length * VERTEX_SIZE);
  const mesh = { material, ringCount, columnCount: columns.length, vertices };
  for (let ring = 0; ring < ringCount; ring++) {
    columns.forEach((column, index) => {
      const offset = getVertexOffset(source, ring, middle + column);
      vertices.set(source.vertices.subarray(offset, offset + VERTEX_SIZE), getVertexOffset(mesh, ring, index));
    });
  }
  return mesh;
}

/** Rotates a jaw about the corner of the mouth. A positive `angle` lowers its tip. */
function rotateJaw(specimen: Specimen, mesh: Mesh, angle: number): Mesh {
  const hingeDistance = getAxialPosition(specimen, MOUTH_CORNER_X) * specimen.head.length;
  const hingeHeight = getSection(specimen, hingeDistance).offset;
  const { vertices } = mesh;
  for (let offset = 0; offset < vertices.length; offset += VERTEX_SIZE) {
    const rotation = angle * smoothstep(MOUTH_CORNER_X + 0.06, MOUTH_CORNER_X - 0.2, vertices[offset + CHART_X]);
    const axial = vertices[offset] - hingeDistance;
    const height = vertices[offset + 2] - hingeHeight;
    vertices[offset] = hingeDistance + axial * Math.cos(rotation) - height * Math.sin(rotation);
    vertices[offset + 2] = hingeHeight + axial * Math.sin(rotation) + height * Math.cos(rotation);
  }
  return mesh;
}

/** Flattens a copy of the opposite jaw into the ridged lining that closes a jaw. */
function flattenToLining(specimen: Specimen, mesh: Mesh, direction: number): Mesh {
  const { vertices } = mesh;
  for (let ring = 0; ring < mesh.ringCount; ring++) {
    const lipOffset = getVertexOffset(mesh, ring, 0);
    const [lipAxial, lipLateral, lipHeight] = vertices.slice(lipOffset, lipOffset + 3);
    for (let column = 0; column < mesh.columnCount; column++) {
      const offset = getVertexOffset(mesh, ring, column);
      const across = 1 - (2 * column) / (mesh.columnCount - 1);
      const relief = getBump(0.78, 0.22, Math.abs(across)) + 0.9 * getBump(0.2, 0.25, Math.abs(across));
      vertices[offset] = lipAxial;
      vertices[offset + 1] = lipLateral * across;
      vertices[offset + 2] =
        lipHeight + direction * relief * Math.min(Math.abs(lipLateral) * 0.14, specimen.head.length);
      vertices[offset + CHART_Y] = across;
    }
  }
  return mesh;
}

/** Splits a straight mesh at the mouth into two opened jaws and their linings. */
export function openMouth(specimen: Specimen, source: Mesh): Mesh[] {
  const middle = (source.columnCount - 1) / 2;
  const lip = (middle * 2) / 3;
  const listColumns = (start: number, end: number): number[] =>
    Array.from({ length: end - start + 1 }, (_, index) => start + index);
  const upperColumns = listColumns(-lip, lip);
  const lowerColumns = [...listColumns(lip, middle), ...listColumns(1 - middle, -lip)];
  let headRingCount = 0;
  while (source.vertices[getVertexOffset(source, headRingCount, 0) + CHART_X] < 1) {
    headRingCount++;
  }
  const palate = flattenToLining(specimen, copyColumns(source, headRingCount, lowerColumns, 'mouth'), -1);
  const floor = flattenToLining(specimen, copyColumns(source, headRingCount, upperColumns, 'mouth'), 1);
  return [
    rotateJaw(specimen, copyColumns(source, source.ringCount, upperColumns, 'skin'), UPPER_JAW_ANGLE),
    rotateJaw(specimen, palate, UPPER_JAW_ANGLE),
    rotateJaw(specimen, copyColumns(source, source.ringCount, lowerColumns, 'skin'), LOWER_JAW_ANGLE),
    rotateJaw(specimen, floor, LOWER_JAW_ANGLE),
  ];
}
