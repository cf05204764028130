import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { illustrationSchema, type Illustration } from './illustrationSchema';

const speciesFileSchema = z.object({ illustration: illustrationSchema });

/** Reads the `illustration` key of a species file. Errors name `filePath`. */
export function readIllustration(filePath: string): Illustration {
  try {
    return speciesFileSchema.parse(parse(readFileSync(filePath, 'utf8'))).illustration;
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`${filePath}: ${message}`, { cause: error });
  }
}
