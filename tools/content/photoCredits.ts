import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readYamlFile, type ParseResult } from './readYamlFile';

/** The licenses that allow use in a paid app. NonCommercial and NoDerivatives licenses are deliberately absent. */
const LICENSES = [
  'CC0 1.0',
  'CC BY 2.0',
  'CC BY 3.0',
  'CC BY 4.0',
  'CC BY-SA 2.0',
  'CC BY-SA 3.0',
  'CC BY-SA 4.0',
] as const;

export type License = (typeof LICENSES)[number];

const textSchema = z.string().trim().min(1);
const creditSchema = z.strictObject({
  file: textSchema,
  author: textSchema,
  license: z.enum(LICENSES),
  source: z.url({ protocol: /^https?$/ }),
  caption: textSchema.optional(),
  /** What the photograph shows, for a screen reader. */
  description: textSchema.optional(),
  /** The provenance that `npm run content:photos` records. */
  iNaturalist: z
    .strictObject({
      photoId: z.int(),
      taxonId: z.int(),
      taxonName: textSchema,
      downloadUrl: z.url(),
      retrievedOn: z.iso.date(),
      sha256: z.string(),
    })
    .optional(),
});

export type PhotoCredit = z.infer<typeof creditSchema>;

export const CREDITS_FILE_NAME = 'credits.yaml';

export function getPhotoDirectory(speciesId: string): string {
  return `photos/${speciesId}`;
}

export function getCreditsFile(speciesId: string): string {
  return `${getPhotoDirectory(speciesId)}/${CREDITS_FILE_NAME}`;
}

export function getLicenseUrl(license: License): string {
  const [, code, version] = license.toLowerCase().split(' ');
  return license === 'CC0 1.0'
    ? 'https://creativecommons.org/publicdomain/zero/1.0/'
    : `https://creativecommons.org/licenses/${code}/${version}/`;
}

/** Returns the credits in carousel order. A species without a credits file has none. */
export function readCredits(sourceDirectory: string, speciesId: string): ParseResult<PhotoCredit[]> {
  const file = getCreditsFile(speciesId);
  return existsSync(path.join(sourceDirectory, file))
    ? readYamlFile(sourceDirectory, file, z.array(creditSchema))
    : { value: [], faults: [] };
}
