import { type EditionName, isSpeciesLocked } from '../../src/species/edition';
import type { AssetPath, Catalog } from '../../src/species/schema';

export const MAX_BYTECODE_BYTES = 5_500_000;

export interface Bundle {
  editionName: EditionName;
  bytecodeBytes: number;
  /** The files that Metro copied to its asset destination. */
  assetPaths: string[];
}

/** Checks the size of the bytecode, and that the full-size images are those of the edition's unlocked species. */
export function findBundleErrors(bundle: Bundle, catalog: Pick<Catalog, 'species' | 'photos'>): string[] {
  const errors: string[] = [];
  if (bundle.bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecodeBytes (${bundle.bytecodeBytes}) exceeds ${MAX_BYTECODE_BYTES}`);
  }

  const bundledNames = bundle.assetPaths.map(flattenPath);
  const isBundled = (asset: AssetPath): boolean =>
    bundledNames.some(name => name.endsWith(flattenPath(`assets/content/${asset}`)));

  for (const species of catalog.species) {
    const isLocked = isSpeciesLocked(species, bundle.editionName);
    const photoAssets = catalog.photos.filter(photo => photo.speciesId === species.id).map(photo => photo.asset);
    for (const asset of [...photoAssets, species.mapImage]) {
      if (isBundled(asset) === isLocked) {
        errors.push(isLocked ? `${asset} is bundled, but ${species.id} is locked` : `${asset} is not bundled`);
      }
    }
  }
  return errors;
}

/** iOS keeps an asset's directories; Android joins them with underscores into a resource name. */
function flattenPath(filePath: string): string {
  return filePath.replace(/[\\/]/g, '_');
}
