import type { AssetPath } from '../../src/species/schema';
import type { Illustration } from './illustrationSchema';
import { findStaleJobs } from './manifest';
import { listAllJobs } from './renderJobs';

/** Lists the images, thumbnails and trait pictures that are missing or whose inputs changed, without rendering. */
export function findStaleImages(
  illustrationsBySpeciesId: Map<string, Illustration>,
  outputDirectory: string,
): AssetPath[] {
  return findStaleJobs(listAllJobs(illustrationsBySpeciesId), outputDirectory).map(job => job.asset);
}
