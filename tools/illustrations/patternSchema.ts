import { z } from 'zod';

/** The `across` coordinate of the belly's midline. The spine is 0 and the edge of the ventral plates is 1. */
export const BELLY_MIDLINE = 1.3;
/** The head chart's `y` coordinate of the chin's midline. The crown's midline is 0 and the mouth is 1. */
export const CHIN_MIDLINE = 1.5;

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, "Expected a quoted hex color such as '#a07f4c'");
export const fractionSchema = z.number().min(0).max(1);

function createRangeSchema(maximum: number): z.ZodType<[number, number], [number, number]> {
  const bound = z.number().min(0).max(maximum);
  return z.tuple([bound, bound]).refine(([start, end]) => start < end, 'Expected [start, end] with start < end');
}

const paint = { color: colorSchema, opacity: fractionSchema.default(1) };
const outline = { outline: colorSchema.optional(), outlineWidth: z.number().positive().max(4).default(1) };

const layer = {
  ...paint,
  along: createRangeSchema(1).default([0, 1]),
  across: createRangeSchema(BELLY_MIDLINE).default([0, 1]),
  fadeAlong: fractionSchema.default(0.01),
  fadeAcross: fractionSchema.default(0.03),
};
const texture = { ...layer, head: z.boolean().default(true) };
const figure = {
  ...layer,
  ...outline,
  blur: fractionSchema.default(0),
  irregularity: fractionSchema.default(0.3),
};
const repetition = {
  count: z.number().positive().max(300),
  offset: z.number().default(0),
  stagger: fractionSchema.default(0),
};
const bands = { ...figure, ...repetition, width: fractionSchema.default(0.4), taper: z.number().min(0).default(1) };
const stripe = { ...figure, at: z.number().min(0).max(BELLY_MIDLINE).default(0), width: z.number().positive() };

export const layerSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('wash'), ...texture, fadeAcross: fractionSchema.default(0.2) }),
  z.strictObject({ type: z.literal('bands'), ...bands, slant: z.number().default(0) }),
  z.strictObject({ type: z.literal('chevrons'), ...bands, slant: z.number().default(1.4) }),
  z.strictObject({
    type: z.literal('stripe'),
    ...stripe,
    across: createRangeSchema(BELLY_MIDLINE).default([0, BELLY_MIDLINE]),
  }),
  z.strictObject({ type: z.literal('zigzag'), ...stripe, count: repetition.count, amplitude: fractionSchema }),
  z.strictObject({
    type: z.literal('blotches'),
    ...stripe,
    ...repetition,
    across: createRangeSchema(BELLY_MIDLINE).default([0, BELLY_MIDLINE]),
    length: z.number().positive().max(1.5).default(0.55),
    shape: z.enum(['oval', 'diamond', 'rectangle', 'hourglass', 'triangle', 'invertedTriangle']).default('oval'),
  }),
  z.strictObject({ type: z.literal('speckles'), ...texture, density: fractionSchema.default(0.15) }),
  z.strictObject({ type: z.literal('stipple'), ...texture, density: fractionSchema.default(0.3) }),
  z.strictObject({
    type: z.literal('mottle'),
    ...texture,
    density: fractionSchema.default(0.4),
    size: z.number().positive().default(0.6),
  }),
  z.strictObject({
    type: z.literal('scaleMarks'),
    ...texture,
    part: z.enum(['edge', 'tip', 'base', 'center', 'keel']),
    size: fractionSchema.default(0.35),
    density: fractionSchema.default(1),
  }),
]);

const MAXIMUM_HEAD_X = 12;
const point = z.tuple([z.number().min(-0.5).max(MAXIMUM_HEAD_X), z.number().min(-0.5).max(2)]);
const mark = { ...paint, ...outline, blur: fractionSchema.default(0), density: fractionSchema.default(1) };
const headX = createRangeSchema(MAXIMUM_HEAD_X);
const headY = createRangeSchema(CHIN_MIDLINE);
const patch = { ...mark, slant: z.number().default(0) };

export const headMarkSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('line'),
    ...mark,
    points: z.array(point).min(2),
    width: z.number().positive().default(0.05),
  }),
  z.strictObject({ type: z.literal('polygon'), ...mark, points: z.array(point).min(3) }),
  z.strictObject({ type: z.literal('spot'), ...mark, at: point, size: z.number().positive().default(0.1) }),
  z.strictObject({ type: z.literal('cap'), ...patch, x: headX.default([0, 1]), y: headY.default([0, 0.8]) }),
  z.strictObject({ type: z.literal('lips'), ...patch, x: headX.default([0, 0.95]), y: headY.default([0.83, 1]) }),
  z.strictObject({ type: z.literal('collar'), ...patch, x: headX, y: headY.default([0, 1.2]) }),
  z.strictObject({ type: z.literal('throat'), ...patch, x: headX, y: headY.default([0.95, CHIN_MIDLINE]) }),
  z.strictObject({
    type: z.literal('sutures'),
    ...paint,
    x: headX.default([0, 0.9]),
    y: headY.default([0.8, 1.15]),
    size: fractionSchema.default(0.3),
  }),
]);

export type Layer = z.output<typeof layerSchema>;
export type HeadMark = z.output<typeof headMarkSchema>;
