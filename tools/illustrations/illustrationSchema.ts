import { z } from 'zod';
import { colorSchema, fractionSchema, headMarkSchema, layerSchema } from './patternSchema';

export const BUILD_NAMES = [
  'thread',
  'blind',
  'burrower',
  'slenderBurrower',
  'stout',
  'moderate',
  'cobra',
  'mamba',
  'whip',
  'tree',
  'vine',
  'file',
  'python',
  'sea',
  'adder',
  'dwarfAdder',
  'sidewinder',
] as const;
const HEAD_SHAPE_NAMES = [
  'viper',
  'dwarfViper',
  'nightAdder',
  'coffin',
  'cobra',
  'shieldNose',
  'sea',
  'colubrid',
  'largeEyed',
  'lance',
  'broad',
  'house',
  'wolf',
  'small',
  'python',
  'dwarfPython',
  'sand',
  'beaked',
  'burrower',
  'quill',
  'shovel',
  'blind',
  'beakedBlind',
  'thread',
] as const;
export const POSE_NAMES = [
  'coil',
  'hairpin',
  'crescent',
  'sidewind',
  'wave',
  'meander',
  'spiral',
  'loop',
  'figureEight',
  'doubleLoop',
  'serpentine',
  'pile',
  'alert',
  'swim',
] as const;
const VIEW_NAMES = ['body', 'head', 'scales', 'headTop', 'hood', 'inflated', 'gape', 'arched'] as const;
const REQUIRED_VIEW_NAMES = ['body', 'head', 'scales'] as const;

const multiplierSchema = z.number().min(0.5).max(1.8);
const sentenceSchema = z
  .string()
  .min(10)
  .max(240)
  .refine(
    text => !/illustration|photograph/i.test(text),
    'Omit "Illustration" and "photograph": the app adds the kind',
  );

const bodySchema = z.strictObject({
  slenderness: z.number().min(10).max(90),
  tail: z.number().min(0.01).max(0.45),
  neckRadius: z.number().min(0.4).max(1),
  tailTip: z.enum(['tapered', 'abrupt', 'blunt', 'spine', 'paddle']),
  hood: z.number().min(1).max(3.5),
});
const headSchema = z.strictObject({
  shape: z.enum(HEAD_SHAPE_NAMES),
  size: multiplierSchema,
  width: multiplierSchema,
  height: multiplierSchema,
  eyeSize: z.number().min(0).max(1.8),
  eyesOnTop: z.boolean(),
  pupil: z.enum(['round', 'vertical', 'keyhole']),
  iris: colorSchema,
  snoutTilt: z.number().min(-1).max(1),
  snoutLength: multiplierSchema,
  overhang: z.number().min(0).max(0.4),
  beak: fractionSchema,
  raisedBrow: fractionSchema,
  horns: z.enum(['none', 'single', 'tuft', 'stub', 'nasal']),
  mouth: colorSchema,
  tongue: z.strictObject({ color: colorSchema, tip: colorSchema }),
});
const scalesSchema = z.strictObject({
  rows: z.number().int().min(10).max(90),
  keel: fractionSchema,
  gloss: fractionSchema,
  iridescence: fractionSchema,
  gap: fractionSchema,
  skin: colorSchema,
  oblique: fractionSchema,
});

const appearanceFields = {
  description: sentenceSchema,
  color: colorSchema,
  belly: colorSchema,
  pose: z.enum(POSE_NAMES).optional(),
  seed: z.number().int().optional(),
  body: bodySchema.partial().optional(),
  head: headSchema.partial().optional(),
  scales: scalesSchema.partial().optional(),
  layers: z.array(layerSchema).optional(),
  headMarks: z.array(headMarkSchema).optional(),
};
const formSchema = z.strictObject(appearanceFields).partial({ color: true, belly: true });
const formNameSchema = z.string().regex(/^[a-z]+$/, 'Expected a form name of lowercase letters');
const imageSchema = z.strictObject({
  view: z.enum(VIEW_NAMES),
  form: formNameSchema.optional(),
  caption: sentenceSchema,
});

export type ImageEntry = z.output<typeof imageSchema>;

/** Returns the part of an image's file name that follows the species ID. */
export function getImageName({ view, form }: ImageEntry): string {
  const viewName = view.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  return form ? `${form}_${viewName}` : viewName;
}

export const illustrationSchema = z
  .strictObject({
    build: z.enum(BUILD_NAMES),
    ...appearanceFields,
    forms: z.record(formNameSchema, formSchema).default({}),
    images: z.array(imageSchema),
  })
  .superRefine(({ images, forms }, context) => {
    const addIssue = (message: string): void => context.addIssue({ code: 'custom', path: ['images'], message });
    const names = images.map(getImageName);
    if (images[0]?.view !== 'body' && images[0]?.view !== 'hood') {
      addIssue('The first image must have view "body" or "hood"');
    }
    REQUIRED_VIEW_NAMES.filter(view => !images.some(image => image.view === view)).forEach(view =>
      addIssue(`No image has view "${view}"`),
    );
    names.filter((name, index) => names.indexOf(name) < index).forEach(name => addIssue(`Duplicate image "${name}"`));
    images
      .filter(({ form }) => form && !Object.hasOwn(forms, form))
      .forEach(({ form }) => addIssue(`Form "${form}" is not defined in forms`));
    Object.keys(forms)
      .filter(form => !images.some(image => image.form === form))
      .forEach(form => addIssue(`No image shows form "${form}"`));
  });

export type Illustration = z.output<typeof illustrationSchema>;
export type BuildName = (typeof BUILD_NAMES)[number];
export type HeadShapeName = (typeof HEAD_SHAPE_NAMES)[number];
export type PoseName = (typeof POSE_NAMES)[number];
export type ViewName = (typeof VIEW_NAMES)[number];
export type BodyOptions = z.output<typeof bodySchema>;
export type HeadOptions = z.output<typeof headSchema>;
export type ScaleOptions = z.output<typeof scalesSchema>;
