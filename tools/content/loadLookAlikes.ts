import path from 'node:path';
import { z } from 'zod';
import type { Fault } from './fault';
import { listDirectory } from './files';
import { findDuplicates } from './findDuplicates';
import { readYamlFile } from './readYamlFile';

const pairSchema = z.strictObject({
  species: z.tuple([z.string(), z.string()]),
  tellApart: z.string().trim().min(1),
});

export type LookAlikePair = z.infer<typeof pairSchema>;

interface LocatedPair extends LookAlikePair {
  file: string;
  field: string;
}

function validateReferences({ file, field, species }: LocatedPair, speciesIds: string[]): Fault[] {
  if (species[0] === species[1]) {
    return [{ file, field, message: `pairs "${species[0]}" with itself` }];
  }
  return species
    .filter(speciesId => !speciesIds.includes(speciesId))
    .map(speciesId => ({ file, field, message: `"${speciesId}" is not a species ID` }));
}

export function loadLookAlikes(
  sourceDirectory: string,
  speciesIds: string[],
): { pairs: LookAlikePair[]; faults: Fault[] } {
  const documents = listDirectory(path.join(sourceDirectory, 'look-alikes'))
    .map(fileName => `look-alikes/${fileName}`)
    .map(file => ({ file, ...readYamlFile(sourceDirectory, file, z.array(pairSchema)) }));
  const pairs = documents.flatMap(({ file, value }) =>
    (value ?? []).map((pair, index): LocatedPair => ({ ...pair, file, field: `[${index}].species` })),
  );
  const duplicateFaults = findDuplicates(pairs, ({ species }) => species.toSorted().join()).map(({ item, first }) => ({
    file: item.file,
    field: item.field,
    message: `the pair ${item.species.join(', ')} is also in ${first.file} at ${first.field}`,
  }));
  return {
    pairs,
    faults: [
      ...documents.flatMap(({ faults }) => faults),
      ...pairs.flatMap(pair => validateReferences(pair, speciesIds)),
      ...duplicateFaults,
    ],
  };
}
