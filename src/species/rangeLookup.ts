import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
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

function findNearestArea(areas: Area[], position: Position, searchRadiusKm: number): Area | null {
  return minBy(areas, area => getDistanceToRingsKm(area.rings, position, searchRadiusKm)) ?? null;
}

/** Returns the country that contains `position`, or else the nearest one. */
export function findNearestCountry(geography: Geography, position: Position, searchRadiusKm = Infinity): Area | null {
  // Rings have no holes, so South Africa's ring contains Lesotho. A tie goes to the first area, hence this order.
  const countries = sortBy(
    geography.areas.filter(area => area.kind === 'country'),
    area => area.countryCode === 'ZA',
  );
  return findNearestArea(countries, position, searchRadiusKm);
}

/** Returns the province in South Africa, the country elsewhere in the region, and `null` outside the region. */
export function findArea(geography: Geography, position: Position): Area | null {
  if (!isInRegion(geography, position)) {
    return null;
  }
  const country = findNearestCountry(geography, position, AREA_SEARCH_RADIUS_KM);
  const provinces = geography.areas.filter(
    area => area.kind === 'province' && area.countryCode === country?.countryCode,
  );
  return findNearestArea(provinces, position, AREA_SEARCH_RADIUS_KM) ?? country;
}
