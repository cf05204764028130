import type { SpeciesReference } from '../../sightings/schema';
import { describeSightingSpecies, type SightingSpecies } from '../../sightings/sightingSpecies';
import { useGuide } from '../GuideProvider';

/** Returns a function that describes a sighting's species in this edition. */
export function useDescribeSpecies(): (reference: SpeciesReference) => SightingSpecies {
  const { catalog, editionName } = useGuide();
  return reference => describeSightingSpecies(reference, catalog.species, editionName);
}
