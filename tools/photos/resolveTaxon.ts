import type { Account } from '../content/accountSchema';
import type { INaturalistApi, Taxon } from './iNaturalistApi';

type TaxonNames = Pick<Account, 'scientificName' | 'synonyms' | 'taxonKey'>;

/** The species needs a maintainer to set its `taxonKey`. */
export class UnresolvedTaxonError extends Error {}

function isReptile(taxon: Taxon): boolean {
  return taxon.iconic_taxon_name === 'Reptilia';
}

async function findTaxonId(api: INaturalistApi, name: string): Promise<number | null> {
  const isEqualName = (other: { name: string }): boolean => other.name.toLowerCase() === name.toLowerCase();
  // A species complex can have the same name as a species.
  const expectedRank = name.split(' ').length > 2 ? 'subspecies' : 'species';
  const taxa = (await api.searchTaxa(name)).filter(isReptile);
  const activeTaxa = taxa.filter(taxon => taxon.is_active);

  const exactMatches = activeTaxa.filter(taxon => isEqualName(taxon) && taxon.rank === expectedRank);
  if (exactMatches.length === 1) {
    return exactMatches[0].id;
  }

  const successorIds = taxa.find(taxon => !taxon.is_active && isEqualName(taxon))?.current_synonymous_taxon_ids ?? [];
  if (successorIds.length > 1) {
    throw new UnresolvedTaxonError(`"${name}" was split into taxa ${successorIds.join(', ')}; set taxonKey to one`);
  }
  if (successorIds.length === 1) {
    return successorIds[0];
  }

  const synonymMatches = activeTaxa.filter(
    taxon =>
      ['species', 'subspecies'].includes(taxon.rank) &&
      taxon.names?.some(entry => entry.locale === 'sci' && isEqualName(entry)),
  );
  return synonymMatches.length === 1 ? synonymMatches[0].id : null;
}

async function getActiveTaxon(api: INaturalistApi, taxonId: number): Promise<Taxon> {
  const taxon = await api.getTaxon(taxonId);
  if (!taxon?.is_active || !isReptile(taxon)) {
    throw new UnresolvedTaxonError(`taxon ${taxonId} is not an active reptile taxon; set taxonKey`);
  }
  return taxon;
}

/** Returns the taxon with its curated photos. Uses `taxonKey` if set, else the scientific name, then each synonym. */
export async function resolveTaxon(
  api: INaturalistApi,
  { scientificName, synonyms, taxonKey }: TaxonNames,
): Promise<Taxon> {
  if (taxonKey !== null) {
    return getActiveTaxon(api, Number(taxonKey));
  }
  for (const name of [scientificName, ...synonyms]) {
    const taxonId = await findTaxonId(api, name);
    if (taxonId !== null) {
      return getActiveTaxon(api, taxonId);
    }
  }
  throw new UnresolvedTaxonError(`no taxon matches "${scientificName}" or its synonyms; set taxonKey`);
}
