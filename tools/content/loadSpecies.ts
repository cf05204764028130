import path from 'node:path';
import { z } from 'zod';
import { accountSchema, type Account } from './accountSchema';
import type { Fault } from './fault';
import { listDirectory } from './files';
import { parseWithSchema, readYamlFile } from './readYamlFile';

const SPECIES_FILE_NAME_PATTERN = /^[a-z]+(-[a-z]+)*\.yaml$/;

export interface SpeciesSources<Design> {
  /** Includes the species whose files have faults, so that references to them are not reported too. */
  speciesIds: string[];
  accounts: Map<string, Account>;
  designs: Map<string, Design>;
  faults: Fault[];
}

export function getSpeciesFile(speciesId: string): string {
  return `species/${speciesId}.yaml`;
}

/** Parses the account and the `illustration` key separately, so that a fault in one does not hide the other's. */
export function loadSpecies<Design>(
  sourceDirectory: string,
  illustrationSchema: z.ZodType<Design>,
): SpeciesSources<Design> {
  const sources: SpeciesSources<Design> = { speciesIds: [], accounts: new Map(), designs: new Map(), faults: [] };

  for (const fileName of listDirectory(path.join(sourceDirectory, 'species'))) {
    const file = `species/${fileName}`;
    if (!SPECIES_FILE_NAME_PATTERN.test(fileName)) {
      sources.faults.push({ file, message: `the file name does not match ${SPECIES_FILE_NAME_PATTERN}` });
      continue;
    }
    const speciesId = path.basename(fileName, '.yaml');
    sources.speciesIds.push(speciesId);

    const document = readYamlFile(sourceDirectory, file, z.record(z.string(), z.unknown()));
    sources.faults.push(...document.faults);
    if (document.value === null) {
      continue;
    }
    const { illustration, ...accountFields } = document.value;
    const account = parseWithSchema(accountSchema, accountFields, file);
    const design = parseWithSchema(illustrationSchema, illustration, file, ['illustration']);
    sources.faults.push(...account.faults, ...design.faults);
    if (account.value !== null) {
      sources.accounts.set(speciesId, account.value);
    }
    if (design.value !== null) {
      sources.designs.set(speciesId, design.value);
    }
  }
  return sources;
}
