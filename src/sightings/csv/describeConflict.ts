import type { Sighting } from '../schema';
import { getWallClockDate, getWallClockTime } from '../timestamps';
import { COORDINATE_DECIMAL_COUNT, type ImportConflict } from './planImport';

const FIELD_GETTERS: Record<string, (sighting: Sighting) => string | number> = {
  species: ({ speciesId }) => speciesId,
  date: ({ observedAt }) => getWallClockDate(observedAt),
  time: ({ observedAt }) => getWallClockTime(observedAt),
  place: ({ placeText }) => placeText,
  coordinates: ({ lat, lng }) => [lat, lng].map(degrees => degrees?.toFixed(COORDINATE_DECIMAL_COUNT)).join(),
  count: ({ count }) => count,
  notes: ({ notes }) => notes,
};

/** Names the fields in which the row differs from the stored sighting. */
export function describeConflict({ fileSighting, storedSighting, precision }: ImportConflict): string {
  const fieldNames = Object.entries(FIELD_GETTERS)
    .filter(([fieldName]) => fieldName !== 'time' || precision !== 'date')
    .filter(([, getField]) => getField(fileSighting) !== getField(storedSighting))
    .map(([fieldName]) => fieldName);
  // The UTC offset is the only other value that the import compares.
  return `Differs in ${fieldNames.join(', ') || 'time zone'}`;
}
