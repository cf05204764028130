import { z } from 'zod';
import {
  ACTIVITY_TIMES,
  BEHAVIORS,
  COLORS,
  DANGER_LEVELS,
  ENCOUNTER_FREQUENCIES,
  FAMILIES,
  HABITATS,
  HEAD_SHAPES,
  PATTERNS,
  SCALE_TYPES,
  SECTION_NAMES,
  VENOM_TYPES,
} from '../../src/species/schema';

const textSchema = z.string().trim().min(1);
const lengthCmSchema = z.int().positive();
const positionSchema = z.tuple([z.number().min(8).max(42), z.number().min(-38).max(-13)]);

/** The authored fields of content/species/<id>.yaml, apart from `illustration`. */
export const accountSchema = z.strictObject({
  commonName: textSchema,
  altNames: z.array(textSchema),
  scientificName: textSchema,
  synonyms: z.array(textSchema),
  family: z.enum(FAMILIES),
  taxonKey: z.string().regex(/^\d+$/).nullable(),
  inReducedEdition: z.boolean(),
  dangerLevel: z.enum(DANGER_LEVELS),
  venomType: z.enum(VENOM_TYPES),
  dangerSummary: textSchema.max(160),
  keyFeatures: z.array(textSchema.max(70)).min(2).max(4),
  lengthMinCm: lengthCmSchema.nullable(),
  lengthAvgCm: lengthCmSchema,
  lengthMaxCm: lengthCmSchema,
  headShapes: z.array(z.enum(HEAD_SHAPES)).min(1),
  scaleTypes: z.array(z.enum(SCALE_TYPES)).min(1),
  habitats: z.array(z.enum(HABITATS)).min(1),
  colors: z.array(z.enum(COLORS)).min(1),
  patterns: z.array(z.enum(PATTERNS)).min(1),
  behaviors: z.array(z.enum(BEHAVIORS)),
  activityTimes: z.array(z.enum(ACTIVITY_TIMES)).min(1),
  encounterFrequency: z.enum(ENCOUNTER_FREQUENCIES),
  sections: z.record(z.enum(SECTION_NAMES), textSchema),
  range: z.array(z.array(positionSchema).min(3)).min(1),
});

export type Account = z.infer<typeof accountSchema>;
