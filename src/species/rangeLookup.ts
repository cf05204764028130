import minBy from 'lodash/minBy';
import { getDistanceToRingsKm, isNearRings } from './ringDistance';
import type { Area, Geography, Position, Species } from './schema';

export const RANGE_MARGIN_KM = 50;

/** Allows for the error of the border data, which would otherwise exclude towns on the south bank of the Zambezi. */
const BORDER_TOLERANCE_KM = 2;
/** Exceeds the width of the coastal waters that `Geography.region` includes. */
const AREA_SEARCH_RADIUS_KM = 100;

export function isSpeciesNear(species: Pick<Species, 'range'>, position: Position): boolean {
  return isNearRings(species.range, position, RANGE_MARGIN_KM);
}

export function isInRegion(geography: Geography, position: Position): boolean {
  return isNearRings(geography.region, position, BORDER_TOLERANCE_KM);
}

function findNearestArea(areas: Area[], position: Position): Area | null {
  return minBy(areas, area => getDistanceToRingsKm(area.rings, position, AREA_SEARCH_RADIUS_KM)) ?? null;
}

/** Returns the province in South Africa, the country elsewhere in the region, and `null` outside the region. */
export function findArea(geography: Geography, position: Position): Area | null {
  if (!isInRegion(geography, position)) {
    return null;
  }
  // Rings have no holes, so South Africa's ring contains Lesotho. A tie goes to the first area, hence this order.
  const countries = geography.areas.filter(area => area.kind === 'country');
  const country = findNearestArea(
    [...countries.filter(area => area.countryCode !== 'ZA'), ...countries.filter(area => area.countryCode === 'ZA')],
    position,
  );
  const provinces = geography.areas.filter(
    area => area.kind === 'province' && area.countryCode === country?.countryCode,
  );
  return findNearestArea(provinces, position) ?? country;
}
