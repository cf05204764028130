import type { HeadOptions, Illustration, PoseName, ScaleOptions } from '../illustrationSchema';
import { hashIntegers, hashText } from '../math/random';
import type { HeadMark, Layer } from '../patternSchema';
import { BUILDS, type Build } from './builds';
import type { HeadShape } from './headShapes/headShape';
import { HEAD_SHAPE_PRESETS } from './headShapes/presets';

export type Appearance = Omit<Illustration, 'description' | 'images'>;
type Head = HeadShape &
  Pick<HeadOptions, 'eyesOnTop' | 'iris' | 'horns' | 'mouth' | 'raisedBrow'> &
  Partial<Pick<HeadOptions, 'tongue'>> & { length: number };

/** One color form with every default applied. Lengths are in units of the body's greatest radius. */
export interface Specimen {
  seed: number;
  pose: PoseName;
  length: number;
  body: Omit<Build, 'headShape' | 'poses' | 'scales'>;
  head: Head;
  scales: Omit<ScaleOptions, 'skin'> & { skin?: string };
  color: string;
  belly: string;
  layers: Layer[];
  headMarks: HeadMark[];
}

/** A thicker body cannot turn tightly enough to cross itself. */
const MINIMUM_LOOPED_SLENDERNESS = 22;
const LOOPED_POSES: PoseName[] = ['loop', 'figureEight', 'doubleLoop'];

function createHead(options: Partial<HeadOptions>, preset: HeadShape, neckRadius: number): Head {
  const { size = 1, width = 1, height = 1, eyeSize = 1, snoutLength = 1 } = options;
  // `snoutLength` scales only the part before the eye, so sizes in head lengths are divided by `lengthRatio`.
  const lengthRatio = 1 + preset.eyePosition * (snoutLength - 1);
  return {
    ...preset,
    length: (size * lengthRatio * neckRadius) / preset.neckWidth,
    widths: preset.widths.map(value => (value * width) / lengthRatio),
    heights: preset.heights.map(value => (value * height) / lengthRatio),
    jawDepth: preset.jawDepth / lengthRatio,
    eyePosition: (preset.eyePosition * snoutLength) / lengthRatio,
    eyeRadius: (preset.eyeRadius * eyeSize) / lengthRatio,
    overhang: options.overhang ?? preset.overhang,
    beak: options.beak ?? preset.beak,
    raisedBrow: options.raisedBrow ?? 0,
    pupil: options.pupil ?? preset.pupil,
    snoutTilt: options.snoutTilt ?? preset.snoutTilt,
    eyesOnTop: options.eyesOnTop ?? false,
    iris: options.iris ?? '#4a3420',
    horns: options.horns ?? 'none',
    mouth: options.mouth ?? '#d9aaa4',
    tongue: options.tongue,
  };
}

export function createSpecimen(speciesId: string, base: Appearance, formName?: string): Specimen {
  const form = formName ? base.forms[formName] : undefined;
  const { headShape, poses, scales, ...build } = BUILDS[base.build];
  const body = { ...build, ...base.body, ...form?.body };
  const headOptions = { ...base.head, ...form?.head };
  const seed = hashText(`${speciesId}/${formName ?? ''}/${form?.seed ?? base.seed ?? 0}`);
  const pose = form?.pose ?? base.pose ?? poses[Math.floor(hashIntegers(seed, -1) * poses.length)];
  if (LOOPED_POSES.includes(pose) && body.slenderness < MINIMUM_LOOPED_SLENDERNESS) {
    throw new Error(
      `${speciesId}: pose "${pose}" needs a slenderness of at least ${MINIMUM_LOOPED_SLENDERNESS}, received ${body.slenderness}`,
    );
  }
  return {
    seed,
    pose,
    length: body.slenderness * 2,
    body,
    head: createHead(headOptions, HEAD_SHAPE_PRESETS[headOptions.shape ?? headShape], body.neckRadius),
    scales: { iridescence: 0, gap: 0, oblique: 0, ...scales, ...base.scales, ...form?.scales },
    color: form?.color ?? base.color,
    belly: form?.belly ?? base.belly,
    layers: form?.layers ?? base.layers ?? [],
    headMarks: form?.headMarks ?? base.headMarks ?? [],
  };
}
