import type { Sighting } from './schema';

export const MAX_SIGHTING_COUNT = 50_000;
export const MAX_FILE_BYTES = 100_000_000;

export const TOO_MANY_ROWS_MESSAGE = 'This file has more than 50,000 sightings, which is the most that Nyoka can hold.';
export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than 100 MB, which is the most that Nyoka can import.';
export const LIST_FULL_MESSAGE =
  'Your list holds up to 50,000 sightings or 100 MB. Export it, then delete some sightings to make room.';

/** Covers the ID, the names of a listed species, the date, the numbers, the punctuation and a share of the header. */
const FIXED_ROW_BYTES = 400;
/** Above the estimate for a row whose texts all have their maximum length in 3-byte characters. */
const MAX_ROW_BYTES = 5000;

const rowBytesCache = new WeakMap<Sighting, number>();

/** An upper bound on the bytes of the sighting's CSV row: a quote is doubled, and other text takes up to 3 bytes. */
function estimateRowBytes(sighting: Sighting): number {
  let rowBytes = rowBytesCache.get(sighting);
  if (rowBytes === undefined) {
    const text = sighting.id + sighting.commonName + sighting.scientificName + sighting.placeText + sighting.notes;
    rowBytes = FIXED_ROW_BYTES + text.length + 2 * text.replace(/[ !#-~]+/g, '').length;
    rowBytesCache.set(sighting, rowBytes);
  }
  return rowBytes;
}

/** Whether the export of `sightings` would be within the limits of the import. */
export function isWithinListLimits(sightings: readonly Sighting[]): boolean {
  if (sightings.length * MAX_ROW_BYTES <= MAX_FILE_BYTES) {
    return true;
  }
  return (
    sightings.length <= MAX_SIGHTING_COUNT &&
    sightings.reduce((totalBytes, sighting) => totalBytes + estimateRowBytes(sighting), 0) <= MAX_FILE_BYTES
  );
}
