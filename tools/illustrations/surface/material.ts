import type { Specimen } from '../anatomy/specimen';
import type { HeadOptions } from '../illustrationSchema';
import { blendColor, parseColor, scaleColor } from '../math/color';
import { hashIntegers, sampleNoise } from '../math/random';
import { lerp, smoothstep } from '../math/scalar';
import { ARC, CHART_X, CHART_Y, VENTRAL_ARC, type Mesh } from '../mesh/mesh';
import { TONGUE_FORK } from '../mesh/tongue';
import { BELLY_MIDLINE } from '../patternSchema';
import { computeRowDensities, sampleBodyScale } from './bodyScales';
import { createEyePainter } from './eye';
import { createFigurePainter } from './figureLayers';
import { createHeadMarkPainter } from './headMarks';
import { createShieldSampler, sampleOpenings } from './headShields';
import { FLANK_LENGTH, type Painter } from './paint';
import type { SurfaceSample } from './surfaceSample';
import { createTexturePainter } from './textureLayers';

export type Material = (vertex: Float64Array, sample: SurfaceSample) => void;

/** Where the belly begins on a snake without ventral plates. */
const DEFAULT_VENTRAL_ARC = 1 / BELLY_MIDLINE;

/** Resets `sample` to featureless skin at `vertex`. */
function locateSample({ head, length, scales }: Specimen, vertex: Float64Array, sample: SurfaceSample): void {
  const x = vertex[CHART_X];
  const y = Math.abs(vertex[CHART_Y]);
  const arc = Math.abs(vertex[ARC]);
  const bellyArc = vertex[VENTRAL_ARC] === 1 ? DEFAULT_VENTRAL_ARC : Math.min(vertex[VENTRAL_ARC], 0.9);
  const bodyAcross = arc < bellyArc ? arc / bellyArc : lerp(1, BELLY_MIDLINE, (arc - bellyArc) / (1 - bellyArc));
  const headAcross = y * 0.87 + 0.17 * smoothstep(0.98, 1.02, y) * (1.5 - y) * 2;
  sample.x = x;
  sample.y = y;
  sample.side = vertex[CHART_Y] < 0 ? -1 : 1;
  sample.along = ((x - 1) * head.length) / (length - head.length);
  sample.across = lerp(headAcross, bodyAcross, smoothstep(0.75, 1.35, x));
  sample.centerOffsetX = sample.centerOffsetY = sample.centerOffsetAlong = sample.centerOffsetAcross = 0;
  sample.slopeAlong = sample.slopeAcross = sample.edge = sample.scaleU = sample.scaleV = sample.scaleId = 0;
  sample.kind = 'shield';
  sample.exposure = 1;
  sample.gloss = scales.gloss;
  sample.catchlight = 0;
}

/** Returns a painter of the ground colors, then the layers, then the head marks. */
export function createPatternPainter(specimen: Specimen): Painter {
  const [backColor, bellyColor] = [parseColor(specimen.color), parseColor(specimen.belly)];
  const bodyLength = specimen.length - specimen.head.length;
  const painters = [
    ...specimen.layers.map((layer, index) => {
      const seed = specimen.seed + index * 37;
      return 'head' in layer
        ? createTexturePainter(layer, bodyLength, seed)
        : createFigurePainter(layer, bodyLength, seed);
    }),
    ...specimen.headMarks.map(createHeadMarkPainter),
  ];
  return sample => {
    blendColor(sample, backColor, 1);
    blendColor(sample, bellyColor, smoothstep(0.72, 1.02, sample.across + sample.centerOffsetAcross * 0.6));
    for (let index = 0; index < painters.length; index++) {
      painters[index](sample);
    }
  };
}

/** Varies the tone from patch to patch, from scale to scale and within each scale. */
function applyToneVariation({ head, seed }: Specimen, sample: SurfaceSample): void {
  const axial = sample.x * head.length + (seed & 127);
  const lateral = sample.across * sample.side * FLANK_LENGTH;
  const patch = 0.75 * sampleNoise(axial * 0.3, lateral * 0.45) + 0.4 * sampleNoise(axial * 1.7, lateral * 1.7);
  const grain = sampleNoise(axial * 11, lateral * 15);
  const scaleTone = (hashIntegers(sample.scaleId, 5) - 0.5) * (sample.kind === 'scale' ? 0.13 : 0.05);
  const strength = sample.across > 1 ? 0.4 : 1;
  scaleColor(
    sample,
    1 + strength * (0.06 * patch + 0.03 * grain + scaleTone + 0.09 * (0.55 - sample.edge * sample.edge)),
  );
  sample.red *= 1 + strength * (0.02 * patch + 0.1 * scaleTone);
  sample.blue *= 1 - strength * 0.03 * patch;
  sample.gloss *= 1 + 0.22 * grain + 2 * scaleTone;
}

function createSkinMaterial(specimen: Specimen, mesh: Mesh): Material {
  const { head, length, scales } = specimen;
  const rowDensities = computeRowDensities(specimen, mesh);
  const sampleShield = createShieldSampler(specimen);
  const paintPattern = createPatternPainter(specimen);
  const paintEye = createEyePainter(specimen);
  const skinColor = scales.skin ? parseColor(scales.skin) : undefined;
  return (vertex, sample) => {
    locateSample(specimen, vertex, sample);
    sampleBodyScale(specimen, rowDensities, vertex, sample);
    if (sample.x < 0.95) {
      sampleShield(vertex, sample);
      sampleOpenings(specimen, vertex, sample);
    }
    sample.centerOffsetAlong = (sample.centerOffsetX * head.length) / (length - head.length);
    paintPattern(sample);
    if (sample.kind === 'skin') {
      sample.gloss = 0.05;
      scaleColor(sample, 0.8);
      if (skinColor) {
        blendColor(sample, skinColor, smoothstep(0.75, 1, sample.x));
      }
    } else if (sample.kind === 'ventral') {
      sample.gloss = Math.max(scales.gloss * 0.8, 0.4);
    }
    applyToneVariation(specimen, sample);
    if (sample.x < 0.8) {
      paintEye(vertex, sample);
    }
  };
}

function createTongueMaterial(specimen: Specimen, tongue: HeadOptions['tongue']): Material {
  const [baseColor, tipColor] = [parseColor(tongue.color), parseColor(tongue.tip)];
  return (vertex, sample) => {
    locateSample(specimen, vertex, sample);
    blendColor(sample, baseColor, 1);
    blendColor(sample, tipColor, smoothstep(TONGUE_FORK - 0.06, TONGUE_FORK + 0.06, vertex[ARC]));
    sample.gloss = 0.6;
  };
}

export function createMaterial(specimen: Specimen, mesh: Mesh): Material {
  if (mesh.material === 'skin') {
    return createSkinMaterial(specimen, mesh);
  }
  if (mesh.material === 'tongue' && specimen.head.tongue) {
    return createTongueMaterial(specimen, specimen.head.tongue);
  }
  const paintPattern = createPatternPainter(specimen);
  const mouthColor = parseColor(specimen.head.mouth);
  return (vertex, sample) => {
    locateSample(specimen, vertex, sample);
    if (mesh.material === 'horn') {
      paintPattern(sample);
      scaleColor(sample, lerp(1.08, 0.72, vertex[ARC]));
    } else {
      blendColor(sample, mouthColor, 1);
      sample.gloss = 0.3;
      sample.slopeAlong = 0.12 * sampleNoise(sample.x * 22, vertex[CHART_Y] * 4);
      sample.exposure = smoothstep(1.05, 0.4, sample.x);
    }
  };
}
