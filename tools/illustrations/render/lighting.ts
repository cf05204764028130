import { clamp, getLength, lerp, smoothstep } from '../math/scalar';
import { addScaled, normalize, type Vector } from '../math/vector';
import { AMBIENT_VISIBILITY, KEY_VISIBILITY, NORMAL, TANGENT } from '../mesh/mesh';
import type { SurfaceSample } from '../surface/surfaceSample';
import type { Camera } from './camera';

/** Unit vectors that point away from the scene. The lights follow the camera, so that every view is lit alike. */
export interface Lighting {
  view: Vector;
  key: Vector;
  /** Halfway between `key` and `view`. */
  highlight: Vector;
  sky: Vector;
  iridescence: number;
}

/** `raking`, from 0 to 1, moves the key light to the side, so that the two faces of a ridge differ. */
export function createLighting({ direction, right, up }: Camera, iridescence: number, raking: number): Lighting {
  const key = normalize(addScaled(addScaled(direction, right, lerp(-0.4, -1, raking)), up, 1.1));
  return {
    view: direction,
    key,
    highlight: normalize(addScaled(key, direction, 1)),
    sky: normalize(addScaled(direction, up, 1.1)),
    iridescence,
  };
}

/** Converts linear light to a byte, compressing the highlights. */
function encodeChannel(value: number): number {
  return 255 * Math.sqrt(value < 0.75 ? value : 1 - 0.0625 / (value - 0.5));
}

/** Lights `sample` and writes its red, green and blue bytes at `offset`. */
export function shadeSample(
  { view, key, highlight, sky, iridescence }: Lighting,
  vertex: Float64Array,
  sample: SurfaceSample,
  pixels: Uint8ClampedArray,
  offset: number,
): void {
  const baseX = vertex[NORMAL];
  const baseY = vertex[NORMAL + 1];
  const baseZ = vertex[NORMAL + 2];
  const tangentX = vertex[TANGENT];
  const tangentY = vertex[TANGENT + 1];
  const tangentZ = vertex[TANGENT + 2];
  const { slopeAlong, gloss, exposure } = sample;
  const slopeAcross = sample.slopeAcross * sample.side;
  const x = baseX + tangentX * slopeAlong + (tangentY * baseZ - tangentZ * baseY) * slopeAcross;
  const y = baseY + tangentY * slopeAlong + (tangentZ * baseX - tangentX * baseZ) * slopeAcross;
  const z = baseZ + tangentZ * slopeAlong + (tangentX * baseY - tangentY * baseX) * slopeAcross;
  const inverseLength = 1 / getLength(x, y, z);
  const keyCosine = (x * key[0] + y * key[1] + z * key[2]) * inverseLength;
  const skyCosine = (x * sky[0] + y * sky[1] + z * sky[2]) * inverseLength;
  const viewCosine = clamp((x * view[0] + y * view[1] + z * view[2]) * inverseLength);
  const highlightGap = 1 - (x * highlight[0] + y * highlight[1] + z * highlight[2]) * inverseLength;

  const ambientVisibility = vertex[AMBIENT_VISIBILITY];
  const keyVisibility = vertex[KEY_VISIBILITY];
  const direct = 0.7 * clamp((keyCosine + 0.08) / 1.08) * keyVisibility;
  const ambient = (0.3 + 0.14 * skyCosine) * lerp(0.3, 1, ambientVisibility) + 0.08 * viewCosine;
  const bounce = 0.24 * clamp(0.55 - skyCosine);
  // A darker contour separates a pale snake from the pale backdrop.
  const contour = lerp(0.55, 1, smoothstep(0.02, 0.36, baseX * view[0] + baseY * view[1] + baseZ * view[2]));
  const skyReflection = smoothstep(0.35, 0.95, 2 * viewCosine * skyCosine - 0.67) * ambientVisibility;
  const grazing = (1 - viewCosine) * (1 - viewCosine) * clamp(skyCosine + 0.4) * ambientVisibility;
  const broadGlint = (0.028 + 0.03 * gloss) * Math.exp(-highlightGap * 9);
  const sharpGlint = 0.42 * gloss * gloss * Math.exp(-highlightGap * (22 + 50 * gloss));
  const sheen = (0.004 + 0.035 * gloss) * skyReflection + (0.015 + 0.07 * gloss) * grazing;
  const specular =
    ((broadGlint + sharpGlint) * keyVisibility + sheen) * exposure * Math.min(1, 0.2 + gloss * 8) + sample.catchlight;
  const film = iridescence * gloss * 0.04 * smoothstep(0.3, 0.02, highlightGap) * keyVisibility;
  const filmPhase = smoothstep(0.02, 0.16, highlightGap);
  const shade = exposure * contour;
  const red = sample.red * sample.red * (direct * 1.01 + ambient * 1.07 + bounce * 1.25);
  const green = sample.green * sample.green * (direct + ambient + bounce);
  const blue = sample.blue * sample.blue * (direct * 0.98 + ambient * 0.98 + bounce * 0.8);
  pixels[offset] = encodeChannel((red + specular * 0.96 + film * filmPhase) * shade);
  pixels[offset + 1] = encodeChannel((green + specular + film * 0.45 * (1 - filmPhase)) * shade);
  pixels[offset + 2] = encodeChannel((blue + specular * 1.06 + film * 1.3) * shade);
}
