import sharp, { type Sharp } from 'sharp';
import { getTriangularity } from '../anatomy/sections';
import type { Specimen } from '../anatomy/specimen';
import { smoothstep } from '../math/scalar';
import { CHART_X, interpolateVertex, VERTEX_SIZE } from '../mesh/mesh';
import type { Scene } from '../scenes';
import { createMaterial } from '../surface/material';
import { SurfaceSample } from '../surface/surfaceSample';
import { frameMeshes, type Camera, type Size } from './camera';
import { createLighting, shadeSample, type Lighting } from './lighting';
import { renderLocations } from './rasterizer';
import { bakeShadows, renderGroundShadow, renderShadows } from './shadows';

export interface OutputSize extends Size {
  /** Samples per pixel along each axis. */
  supersampling: number;
}

const GROUND_SHADOW_SIZE = { width: 240, height: 180 };
const SHADOW_COLOR = '#554832';

function shadePixels(specimen: Specimen, scene: Scene, camera: Camera, lighting: Lighting): Uint8ClampedArray {
  const locations = renderLocations(scene.meshes, camera);
  const materials = scene.meshes.map(mesh => createMaterial(specimen, mesh));
  const pixels = new Uint8ClampedArray(camera.width * camera.height * 4);
  const vertex = new Float64Array(VERTEX_SIZE);
  const sample = new SurfaceSample();
  const [start, end] = scene.span ?? [0, Infinity];
  const fadeLength = scene.span ? (end - start) * 0.11 : 1;
  for (let pixel = 0; pixel < camera.width * camera.height; pixel++) {
    const meshIndex = locations[pixel * 3] | 0;
    if (meshIndex >= 0) {
      interpolateVertex(scene.meshes[meshIndex], locations[pixel * 3 + 1], locations[pixel * 3 + 2], vertex);
      materials[meshIndex](vertex, sample);
      shadeSample(lighting, vertex, sample, pixels, pixel * 4);
      const distanceToCut = Math.min(end - vertex[CHART_X], start > 0 ? vertex[CHART_X] - start : Infinity);
      pixels[pixel * 4 + 3] = 255 * smoothstep(0.15 * fadeLength, 1.15 * fadeLength, distanceToCut);
    }
  }
  return pixels;
}

/** Renders `scene` on a transparent background. */
export async function renderScene(specimen: Specimen, scene: Scene, size: OutputSize): Promise<Sharp> {
  const { width, height, supersampling } = size;
  const sampledSize = { width: Math.round(width * supersampling), height: Math.round(height * supersampling) };
  const camera = frameMeshes(scene.meshes, scene.viewDirection, sampledSize, scene.fill);
  const lighting = createLighting(
    camera,
    specimen.scales.iridescence,
    scene.isGrounded ? getTriangularity(specimen) : 0,
  );
  const shadows = renderShadows(scene.meshes, lighting.key, scene.isGrounded ? [0, 0, 1] : lighting.sky);
  scene.meshes.forEach(mesh => bakeShadows(mesh, shadows));
  const pixels = shadePixels(specimen, scene, camera, lighting);
  const snake = sharp(pixels, { raw: { ...sampledSize, channels: 4 } }).resize(width, height, { kernel: 'mitchell' });
  if (!scene.isGrounded) {
    return snake;
  }
  const opacities = await sharp(renderGroundShadow(camera, shadows, GROUND_SHADOW_SIZE), {
    raw: { ...GROUND_SHADOW_SIZE, channels: 1 },
  })
    .blur(1.4)
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const shadow = await sharp({ create: { ...GROUND_SHADOW_SIZE, channels: 3, background: SHADOW_COLOR } })
    .joinChannel(opacities, { raw: { ...GROUND_SHADOW_SIZE, channels: 1 } })
    .png()
    .toBuffer();
  return sharp(shadow)
    .resize(width, height)
    .composite([{ input: await snake.raw().toBuffer(), raw: { width, height, channels: 4 } }]);
}
