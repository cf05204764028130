import { existsSync } from 'node:fs';
import path from 'node:path';
import type { AssetPath } from '../../src/species/schema';
import type { Illustration } from './illustrationSchema';
import { getThumbnailAsset, listSpeciesImages, listTraitAssets } from './listImages';

/** Lists the assets that are missing from `outputDirectory`. */
export function findStaleImages(
  illustrationsBySpeciesId: Map<string, Illustration>,
  outputDirectory: string,
): AssetPath[] {
  return [...illustrationsBySpeciesId]
    .flatMap(([id, illustration]) => [getThumbnailAsset(id), ...listSpeciesImages(id, illustration).map(x => x.asset)])
    .concat(listTraitAssets())
    .filter(asset => !existsSync(path.join(outputDirectory, asset)));
}
