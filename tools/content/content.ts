import type { AssetPath } from '../../src/species/schema';
import type { Account } from './accountSchema';
import type { IllustrationImage } from './illustrationLibrary';
import type { LookAlikePair } from './loadLookAlikes';
import type { PhotographSource } from './loadPhotographs';

export interface SpeciesIllustrations {
  speciesId: string;
  images: IllustrationImage[];
  thumbnail: AssetPath;
}

export interface SpeciesContent extends SpeciesIllustrations {
  account: Account;
}

/** The validated input of the build. */
export interface Content {
  species: SpeciesContent[];
  lookAlikePairs: LookAlikePair[];
  photographs: PhotographSource[];
  traitAssets: AssetPath[];
}

/** Returns the assets that the illustration renderer writes. */
export function listIllustrationAssets(species: SpeciesIllustrations[], traitAssets: AssetPath[]): AssetPath[] {
  return [
    ...species.flatMap(({ images, thumbnail }) => [...images.map(({ asset }) => asset), thumbnail]),
    ...traitAssets,
  ];
}
