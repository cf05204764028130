import type { Locality } from './choices';
import { isSpeciesAtLocality } from './locality';
import type { DangerLevel, Family, Species } from './schema';
import type { NameMatch } from './searchSpecies';

export interface SpeciesFilters {
  family: Family | null;
  dangerLevel: DangerLevel | null;
  locality: Locality | null;
}

export interface LetterHeading {
  letter: string;
}

export type SpeciesListItem = NameMatch | LetterHeading;

export function isLetterHeading(item: SpeciesListItem): item is LetterHeading {
  return 'letter' in item;
}

export function passesFilters(species: Species, { family, dangerLevel, locality }: SpeciesFilters): boolean {
  return (
    (family === null || species.family === family) &&
    (dangerLevel === null || species.dangerLevel === dangerLevel) &&
    (locality === null || isSpeciesAtLocality(species, locality))
  );
}

/** `matches` must be sorted by common name. */
export function insertLetterHeadings(matches: NameMatch[]): SpeciesListItem[] {
  return matches.flatMap((match, index) => {
    const letter = match.species.commonName[0];
    return letter === matches[index - 1]?.species.commonName[0] ? [match] : [{ letter }, match];
  });
}
