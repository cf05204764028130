import { getLength } from '../math/scalar';

/* Offsets of the attributes within a vertex. The position is at offsets 0 to 2. */
export const NORMAL = 3;
/** The unit direction of increasing ring index. */
export const TANGENT = 6;
export const CHART_X = 9;
/** Negative on one side of the body. */
export const CHART_Y = 10;
/** The signed fraction of half the girth between the dorsal midline and the vertex. */
export const ARC = 11;
/** The number of scales between the snout and the vertex. */
export const SCALE_INDEX = 12;
/** The surface length per unit of `CHART_X` and of `CHART_Y`. */
export const METRIC_X = 13;
export const METRIC_Y = 14;
/** Coordinates in the plane of the eye, in eye radii: toward the tail, and up. */
export const EYE_U = 15;
export const EYE_V = 16;
/** The unshadowed fraction of the ambient light and of the key light. */
export const AMBIENT_VISIBILITY = 17;
export const KEY_VISIBILITY = 18;
export const HALF_GIRTH = 19;
/** The `ARC` at which the ventral plates begin. */
export const VENTRAL_ARC = 20;
export const SCALE_SPACING = 21;
export const STRETCH = 22;
export const VERTEX_SIZE = 23;

/** A tube of rings. The first and last columns of a ring coincide. */
export interface Mesh {
  material: 'skin' | 'horn' | 'mouth' | 'tongue';
  ringCount: number;
  columnCount: number;
  vertices: Float32Array;
}

export function createMesh(material: Mesh['material'], ringCount: number, columnCount: number): Mesh {
  return { material, ringCount, columnCount, vertices: new Float32Array(ringCount * columnCount * VERTEX_SIZE) };
}

export function getVertexOffset(mesh: Mesh, ring: number, column: number): number {
  return (ring * mesh.columnCount + column) * VERTEX_SIZE;
}

export function getVertexDistance({ vertices }: Mesh, first: number, second: number): number {
  return getLength(
    vertices[first] - vertices[second],
    vertices[first + 1] - vertices[second + 1],
    vertices[first + 2] - vertices[second + 2],
  );
}

function writeUnitVector(vertices: Float32Array, offset: number, x: number, y: number, z: number): void {
  const length = getLength(x, y, z) || 1;
  vertices[offset] = x / length;
  vertices[offset + 1] = y / length;
  vertices[offset + 2] = z / length;
}

export function computeNormals(mesh: Mesh): void {
  const { vertices, ringCount, columnCount } = mesh;
  for (let ring = 0; ring < ringCount; ring++) {
    for (let column = 0; column < columnCount; column++) {
      const front = getVertexOffset(mesh, Math.max(ring - 1, 0), column);
      const back = getVertexOffset(mesh, Math.min(ring + 1, ringCount - 1), column);
      const left = getVertexOffset(mesh, ring, column > 0 ? column - 1 : columnCount - 2);
      const right = getVertexOffset(mesh, ring, column < columnCount - 1 ? column + 1 : 1);
      const alongX = vertices[back] - vertices[front];
      const alongY = vertices[back + 1] - vertices[front + 1];
      const alongZ = vertices[back + 2] - vertices[front + 2];
      const acrossX = vertices[right] - vertices[left];
      const acrossY = vertices[right + 1] - vertices[left + 1];
      const acrossZ = vertices[right + 2] - vertices[left + 2];
      const offset = getVertexOffset(mesh, ring, column);
      writeUnitVector(vertices, offset + TANGENT, alongX, alongY, alongZ);
      writeUnitVector(
        vertices,
        offset + NORMAL,
        acrossY * alongZ - acrossZ * alongY,
        acrossZ * alongX - acrossX * alongZ,
        acrossX * alongY - acrossY * alongX,
      );
    }
  }
}

/** Writes the attributes at a fractional ring and column into `target`. */
export function interpolateVertex(mesh: Mesh, ring: number, column: number, target: Float64Array): void {
  const { vertices } = mesh;
  const firstRing = Math.min(ring | 0, mesh.ringCount - 2);
  const firstColumn = Math.min(column | 0, mesh.columnCount - 2);
  const ringFraction = ring - firstRing;
  const columnFraction = column - firstColumn;
  const front = getVertexOffset(mesh, firstRing, firstColumn);
  const back = front + mesh.columnCount * VERTEX_SIZE;
  for (let index = 0; index < VERTEX_SIZE; index++) {
    const frontLeft = vertices[front + index];
    const backLeft = vertices[back + index];
    const frontValue = frontLeft + (vertices[front + index + VERTEX_SIZE] - frontLeft) * columnFraction;
    const backValue = backLeft + (vertices[back + index + VERTEX_SIZE] - backLeft) * columnFraction;
    target[index] = frontValue + (backValue - frontValue) * ringFraction;
  }
}
