import type { AssetPath } from '../../src/species/schema';
import { createSpecimen, type Specimen } from './anatomy/specimen';
import type { Illustration } from './illustrationSchema';
import { getImageAsset, getThumbnailAsset } from './listImages';
import type { OutputSize } from './render/renderScene';
import type { SceneName } from './scenes';
import { listTraitSpecimens } from './traitSpecimens';

/** Everything that determines one file's pixels, apart from the renderer's code. */
export interface RenderJob {
  asset: AssetPath;
  specimen: Specimen;
  scene: SceneName;
  size: OutputSize;
}

export const FULL_SIZE: OutputSize = { width: 1200, height: 900, supersampling: 1.5 };
export const DRAFT_SIZE: OutputSize = { width: 600, height: 450, supersampling: 1.25 };
const THUMBNAIL_SIZE: OutputSize = { width: 360, height: 270, supersampling: 2 };

export function listImageJobs(speciesId: string, illustration: Illustration, size: OutputSize): RenderJob[] {
  return illustration.images.map(image => ({
    asset: getImageAsset(speciesId, image),
    specimen: createSpecimen(speciesId, illustration, image.form),
    scene: image.view,
    size,
  }));
}

/** Lists a species' full-size images and its thumbnail. */
export function listSpeciesJobs(speciesId: string, illustration: Illustration): RenderJob[] {
  const imageJobs = listImageJobs(speciesId, illustration, FULL_SIZE);
  return [...imageJobs, { ...imageJobs[0], asset: getThumbnailAsset(speciesId), size: THUMBNAIL_SIZE }];
}

export function listTraitJobs(): RenderJob[] {
  return listTraitSpecimens().map(trait => ({ ...trait, size: THUMBNAIL_SIZE }));
}

export function listAllJobs(illustrationsBySpeciesId: Map<string, Illustration>): RenderJob[] {
  const speciesJobs = [...illustrationsBySpeciesId].flatMap(([id, illustration]) => listSpeciesJobs(id, illustration));
  return [...speciesJobs, ...listTraitJobs()];
}
