import { cross, normalize, type Vector } from '../math/vector';
import { VERTEX_SIZE, type Mesh } from '../mesh/mesh';

export interface Size {
  width: number;
  height: number;
}

/** An orthographic camera. A point's pixel is (originX + scale * point·right, originY - scale * point·up). */
export interface Camera extends Size {
  /** Points from the scene toward the camera. */
  direction: Vector;
  right: Vector;
  up: Vector;
  scale: number;
  originX: number;
  originY: number;
}

function getExtent(meshes: Mesh[], [x, y, z]: Vector): { center: number; length: number } {
  let [minimum, maximum] = [Infinity, -Infinity];
  for (const { vertices } of meshes) {
    for (let offset = 0; offset < vertices.length; offset += VERTEX_SIZE * 5) {
      const value = vertices[offset] * x + vertices[offset + 1] * y + vertices[offset + 2] * z;
      minimum = Math.min(minimum, value);
      maximum = Math.max(maximum, value);
    }
  }
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}

/** Centers `meshes` so that they span the fraction `fill` of the image. `direction` must not be vertical. */
export function frameMeshes(meshes: Mesh[], direction: Vector, { width, height }: Size, fill: number): Camera {
  const right = normalize(cross([0, 0, 1], direction));
  const up = cross(direction, right);
  const [horizontal, vertical] = [getExtent(meshes, right), getExtent(meshes, up)];
  const scale = fill * Math.min(width / horizontal.length, height / vertical.length);
  const originX = width / 2 - horizontal.center * scale;
  return { width, height, direction, right, up, scale, originX, originY: height / 2 + vertical.center * scale };
}

/** Writes the pixel coordinates and the depth of a point into `target`. Nearer points have greater depth. */
export function projectPoint(
  camera: Camera,
  x: number,
  y: number,
  z: number,
  target: Float32Array,
  offset: number,
): void {
  const { right, up, direction, scale } = camera;
  target[offset] = camera.originX + scale * (x * right[0] + y * right[1] + z * right[2]);
  target[offset + 1] = camera.originY - scale * (x * up[0] + y * up[1] + z * up[2]);
  target[offset + 2] = x * direction[0] + y * direction[1] + z * direction[2];
}
