import { setHemisphere, splitTypedPair, type SightingFormValues } from './formValues';
import type { Sighting } from './schema';

export interface RegionWarning {
  message: string;
  /** The same values with a southern latitude, when that lies in the region. */
  southValues: SightingFormValues | null;
}

const REGION_BOUNDS = { northLatitude: -15, southLatitude: -35, westLongitude: 10, eastLongitude: 41 };

function isInRegionBounds(lat: number, lng: number): boolean {
  const { northLatitude, southLatitude, westLongitude, eastLongitude } = REGION_BOUNDS;
  return lat <= northLatitude && lat >= southLatitude && lng >= westLongitude && lng <= eastLongitude;
}

/** `sighting` is the validated form of `values`. Coordinates that are already stored get no second warning. */
export function getRegionWarning(
  values: SightingFormValues,
  { lat, lng }: Sighting,
  storedSighting: Sighting | undefined,
): RegionWarning | null {
  const isUnchanged = lat === storedSighting?.lat && lng === storedSighting.lng;
  if (lat === null || lng === null || isUnchanged || isInRegionBounds(lat, lng)) {
    return null;
  }
  return {
    message: 'Outside Southern Africa – save anyway?',
    southValues: isInRegionBounds(-lat, lng) ? setHemisphere(splitTypedPair(values), 'south') : null,
  };
}
