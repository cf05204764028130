import type { Species } from '../../species/schema';
import { isBatchEnd, type BatchedWork } from '../batches';
import type { Sighting } from '../schema';
import { indexSpeciesById } from '../sightingSpecies';
import { getWallClockDate, getWallClockTime, MINUTE_MS } from '../timestamps';
import { createSpeciesMatcher } from './matchSpecies';
import type { TimePrecision } from './parseCsvDate';
import type { ParsedRow, RowError } from './parseRow';
import type { ParsedFile } from './parseSightingsCsv';

/** A row whose ID is in the list with other content. The import leaves `storedSighting` as it is. */
export interface ImportConflict {
  rowNumber: number;
  fileSighting: Sighting;
  storedSighting: Sighting;
  /** How much of the time the row gives. */
  precision: TimePrecision;
}

export interface ImportPlan {
  toAdd: Sighting[];
  /** How many of `toAdd` have a species that the guide does not list. */
  unlistedCount: number;
  alreadyPresentCount: number;
  conflicts: ImportConflict[];
  /** In row order. */
  rowErrors: RowError[];
  /** Headings of the columns that are not imported. */
  ignoredHeadings: string[];
}

type GetContentKey = (sighting: Sighting, precision: TimePrecision) => string;

/** Seconds never count, since spreadsheets drop them. */
const TIME_KEY_GETTERS: Record<TimePrecision, (observedAt: string) => string | number> = {
  instant: observedAt => Math.floor(Date.parse(observedAt) / MINUTE_MS),
  wallClock: observedAt => getWallClockDate(observedAt) + getWallClockTime(observedAt),
  date: getWallClockDate,
};
const PRECISIONS_DESCENDING: TimePrecision[] = ['instant', 'wallClock', 'date'];
/** About a meter, so that a spreadsheet's rounding of a coordinate is rarely a difference. */
export const COORDINATE_DECIMAL_COUNT = 5;

/** Two sightings have equal keys when their exported fields, other than the ID, agree at `precision`. */
function createContentKeyGetter(speciesList: readonly Species[]): GetContentKey {
  const speciesById = indexSpeciesById(speciesList);
  const matchSpecies = createSpeciesMatcher(speciesList);
  return ({ speciesId, commonName, scientificName, observedAt, placeText, lat, lng, count, notes }, precision) =>
    [
      // An unlisted species is exported by name only, so it compares as the import would match those names.
      speciesById.has(speciesId) ? speciesId : matchSpecies(commonName, scientificName).reference.speciesId,
      TIME_KEY_GETTERS[precision](observedAt),
      lat?.toFixed(COORDINATE_DECIMAL_COUNT),
      lng?.toFixed(COORDINATE_DECIMAL_COUNT),
      count,
      placeText.length,
      placeText,
      notes,
    ].join('|');
}

/** Pairs each row with at most one of `candidates`, so that two identical rows need two identical sightings. */
function* findUnmatchedRows(
  rows: ParsedRow[],
  candidates: Sighting[],
  getContentKey: GetContentKey,
): BatchedWork<ParsedRow[]> {
  const unmatchedCandidates = new Set(candidates);
  const unmatchedRows = new Set(rows);
  for (const precision of PRECISIONS_DESCENDING) {
    const precisionRows = rows.filter(row => row.precision === precision);
    if (precisionRows.length === 0) {
      continue;
    }
    const candidatesByKey = new Map<string, Sighting[]>();
    for (const [index, candidate] of [...unmatchedCandidates].entries()) {
      const key = getContentKey(candidate, precision);
      const equalCandidates = candidatesByKey.get(key) ?? [];
      equalCandidates.push(candidate);
      candidatesByKey.set(key, equalCandidates);
      if (isBatchEnd(index)) {
        yield;
      }
    }
    for (const [index, row] of precisionRows.entries()) {
      const candidate = candidatesByKey.get(getContentKey(row.sighting, precision))?.pop();
      if (candidate) {
        unmatchedCandidates.delete(candidate);
        unmatchedRows.delete(row);
      }
      if (isBatchEnd(index)) {
        yield;
      }
    }
  }
  return [...unmatchedRows];
}

/** Rows with an ID match by ID alone. Rows without one match by content, among the sightings that no ID has matched. */
export function* planImport(
  { rows, rowErrors, ignoredHeadings }: ParsedFile,
  storedSightings: readonly Sighting[],
  speciesList: readonly Species[],
): BatchedWork<ImportPlan> {
  const getContentKey = createContentKeyGetter(speciesList);
  const hasSameContent = ({ sighting, precision }: ParsedRow, other: Sighting): boolean =>
    getContentKey(sighting, precision) === getContentKey(other, precision);
  const storedById = new Map(storedSightings.map(sighting => [sighting.id, sighting]));
  const firstRowsById = new Map<string, ParsedRow>();
  const newRows: ParsedRow[] = [];
  const conflicts: ImportConflict[] = [];
  const repeatedIdErrors: RowError[] = [];

  for (const [index, row] of rows.filter(({ hasId }) => hasId).entries()) {
    const { rowNumber, sighting } = row;
    const storedSighting = storedById.get(sighting.id);
    const firstRow = firstRowsById.get(sighting.id);
    firstRowsById.set(sighting.id, firstRow ?? row);
    if (storedSighting) {
      if (!hasSameContent(row, storedSighting)) {
        conflicts.push({ rowNumber, fileSighting: sighting, storedSighting, precision: row.precision });
      }
    } else if (!firstRow) {
      newRows.push(row);
    } else if (!hasSameContent(row, firstRow.sighting)) {
      const message = `Row ${firstRow.rowNumber} has the same sighting_id. Clear it here to add this row as well.`;
      repeatedIdErrors.push({ rowNumber, message });
    }
    if (isBatchEnd(index)) {
      yield;
    }
  }

  const rowsWithoutId = rows.filter(({ hasId }) => !hasId);
  const candidates = storedSightings.filter(({ id }) => !firstRowsById.has(id));
  const unmatchedRows = yield* findUnmatchedRows(rowsWithoutId, candidates, getContentKey);
  const toAdd = newRows.concat(unmatchedRows).map(row => row.sighting);
  const speciesById = indexSpeciesById(speciesList);
  return {
    toAdd,
    unlistedCount: toAdd.filter(({ speciesId }) => !speciesById.has(speciesId)).length,
    alreadyPresentCount: rows.length - toAdd.length - conflicts.length - repeatedIdErrors.length,
    conflicts,
    rowErrors: rowErrors.concat(repeatedIdErrors).sort((left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0)),
    ignoredHeadings,
  };
}
