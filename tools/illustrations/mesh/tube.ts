import { addScaled, type Vector } from '../math/vector';
import { ARC, CHART_X, CHART_Y, createMesh, getVertexOffset, type Mesh } from './mesh';

/** A thin appendage of the head. `fraction` runs from 0 at its base to 1 at its tip. */
interface Tube {
  material: Mesh['material'];
  /** The chart coordinates of its base. */
  x: number;
  y: number;
  /** The semi-axes of its section at a radius of 1. */
  axes: [Vector, Vector];
  getCenter: (fraction: number) => Vector;
  getRadius: (fraction: number) => number;
}

const RING_COUNT = 25;
const COLUMN_COUNT = 13;

/** `ARC` holds each ring's `fraction`. */
export function createTubeMesh({ material, x, y, axes, getCenter, getRadius }: Tube): Mesh {
  const mesh = createMesh(material, RING_COUNT, COLUMN_COUNT);
  for (let ring = 0; ring < RING_COUNT; ring++) {
    const fraction = ring / (RING_COUNT - 1);
    const [center, radius] = [getCenter(fraction), getRadius(fraction)];
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const angle = (2 * Math.PI * column) / (COLUMN_COUNT - 1);
      const offset = getVertexOffset(mesh, ring, column);
      const rim = addScaled(addScaled(center, axes[0], radius * Math.cos(angle)), axes[1], radius * Math.sin(angle));
      mesh.vertices.set(rim, offset);
      mesh.vertices[offset + CHART_X] = x;
      mesh.vertices[offset + CHART_Y] = y;
      mesh.vertices[offset + ARC] = fraction;
    }
  }
  return mesh;
}
