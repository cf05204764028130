import type { z } from 'zod';
import type { AssetPath } from '../../src/species/schema';

export interface IllustrationImage {
  name: string;
  asset: AssetPath;
  caption: string;
  description: string;
}

/** What the content build needs from the renderer. `Design` is the value of a species file's `illustration` key. */
export interface IllustrationLibrary<Design> {
  illustrationSchema: z.ZodType<Design>;
  listSpeciesImages(speciesId: string, design: Design): IllustrationImage[];
  getThumbnailAsset(speciesId: string): AssetPath;
  listTraitAssets(): AssetPath[];
  findStaleImages(designsBySpeciesId: Map<string, Design>, outputDirectory: string): AssetPath[];
}
