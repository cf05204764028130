import type { Locality } from './choices';
import { findArea, isSpeciesNear } from './rangeLookup';
import type { Geography, Position, Species } from './schema';

/** Returns `null` for a position outside the guide's region. */
export function createPointLocality(geography: Geography, position: Position, source: 'fix' | 'map'): Locality | null {
  const area = findArea(geography, position);
  return area && { source, position, areaName: area.name };
}

export function isSpeciesAtLocality(species: Species, locality: Locality): boolean {
  return locality.source === 'area'
    ? species.areaIds.includes(locality.areaId)
    : isSpeciesNear(species, locality.position);
}
