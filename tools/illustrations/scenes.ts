import { getTriangularity } from './anatomy/sections';
import type { Specimen } from './anatomy/specimen';
import type { ViewName } from './illustrationSchema';
import { lerp, smoothstep, toRadians } from './math/scalar';
import type { Vector } from './math/vector';
import { bendMesh, createStraightMesh, type MeshOptions } from './mesh/bodyMesh';
import { openMouth } from './mesh/gape';
import { createHornMeshes } from './mesh/horns';
import type { Mesh } from './mesh/mesh';
import { createTongueMeshes } from './mesh/tongue';
import { createArchedSpine, createRearedSpine, createRestingSpine, getRestingElevation } from './pose/poses';
import { getFrame, traceSpine, type Spine } from './pose/spine';

export interface Scene {
  meshes: Mesh[];
  /** Points from the snake toward the camera. */
  viewDirection: Vector;
  /** The fraction of the image that the meshes span. */
  fill: number;
  /** For a close view, the span of the head chart's `x` that is shown. */
  span?: [number, number];
  /** Whether the snake casts a shadow on the ground. */
  isGrounded?: boolean;
}

/** The species views, and the views that only Identify's trait pictures use. */
export type SceneName = ViewName | 'back' | 'skin';

/** `azimuth` turns the camera from the -y axis toward -x, where a close view's snout is. Both are in degrees. */
function getViewDirection(elevation: number, azimuth = 0): Vector {
  const horizontal = Math.cos(toRadians(elevation));
  return [
    -horizontal * Math.sin(toRadians(azimuth)),
    -horizontal * Math.cos(toRadians(azimuth)),
    Math.sin(toRadians(elevation)),
  ];
}

function createMeshes(specimen: Specimen, spine: Spine, options: MeshOptions, isMouthOpen = false): Mesh[] {
  const body = createStraightMesh(specimen, options);
  const meshes = [
    ...(isMouthOpen ? openMouth(specimen, body) : [body]),
    ...createHornMeshes(specimen),
    ...(isMouthOpen ? [] : createTongueMeshes(specimen)),
  ];
  return meshes.map(mesh => bendMesh(specimen, mesh, spine));
}

/** Returns a spine whose heading and pitch, in degrees, are functions of the distance in head lengths. */
function traceNeck(specimen: Specimen, getHeading: (x: number) => number, getPitch: (x: number) => number): Spine {
  return traceSpine(
    specimen,
    distance => toRadians(getHeading(distance / specimen.head.length)),
    distance => toRadians(getPitch(distance / specimen.head.length)),
  );
}

function createHeadSideScene(specimen: Specimen, isMouthOpen: boolean): Scene {
  const isRigid = specimen.body.neckPitch < 10;
  const span: [number, number] = [0, specimen.head.neckWidth > 0.35 ? 2.1 : 1.65];
  const spine = traceNeck(
    specimen,
    () => 0,
    x => lerp(6, isRigid ? 20 : 62, smoothstep(0.8, 1.9, x)),
  );
  const viewDirection = isMouthOpen ? getViewDirection(2, 36) : getViewDirection(specimen.head.eyesOnTop ? 36 : 17, 12);
  return { meshes: createMeshes(specimen, spine, { span }, isMouthOpen), viewDirection, fill: 0.93, span };
}

function createHeadTopScene(specimen: Specimen): Scene {
  const span: [number, number] = [0, 1.9];
  const spine = traceNeck(
    specimen,
    x => lerp(14, -18, smoothstep(0.9, 2.2, x)),
    () => 0,
  );
  return { meshes: createMeshes(specimen, spine, { span }), viewDirection: getViewDirection(84), fill: 0.92, span };
}

function createInflatedScene(specimen: Specimen): Scene {
  const span: [number, number] = [0, 4.3];
  const getPitch = (x: number): number => 48 * smoothstep(0.7, 2.8, x) - 14 * smoothstep(3, 4.6, x);
  const meshes = createMeshes(
    specimen,
    traceNeck(specimen, () => 0, getPitch),
    { span, display: 'inflated' },
  );
  return { meshes, viewDirection: getViewDirection(8, 12), fill: 0.92, span };
}

function createArchedScene(specimen: Specimen): Scene {
  const span: [number, number] = [0, 6.5];
  const meshes = createMeshes(specimen, createArchedSpine(specimen), { span });
  return { meshes, viewDirection: getViewDirection(22, 16), fill: 0.9, span, isGrounded: true };
}

/** Builds arched lengths of the midbody, one above the other, each rolled toward the camera by its angle in degrees. */
function createMidbodyScene(specimen: Specimen, rolls: number[], length: number, fill: number): Scene {
  const center = specimen.length * 0.45;
  const span: [number, number] = [
    (center - length / 2) / specimen.head.length,
    (center + length / 2) / specimen.head.length,
  ];
  const separation = 2.45 * Math.max(1, specimen.body.depthRatio * 0.9) + 0.45 * getTriangularity(specimen);
  const meshes = rolls.map((roll, index) => {
    const traced = traceSpine(
      specimen,
      () => 0,
      distance => 0.5 * Math.tanh((distance - center) / length),
    );
    const [xs, ys, zs] = traced.coordinates;
    const top = getFrame(traced, center).center[2] + index * separation;
    const spine: Spine = { ...traced, coordinates: [xs, ys, zs.map(z => z - top)], roll: toRadians(roll) };
    return bendMesh(specimen, createStraightMesh(specimen, { span }), spine);
  });
  return { meshes, viewDirection: getViewDirection(0), fill, span };
}

export function createScene(specimen: Specimen, name: SceneName): Scene {
  switch (name) {
    case 'body':
      return {
        meshes: createMeshes(specimen, createRestingSpine(specimen), {}),
        viewDirection: getViewDirection(getRestingElevation(specimen)),
        fill: 0.92,
        isGrounded: true,
      };
    case 'hood':
      return {
        meshes: createMeshes(specimen, createRearedSpine(specimen), { display: 'hood' }),
        viewDirection: getViewDirection(17),
        fill: 0.92,
        isGrounded: true,
      };
    case 'head':
    case 'gape':
      return createHeadSideScene(specimen, name === 'gape');
    case 'headTop':
      return createHeadTopScene(specimen);
    case 'inflated':
      return createInflatedScene(specimen);
    case 'arched':
      return createArchedScene(specimen);
    case 'scales':
      return createMidbodyScene(specimen, [lerp(44, 72, getTriangularity(specimen)), -72], 7.6, 0.96);
    case 'back':
      return createMidbodyScene(specimen, [78], 6, 1.02);
    case 'skin':
      return createMidbodyScene(specimen, [60], 5, 2.7);
  }
}
