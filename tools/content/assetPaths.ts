import path from 'node:path';
import type { AssetPath, Habitat } from '../../src/species/schema';

export const BASE_MAP_ASSET: AssetPath = 'maps/base.webp';

function formatAssetName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '_');
}

export function getMapAsset(speciesId: string): AssetPath {
  return `maps/${formatAssetName(speciesId)}.webp`;
}

export function getHabitatAsset(habitat: Habitat): AssetPath {
  return `habitats/${habitat}.webp`;
}

export function getPhotographAsset(speciesId: string, fileName: string): AssetPath {
  return `photos/${formatAssetName(speciesId)}_${formatAssetName(path.parse(fileName).name)}.webp`;
}

/** Follows Metro's rule: lower case, no extension, `/` becomes `_`, and other punctuation is dropped. */
export function getAndroidResourceName(asset: AssetPath): string {
  return asset
    .replace(/\.\w+$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}
