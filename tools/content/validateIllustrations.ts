import path from 'node:path';
import type { AssetPath } from '../../src/species/schema';
import { computeHash } from './computeHash';
import { listIllustrationAssets, type SpeciesIllustrations } from './content';
import type { Fault } from './fault';
import { readFileIfExists } from './files';
import { findDuplicates } from './findDuplicates';
import { getSpeciesFile } from './loadSpecies';

const MIN_IMAGE_COUNT = 3;
const RENDER_INSTRUCTION = 'run `npm run content:illustrations`';

interface IllustrationFiles {
  species: SpeciesIllustrations[];
  traitAssets: AssetPath[];
  staleAssets: AssetPath[];
  outputDirectory: string;
}

export function validateIllustrations({
  species,
  traitAssets,
  staleAssets,
  outputDirectory,
}: IllustrationFiles): Fault[] {
  const faults: Fault[] = species
    .filter(({ images }) => images.length < MIN_IMAGE_COUNT)
    .map(({ speciesId, images }) => ({
      file: getSpeciesFile(speciesId),
      field: 'illustration',
      message: `has ${images.length} images, expected at least ${MIN_IMAGE_COUNT}`,
    }));

  const currentFiles: { file: AssetPath; hash: string }[] = [];
  for (const file of new Set(listIllustrationAssets(species, traitAssets))) {
    const contents = readFileIfExists(path.join(outputDirectory, file));
    if (!contents?.length) {
      faults.push({ file, message: `is missing or empty; ${RENDER_INSTRUCTION}` });
    } else if (staleAssets.includes(file)) {
      faults.push({ file, message: `is stale; ${RENDER_INSTRUCTION}` });
    } else {
      currentFiles.push({ file, hash: computeHash(contents) });
    }
  }
  for (const { item, first } of findDuplicates(currentFiles, ({ hash }) => hash)) {
    faults.push({ file: item.file, message: `is byte-identical to ${first.file}` });
  }
  return faults;
}
