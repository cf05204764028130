import { getTriangularity } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { hashIntegers } from '../math/random';
import { clamp, getBump, getLength, lerp, smoothstep } from '../math/scalar';
import {
  ARC,
  CHART_X,
  getVertexOffset,
  HALF_GIRTH,
  METRIC_X,
  METRIC_Y,
  SCALE_INDEX,
  SCALE_SPACING,
  STRETCH,
  VENTRAL_ARC,
  type Mesh,
} from '../mesh/mesh';
import type { SurfaceSample } from './surfaceSample';

/** A scale's half length in scale spacings, and its half width in row spacings. Both overlap the neighbors. */
const HALF_LENGTH = 0.8;
const HALF_WIDTH = 1.16;
/** Columns are indexed from this far before the mesh's first ring. */
const COLUMN_MARGIN = 8;

/**
 * Returns the number of rows per unit of `ARC` for each column, which is half a scale long. The body has the species'
 * row count; the head and tail have as many rows as fit.
 */
export function computeRowDensities({ body, scales }: Specimen, mesh: Mesh): Float64Array {
  const { vertices } = mesh;
  const lastIndex = vertices[getVertexOffset(mesh, mesh.ringCount - 1, 0) + SCALE_INDEX];
  let ring = 0;
  return Float64Array.from({ length: Math.ceil(lastIndex * 2) + 4 * COLUMN_MARGIN }, (_, index) => {
    const scaleIndex = (index - COLUMN_MARGIN) / 2 + 0.2;
    while (ring < mesh.ringCount - 1 && vertices[getVertexOffset(mesh, ring, 0) + SCALE_INDEX] < scaleIndex) {
      ring++;
    }
    const offset = getVertexOffset(mesh, ring, 0);
    const girthInScales = vertices[offset + HALF_GIRTH] / vertices[offset + SCALE_SPACING];
    const bodyRows = scales.rows / 2 / vertices[offset + VENTRAL_ARC];
    const bodyDensity = Math.min(bodyRows, girthInScales * body.scaleAspect * 1.7);
    return Math.max(1, lerp(girthInScales * 1.75, bodyDensity, smoothstep(0.7, 1.5, vertices[offset + CHART_X])));
  });
}

function sampleVentralPlate(vertex: Float64Array, sample: SurfaceSample): void {
  const fromMidline = (1 - Math.abs(vertex[ARC])) / (1 - vertex[VENTRAL_ARC]);
  const position = vertex[SCALE_INDEX] + 0.12 * fromMidline * fromMidline;
  const plate = Math.floor(position);
  const fraction = position - plate;
  sample.kind = 'ventral';
  sample.scaleId = plate * 512 + 511;
  sample.scaleU = fraction * 2 - 1;
  sample.scaleV = 1 - fromMidline;
  sample.edge = Math.abs(sample.scaleU);
  sample.centerOffsetX = ((0.5 - fraction) * vertex[SCALE_SPACING]) / vertex[METRIC_X];
  sample.slopeAlong = 0.4 * smoothstep(0.8, 1, fraction) + 0.16 * fraction - 0.1;
  sample.exposure *= lerp(0.5, 0.88, smoothstep(0.02, 0.1, fraction)) + 0.12 * smoothstep(0, 0.5, fraction);
}

/** Finds the scale, ventral plate or bare skin at `vertex`. Of overlapping scales, the one nearest the head is on top. */
export function sampleBodyScale(
  specimen: Specimen,
  rowDensities: Float64Array,
  vertex: Float64Array,
  sample: SurfaceSample,
): void {
  const { scales, body, head } = specimen;
  const arc = Math.abs(vertex[ARC]);
  const ventralArc = vertex[VENTRAL_ARC];
  const bodyWeight = smoothstep(0.9, 2, sample.x);
  const skew = scales.oblique * bodyWeight * 2.2 * Math.min(arc / ventralArc, 0.8);
  const position = vertex[SCALE_INDEX] + skew;
  const beading = head.scalation === 'beaded' ? 1 - bodyWeight : 0;
  const gap = Math.max(scales.gap * smoothstep(0.72, 1.05, sample.x), 0.75 * beading);
  const flankSize = 1 - 0.56 * Math.sqrt(clamp(gap + vertex[STRETCH] * 0.55));
  const convexity = 0.16 + 0.4 * beading;
  const pointedness = body.ventralWidth > 0 ? (0.27 + 0.1 * scales.keel) * (1 - beading) : 0.05;
  const creviceDepth = body.ventralWidth > 0 ? 0.42 + 0.2 * scales.keel : 0.3;
  const firstColumn = Math.floor(position * 2) - 1;
  let clearance = 1;
  for (let column = firstColumn; column < firstColumn + 4; column++) {
    const density = rowDensities[column + COLUMN_MARGIN];
    const parity = column & 1;
    const row = 2 * Math.round((arc * density - parity) / 2) + parity;
    if (row > ventralArc * density - 0.2 && ventralArc < 0.98) {
      continue;
    }
    // The vertebral scales of a triangular body are enlarged, and overlap along the ridge.
    const ridgeWeight = row === 0 ? getTriangularity(specimen) * bodyWeight : 0;
    const size = lerp(flankSize, 1.05, ridgeWeight);
    const scaleId = column * 512 + row * sample.side;
    const random = hashIntegers(scaleId, 1) - 0.5;
    const u = (position - column / 2 + random * 0.07) / (HALF_LENGTH * size);
    const v = (arc * density - row) / (HALF_WIDTH * size);
    const radius = lerp(getLength(u, v), Math.abs(u) + Math.abs(v), pointedness);
    if (radius >= 1) {
      clearance = Math.min(clearance, radius - 1);
      continue;
    }
    const rim = smoothstep(0.72, 1, radius);
    const keel = scales.keel * smoothstep(0.95, 0.75, row / (ventralArc * density)) * smoothstep(1, 0.75, u);
    const keelSlope = clamp(v * 16, -1, 1) * (0.06 + 0.94 * smoothstep(0.3, 0.08, Math.abs(v)));
    const visibleCenter = lerp(0, 0.3, smoothstep(0.6, 1, size));
    sample.kind = 'scale';
    sample.scaleId = scaleId;
    sample.scaleU = (u - visibleCenter) / (1 - visibleCenter);
    sample.scaleV = v / 0.8;
    sample.edge = Math.max(radius, 1 - clearance * 1.2);
    sample.centerOffsetX = ((visibleCenter - u) * HALF_LENGTH * size * vertex[SCALE_SPACING]) / vertex[METRIC_X];
    sample.centerOffsetAcross = (row / density - arc) / ventralArc;
    sample.centerOffsetY = ((row / density - arc) * vertex[HALF_GIRTH]) / Math.max(vertex[METRIC_Y], 0.1);
    sample.slopeAlong = u * (convexity + 0.36 * rim) - 0.1 + random * 0.07;
    sample.slopeAcross =
      v * (convexity + 0.36 * rim) + 0.85 * keel * keelSlope + (hashIntegers(scaleId, 2) - 0.5) * 0.07;
    // The top of the ridge is level, so it catches more light than either side.
    sample.slopeAcross -= ridgeWeight * 0.9 * smoothstep(0, 0.08, v);
    sample.exposure =
      1 - creviceDepth * (0.7 * smoothstep(0.11, 0.01, clearance) + 0.45 * smoothstep(0.45, 0, clearance));
    sample.exposure *= 1 + keel * (0.3 * getBump(0, 0.13, v) - 0.16 * getBump(0.2, 0.16, v));
    return;
  }
  sample.exposure = lerp(0.7, 1, smoothstep(0, 0.16, clearance));
  if (ventralArc < 0.98 && arc > ventralArc - 0.05) {
    sampleVentralPlate(vertex, sample);
  } else {
    sample.kind = 'skin';
    sample.edge = 1;
  }
}
