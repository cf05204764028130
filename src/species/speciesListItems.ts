import type { Locality } from './choices';
import { isSpeciesAtLocality } from './locality';
import type { DangerLevel, Family, Species } from './schema';

export interface SpeciesFilters {
  family: Family | null;
  dangerLevel: DangerLevel | null;
  locality: Locality | null;
}

/** A species, or the letter that heads a run of them. */
export type SpeciesListItem = Species | string;

export function isLetterHeading(item: SpeciesListItem): item is string {
  return typeof item === 'string';
}

export function passesFilters(species: Species, { family, dangerLevel, locality }: SpeciesFilters): boolean {
  return (
    (family === null || species.family === family) &&
    (dangerLevel === null || species.dangerLevel === dangerLevel) &&
    (locality === null || isSpeciesAtLocality(species, locality))
  );
}

/** `speciesList` must be sorted by common name. */
export function insertLetterHeadings(speciesList: Species[]): SpeciesListItem[] {
  return speciesList.flatMap((species, index) => {
    const letter = species.commonName[0];
    return letter === speciesList[index - 1]?.commonName[0] ? [species] : [letter, species];
  });
}
