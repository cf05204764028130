import { statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { AssetPath } from '../../src/species/schema';
import { getPhotographAsset } from './assetPaths';
import type { Fault } from './fault';
import { listDirectory } from './files';
import { CREDITS_FILE_NAME, getCreditsFile, getPhotoDirectory, readCredits, type PhotoCredit } from './photoCredits';

export interface PhotographSource {
  speciesId: string;
  /** Relative to the source directory. */
  file: string;
  asset: AssetPath;
  credit: PhotoCredit;
}

interface PhotographSources {
  photographs: PhotographSource[];
  faults: Fault[];
}

function loadSpeciesPhotographs(sourceDirectory: string, speciesId: string): PhotographSources {
  const { value: credits, faults } = readCredits(sourceDirectory, speciesId);
  if (credits === null) {
    return { photographs: [], faults };
  }
  const directory = getPhotoDirectory(speciesId);
  const creditsFile = getCreditsFile(speciesId);
  const fileNames = listDirectory(path.join(sourceDirectory, directory)).filter(name => name !== CREDITS_FILE_NAME);

  const photographs: PhotographSource[] = [];
  for (const [index, credit] of credits.entries()) {
    if (fileNames.includes(credit.file)) {
      const asset = getPhotographAsset(speciesId, credit.file);
      photographs.push({ speciesId, file: `${directory}/${credit.file}`, asset, credit });
    } else {
      faults.push({ file: creditsFile, field: `[${index}].file`, message: `"${credit.file}" does not exist` });
    }
  }
  for (const fileName of fileNames.filter(name => !credits.some(credit => credit.file === name))) {
    faults.push({ file: `${directory}/${fileName}`, message: `has no credit in ${creditsFile}` });
  }
  return { photographs, faults };
}

async function validateImageHeader(sourceDirectory: string, { file }: PhotographSource): Promise<Fault[]> {
  try {
    await sharp(path.join(sourceDirectory, file)).metadata();
    return [];
  } catch (error) {
    return [{ file, message: `is not a readable image: ${(error as Error).message}` }];
  }
}

export async function loadPhotographs(sourceDirectory: string, speciesIds: string[]): Promise<PhotographSources> {
  const results = listDirectory(path.join(sourceDirectory, 'photos'))
    .filter(name => !name.endsWith('.yaml'))
    .map((name): PhotographSources => {
      const file = getPhotoDirectory(name);
      return speciesIds.includes(name) && statSync(path.join(sourceDirectory, file)).isDirectory()
        ? loadSpeciesPhotographs(sourceDirectory, name)
        : { photographs: [], faults: [{ file, message: 'is not a directory named after a species ID' }] };
    });
  const photographs = results.flatMap(result => result.photographs);
  const imageFaults = await Promise.all(photographs.map(source => validateImageHeader(sourceDirectory, source)));
  return { photographs, faults: [...results.flatMap(result => result.faults), ...imageFaults.flat()] };
}
