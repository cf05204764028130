import { smoothstep } from '../math/scalar';
import { addScaled, cross, normalize, type Vector } from '../math/vector';
import { AMBIENT_VISIBILITY, KEY_VISIBILITY, NORMAL, VERTEX_SIZE, type Mesh } from '../mesh/mesh';
import { frameMeshes, projectPoint, type Camera, type Size } from './camera';
import { renderDepths } from './rasterizer';

interface ShadowMap {
  camera: Camera;
  depths: Float32Array;
}

export interface Shadows {
  key: ShadowMap[];
  ambient: ShadowMap[];
}

const MAP_SIZE = 320;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const projected = new Float32Array(3);

/** Renders depth from `count` directions that are spread evenly within `halfAngle` of `axis`. */
function renderCone(meshes: Mesh[], axis: Vector, halfAngle: number, count: number): ShadowMap[] {
  const first = normalize(cross(axis, [1, 0.1, 0]));
  const second = cross(axis, first);
  return Array.from({ length: count }, (_, index) => {
    const spread = Math.tan(Math.acos(1 - ((1 - Math.cos(halfAngle)) * (index + 0.5)) / count));
    const angle = index * GOLDEN_ANGLE;
    const direction = addScaled(addScaled(axis, first, spread * Math.cos(angle)), second, spread * Math.sin(angle));
    const camera = frameMeshes(meshes, normalize(direction), { width: MAP_SIZE, height: MAP_SIZE }, 0.97);
    return { camera, depths: renderDepths(meshes, camera) };
  });
}

export function renderShadows(meshes: Mesh[], keyDirection: Vector, skyDirection: Vector): Shadows {
  return { key: renderCone(meshes, keyDirection, 0.33, 12), ambient: renderCone(meshes, skyDirection, 1.35, 26) };
}

function getVisibility({ camera, depths }: ShadowMap, x: number, y: number, z: number): number {
  projectPoint(camera, x, y, z, projected, 0);
  const column = Math.round(projected[0]);
  const row = Math.round(projected[1]);
  if (column < 0 || row < 0 || column >= MAP_SIZE || row >= MAP_SIZE) {
    return 1;
  }
  return smoothstep(3, 0.5, (depths[row * MAP_SIZE + column] - projected[2]) * camera.scale);
}

/** Stores in `attribute` the unshadowed fraction of the light that each vertex faces. */
function bakeVisibility({ vertices }: Mesh, maps: ShadowMap[], attribute: number): void {
  const bias = 1.5 / maps[0].camera.scale;
  for (let offset = 0; offset < vertices.length; offset += VERTEX_SIZE) {
    const normalX = vertices[offset + NORMAL];
    const normalY = vertices[offset + NORMAL + 1];
    const normalZ = vertices[offset + NORMAL + 2];
    const x = vertices[offset] + normalX * bias;
    const y = vertices[offset + 1] + normalY * bias;
    const z = vertices[offset + 2] + normalZ * bias;
    let received = 0.05;
    let total = 0.05;
    for (const map of maps) {
      const { direction } = map.camera;
      const incidence = normalX * direction[0] + normalY * direction[1] + normalZ * direction[2];
      if (incidence > 0) {
        received += incidence * getVisibility(map, x, y, z);
        total += incidence;
      }
    }
    vertices[offset + attribute] = received / total;
  }
}

export function bakeShadows(mesh: Mesh, shadows: Shadows): void {
  bakeVisibility(mesh, shadows.key, KEY_VISIBILITY);
  bakeVisibility(mesh, shadows.ambient, AMBIENT_VISIBILITY);
}

/** Returns the opacity, from 0 to 255, of the shadow on the plane z = 0 in an image of `size`. */
export function renderGroundShadow(camera: Camera, shadows: Shadows, { width, height }: Size): Uint8Array {
  const { right, up, direction, scale } = camera;
  const maps = [...shadows.key, ...shadows.ambient];
  const totalWeight = maps.reduce((sum, map) => sum + map.camera.direction[2], 0);
  const opacities = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const horizontal = (((column + 0.5) * camera.width) / width - camera.originX) / scale;
      const vertical = (camera.originY - ((row + 0.5) * camera.height) / height) / scale;
      const depth = (-vertical * up[2]) / direction[2];
      const x = horizontal * right[0] + vertical * up[0] + depth * direction[0];
      const y = horizontal * right[1] + vertical * up[1] + depth * direction[1];
      let blocked = 0;
      for (const map of maps) {
        blocked += map.camera.direction[2] * (1 - getVisibility(map, x, y, 0));
      }
      const borderFade = smoothstep(0, width * 0.05, Math.min(column, row, width - 1 - column, height - 1 - row));
      opacities[row * width + column] = 255 * (blocked / totalWeight) ** 1.9 * borderFade;
    }
  }
  return opacities;
}
