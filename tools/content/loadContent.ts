import type { AssetPath } from '../../src/species/schema';
import { BASE_MAP_ASSET, getAndroidResourceName, getMapAsset } from './assetPaths';
import type { BuildOptions, ContentLimits } from './buildOptions';
import { listIllustrationAssets, type Content } from './content';
import type { Fault } from './fault';
import { findDuplicates } from './findDuplicates';
import { loadLookAlikes } from './loadLookAlikes';
import { loadPhotographs } from './loadPhotographs';
import { loadSpecies, type SpeciesSources } from './loadSpecies';
import { validateAccounts } from './validateAccounts';
import { validateIllustrations } from './validateIllustrations';

function validateTotals({ speciesIds, accounts }: SpeciesSources<unknown>, limits: ContentLimits): Fault[] {
  const faults: Fault[] = [];
  if (speciesIds.length !== limits.speciesCount) {
    faults.push({ file: 'species', message: `has ${speciesIds.length} species, expected ${limits.speciesCount}` });
  }
  // The count is unknown while any account is invalid.
  const reducedCount = [...accounts.values()].filter(account => account.inReducedEdition).length;
  if (accounts.size === speciesIds.length && reducedCount !== limits.reducedEditionCount) {
    const message = `is true for ${reducedCount} species, expected ${limits.reducedEditionCount}`;
    faults.push({ file: 'species', field: 'inReducedEdition', message });
  }
  return faults;
}

function validateResourceNames(assets: AssetPath[]): Fault[] {
  return findDuplicates(assets, getAndroidResourceName).map(({ item, first }) => ({
    file: item,
    message: `has the same Android resource name (${getAndroidResourceName(item)}) as ${first}`,
  }));
}

/** Reads and validates every input. `content` is complete only if there are no faults. */
export async function loadContent<Design>(
  options: BuildOptions<Design>,
): Promise<{ content: Content; faults: Fault[] }> {
  const { sourceDirectory, outputDirectory, illustrationLibrary, limits } = options;
  const sources = loadSpecies(sourceDirectory, illustrationLibrary.illustrationSchema);
  const { pairs, faults: lookAlikeFaults } = loadLookAlikes(sourceDirectory, sources.speciesIds);
  const { photographs, faults: photographFaults } = await loadPhotographs(sourceDirectory, sources.speciesIds);
  const traitAssets = illustrationLibrary.listTraitAssets();
  const illustrations = [...sources.designs].map(([speciesId, design]) => ({
    speciesId,
    images: illustrationLibrary.listSpeciesImages(speciesId, design),
    thumbnail: illustrationLibrary.getThumbnailAsset(speciesId),
  }));
  const staleAssets = illustrationLibrary.findStaleImages(sources.designs, outputDirectory);

  const faults = [
    ...sources.faults,
    ...validateTotals(sources, limits),
    ...validateAccounts(sources.accounts),
    ...lookAlikeFaults,
    ...photographFaults,
    ...validateIllustrations({ species: illustrations, traitAssets, staleAssets, outputDirectory }),
    ...validateResourceNames([
      BASE_MAP_ASSET,
      ...sources.speciesIds.map(getMapAsset),
      ...listIllustrationAssets(illustrations, traitAssets),
      ...photographs.map(({ asset }) => asset),
    ]),
  ];
  const species = illustrations.flatMap(entry => {
    const account = sources.accounts.get(entry.speciesId);
    return account ? [{ ...entry, account }] : [];
  });
  return { content: { species, lookAlikePairs: pairs, photographs, traitAssets }, faults };
}
