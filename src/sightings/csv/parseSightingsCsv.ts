import type { Species } from '../../species/schema';
import { isBatchEnd, runBatchesSync, type BatchedWork } from '../batches';
import type { Sighting } from '../schema';
import { createSpeciesMatcher } from './matchSpecies';
import { inferDateOrder } from './parseCsvDate';
import { getCell, parseRow, type ParsedRow, type RowContext, type RowError } from './parseRow';
import { readTable } from './readTable';

export interface ParsedFile {
  rows: ParsedRow[];
  rowErrors: RowError[];
  ignoredHeadings: string[];
}

export function* parseCsvRows(
  text: string,
  speciesList: readonly Species[],
): BatchedWork<ParsedFile | { fileError: string }> {
  const table = readTable(text);
  if ('fileError' in table) {
    return table;
  }
  const { header } = table;
  const nowMs = Date.now();
  const context: RowContext = {
    header,
    matchSpecies: createSpeciesMatcher(speciesList),
    dateOrder: inferDateOrder(table.rows.map(row => getCell(row, header, 'observed_at'))),
    nowMs,
    importedAt: new Date(nowMs).toISOString(),
  };
  const parsedFile: ParsedFile = { rows: [], rowErrors: [], ignoredHeadings: header.ignoredHeadings };
  for (const [rowIndex, row] of table.rows.entries()) {
    const result = parseRow(row, context);
    if ('sighting' in result) {
      parsedFile.rows.push(result);
    } else {
      parsedFile.rowErrors.push(result);
    }
    if (isBatchEnd(rowIndex)) {
      yield;
    }
  }
  return parsedFile;
}

/** The synchronous form of `parseCsvRows`. A file that is refused as a whole gives one error, without a row number. */
export function parseSightingsCsv(
  text: string,
  speciesList: readonly Species[],
): { sightings: Sighting[]; rowErrors: RowError[] } {
  const result = runBatchesSync(parseCsvRows(text, speciesList));
  if ('fileError' in result) {
    return { sightings: [], rowErrors: [{ rowNumber: null, message: result.fileError }] };
  }
  return { sightings: result.rows.map(row => row.sighting), rowErrors: result.rowErrors };
}
