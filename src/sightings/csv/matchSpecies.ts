import { splitIntoWords } from '../../species/nameIndex';
import type { Species } from '../../species/schema';
import type { SpeciesReference } from '../schema';
import { createSpeciesReference } from '../sightingSpecies';

/** `reference` is unlisted, under the given names, unless they identify exactly one species. */
interface SpeciesMatch {
  reference: SpeciesReference;
  /** The species that the names could mean, when there are several. */
  candidates: Species[];
}

export type SpeciesMatcher = (commonName: string, scientificName: string) => SpeciesMatch;

/** No species slug has a colon. */
const UNLISTED_ID_PREFIX = 'unlisted:';

/** Ignores case, accents, spaces and punctuation. */
function createNameKey(name: string): string {
  return splitIntoWords(name).join('');
}

function indexByName(
  speciesList: readonly Species[],
  getNames: (species: Species) => string[],
): Map<string, Species[]> {
  const speciesByName = new Map<string, Species[]>();
  for (const species of speciesList) {
    for (const key of new Set(getNames(species).map(createNameKey))) {
      speciesByName.set(key, [...(speciesByName.get(key) ?? []), species]);
    }
  }
  return speciesByName;
}

export function createSpeciesMatcher(speciesList: readonly Species[]): SpeciesMatcher {
  const byCurrentName = indexByName(speciesList, species => [species.commonName, species.scientificName]);
  const byOtherName = indexByName(speciesList, species => [...species.altNames, ...species.synonyms]);
  const matchCache = new Map<string, SpeciesMatch>();

  /** A species' current name outranks another species' earlier or local name. */
  function findByName(name: string): Species[] {
    const key = createNameKey(name);
    return byCurrentName.get(key) ?? byOtherName.get(key) ?? [];
  }

  function findCandidates(commonName: string, scientificName: string): Species[] {
    const commonMatches = findByName(commonName);
    if (scientificName === '') {
      return commonMatches;
    }
    const scientificMatches = findByName(scientificName);
    if (scientificMatches.length === 0) {
      // An unknown scientific name may be a foreign snake that shares a common name, so only a subspecies or an
      // author after a listed name counts as that species.
      return commonMatches.filter(species => scientificName.startsWith(`${species.scientificName} `));
    }
    const sharesCommonName = (species: Species): boolean =>
      [species.commonName, ...species.altNames].map(createNameKey).includes(createNameKey(commonName));
    const agreedMatches = scientificMatches.filter(
      species => commonMatches.includes(species) || sharesCommonName(species),
    );
    return agreedMatches.length > 0 ? agreedMatches : [...scientificMatches, ...commonMatches];
  }

  function matchNames(commonName: string, scientificName: string): SpeciesMatch {
    const candidates = findCandidates(commonName, scientificName);
    if (candidates.length === 1) {
      return { reference: createSpeciesReference(candidates[0]), candidates: [] };
    }
    const speciesId = UNLISTED_ID_PREFIX + createNameKey(scientificName || commonName);
    return { reference: { speciesId, commonName, scientificName }, candidates };
  }

  return (commonName, scientificName) => {
    const cacheKey = `${commonName}\0${scientificName}`;
    const match = matchCache.get(cacheKey) ?? matchNames(commonName, scientificName);
    matchCache.set(cacheKey, match);
    return match;
  };
}
