import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { isOnMap } from '../../src/species/mapProjection';
import { RANGE_MARGIN_KM } from '../../src/species/rangeLookup';
import { isNearRings } from '../../src/species/ringDistance';
import type { Area, Position, Ring } from '../../src/species/schema';
import { densifyRing } from './geometry';
import { getLandMasses } from './landMasses';

/** The surface to which a range layer is clipped. */
export type Surface = 'land' | 'sea';

const MARINE_SPECIES_IDS = ['yellow-bellied-sea-snake'];
const OUTLINE_SAMPLE_SPACING_KM = 10;

export function getSurface(speciesId: string): Surface {
  return MARINE_SPECIES_IDS.includes(speciesId) ? 'sea' : 'land';
}

const sampleOutlines = memoize((rings: Ring[]): Position[] =>
  rings.flatMap(ring => densifyRing(ring, OUTLINE_SAMPLE_SPACING_KM)),
);
const getRegionLandRings = once((): Ring[] => getLandMasses().regionLand.map(([outerRing]) => outerRing));

/** Either a ring of `range` lies inside `rings`, or the outline of `rings` comes within `marginKm` of `range`. */
function isRangeNearRings(range: Ring[], rings: Ring[], marginKm: number): boolean {
  return (
    range.some(([firstPosition]) => isNearRings(rings, firstPosition, marginKm)) ||
    sampleOutlines(rings).some(position => isNearRings(range, position, marginKm))
  );
}

export function listAreaIdsNearRange(range: Ring[], areas: Area[]): string[] {
  return areas.filter(area => isRangeNearRings(range, area.rings, RANGE_MARGIN_KM)).map(area => area.id);
}

/** Returns whether any of `range` remains once it is clipped to `surface`. */
export function isRangeVisible(range: Ring[], surface: Surface): boolean {
  if (surface === 'land') {
    return isRangeNearRings(range, getRegionLandRings(), 0);
  }
  const landRings = getLandMasses().allLand.map(([outerRing]) => outerRing);
  return range.flat().some(position => isOnMap(position) && !isNearRings(landRings, position, 0));
}
