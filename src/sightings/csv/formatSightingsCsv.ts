import Papa from 'papaparse';
import type { Species } from '../../species/schema';
import { BATCH_ROW_COUNT, type BatchedWork } from '../batches';
import type { Sighting } from '../schema';
import { getCurrentReference } from '../sightingSpecies';
import { BYTE_ORDER_MARK, COLUMN_NAMES, FORMULA_PATTERN } from './csvFormat';

const LINE_BREAK = '\r\n';

/** In the order of `COLUMN_NAMES`. Papa Parse escapes strings only, so a negative latitude stays a number. */
function createRow(sighting: Sighting, speciesList: readonly Species[]): (string | number | null)[] {
  const { id, observedAt, placeText, lat, lng, count, notes } = sighting;
  const { commonName, scientificName } = getCurrentReference(sighting, speciesList);
  return [id, commonName, scientificName, observedAt, placeText, lat, lng, count, notes];
}

export function* formatSightingsCsv(
  sightings: readonly Sighting[],
  speciesList: readonly Species[],
): BatchedWork<string> {
  const parts = [BYTE_ORDER_MARK + COLUMN_NAMES.join(',')];
  for (let startIndex = 0; startIndex < sightings.length; startIndex += BATCH_ROW_COUNT) {
    if (startIndex > 0) {
      yield;
    }
    const rows = sightings
      .slice(startIndex, startIndex + BATCH_ROW_COUNT)
      .map(sighting => createRow(sighting, speciesList));
    parts.push(Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }));
  }
  return parts.join(LINE_BREAK) + LINE_BREAK;
}
