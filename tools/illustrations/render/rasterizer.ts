import { getVertexOffset, type Mesh } from '../mesh/mesh';
import { projectPoint, type Camera } from './camera';

/** For each pixel: the nearest depth and, optionally, the mesh index, ring and column that it belongs to. */
interface Raster {
  width: number;
  height: number;
  depths: Float32Array;
  locations?: Float32Array;
}

/** Projected vertices hold x, y, depth, ring and column. */
const PROJECTED_SIZE = 5;

function fillTriangle(
  raster: Raster,
  points: Float32Array,
  offsetA: number,
  offsetB: number,
  offsetC: number,
  meshIndex: number,
): void {
  const { width, depths, locations } = raster;
  const originX = points[offsetA];
  const originY = points[offsetA + 1];
  const firstX = points[offsetB] - originX;
  const firstY = points[offsetB + 1] - originY;
  const secondX = points[offsetC] - originX;
  const secondY = points[offsetC + 1] - originY;
  const determinant = firstX * secondY - firstY * secondX;
  // Skips the triangles that face away from the camera.
  if (determinant > -1e-9) {
    return;
  }
  const inverse = 1 / determinant;
  const left = Math.max(0, Math.ceil(originX + Math.min(0, firstX, secondX)));
  const right = Math.min(width - 1, Math.floor(originX + Math.max(0, firstX, secondX)));
  const top = Math.max(0, Math.ceil(originY + Math.min(0, firstY, secondY)));
  const bottom = Math.min(raster.height - 1, Math.floor(originY + Math.max(0, firstY, secondY)));
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const weightB = ((column - originX) * secondY - (row - originY) * secondX) * inverse;
      const weightC = ((row - originY) * firstX - (column - originX) * firstY) * inverse;
      const weightA = 1 - weightB - weightC;
      if (weightA < -1e-5 || weightB < -1e-5 || weightC < -1e-5) {
        continue;
      }
      const pixel = row * width + column;
      const depth = points[offsetA + 2] * weightA + points[offsetB + 2] * weightB + points[offsetC + 2] * weightC;
      if (depth > depths[pixel]) {
        depths[pixel] = depth;
        if (locations) {
          locations[pixel * 3] = meshIndex;
          locations[pixel * 3 + 1] =
            points[offsetA + 3] * weightA + points[offsetB + 3] * weightB + points[offsetC + 3] * weightC;
          locations[pixel * 3 + 2] =
            points[offsetA + 4] * weightA + points[offsetB + 4] * weightB + points[offsetC + 4] * weightC;
        }
      }
    }
  }
}

function fillMesh(raster: Raster, camera: Camera, mesh: Mesh, meshIndex: number, stride: number): void {
  const { vertices } = mesh;
  const ringCount = Math.ceil((mesh.ringCount - 1) / stride) + 1;
  const columnCount = Math.ceil((mesh.columnCount - 1) / stride) + 1;
  const rowSize = columnCount * PROJECTED_SIZE;
  const points = new Float32Array(ringCount * rowSize);
  for (let row = 0; row < ringCount; row++) {
    for (let index = 0; index < columnCount; index++) {
      const ring = Math.min(row * stride, mesh.ringCount - 1);
      const column = Math.min(index * stride, mesh.columnCount - 1);
      const source = getVertexOffset(mesh, ring, column);
      const target = row * rowSize + index * PROJECTED_SIZE;
      projectPoint(camera, vertices[source], vertices[source + 1], vertices[source + 2], points, target);
      points[target + 3] = ring;
      points[target + 4] = column;
      if (row > 0 && index > 0) {
        const diagonal = target - rowSize - PROJECTED_SIZE;
        fillTriangle(raster, points, diagonal, target - rowSize, target, meshIndex);
        fillTriangle(raster, points, diagonal, target, target - PROJECTED_SIZE, meshIndex);
      }
    }
  }
}

function rasterize(meshes: Mesh[], camera: Camera, stride: number, locations?: Float32Array): Float32Array {
  const { width, height } = camera;
  const raster = { width, height, depths: new Float32Array(width * height).fill(-Infinity), locations };
  meshes.forEach((mesh, index) => fillMesh(raster, camera, mesh, index, stride));
  return raster.depths;
}

/** Returns each pixel's depth, from a coarse version of the meshes. */
export function renderDepths(meshes: Mesh[], camera: Camera): Float32Array {
  return rasterize(meshes, camera, 4);
}

/** Returns each pixel's mesh index, ring and column. The mesh index of an empty pixel is -1. */
export function renderLocations(meshes: Mesh[], camera: Camera): Float32Array {
  const locations = new Float32Array(camera.width * camera.height * 3).fill(-1);
  rasterize(meshes, camera, 1, locations);
  return locations;
}
