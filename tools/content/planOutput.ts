import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetPath } from '../../src/species/schema';
import { assembleCatalog } from './assembleCatalog';
import { computeHash } from './computeHash';
import { listIllustrationAssets, type Content } from './content';
import { listDirectory } from './files';
import { generateTextFiles } from './generateTextFiles';
import { listImageJobs, type ImageJob } from './imageJobs';

const IMAGE_DIRECTORIES = ['images', 'thumbnails', 'traits', 'habitats', 'maps', 'photos'];
const CONTENT_VERSION_LENGTH = 8;

export interface OutputPlan {
  textFiles: Record<string, string>;
  imageJobs: ImageJob[];
  /** Images in the output directory that nothing refers to. */
  orphans: AssetPath[];
}

function findOrphans(outputDirectory: string, expectedAssets: Set<AssetPath>): AssetPath[] {
  return IMAGE_DIRECTORIES.flatMap(directory =>
    listDirectory(path.join(outputDirectory, directory)).map(fileName => `${directory}/${fileName}`),
  ).filter(asset => asset.endsWith('.webp') && !expectedAssets.has(asset));
}

/** Determines the output without rendering or writing. */
export function planOutput(content: Content, sourceDirectory: string, outputDirectory: string): OutputPlan {
  const catalog = assembleCatalog(content);
  const imageJobs = listImageJobs(content, sourceDirectory);
  const illustrationAssets = listIllustrationAssets(content.species, content.traitAssets);
  const contentVersion = computeHash(
    JSON.stringify(catalog),
    ...imageJobs.map(({ inputHash }) => inputHash),
    ...illustrationAssets.map(asset => readFileSync(path.join(outputDirectory, asset))),
  ).slice(0, CONTENT_VERSION_LENGTH);

  return {
    textFiles: generateTextFiles({ contentVersion, ...catalog }, content.traitAssets),
    imageJobs,
    orphans: findOrphans(outputDirectory, new Set([...illustrationAssets, ...imageJobs.map(({ asset }) => asset)])),
  };
}
