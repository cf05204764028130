import type { Species } from './schema';

export type EditionName = 'full' | 'reduced';

export function isSpeciesLocked(species: Species, editionName: EditionName): boolean {
  return editionName === 'reduced' && !species.inReducedEdition;
}
