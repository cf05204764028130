import { createUuid, isUuid } from '../createUuid';
import { getObservedAtError, MIN_COUNT, parseDetails, type DetailTexts } from '../fieldRules';
import { isTimestamp, type Sighting, type SpeciesReference } from '../schema';
import type { ColumnName, Header } from './columns';
import { unescapeFormula } from './csvFormat';
import type { SpeciesMatcher } from './matchSpecies';
import { parseCsvDate, type CsvDate, type DateOrder, type TimePrecision } from './parseCsvDate';
import type { TableRow } from './readTable';

export interface ParsedRow {
  rowNumber: number;
  sighting: Sighting;
  /** `false` when `sighting.id` was generated because the row has none. */
  hasId: boolean;
  precision: TimePrecision;
}

export interface RowError {
  /** The spreadsheet's row number, or `null` when the whole file is refused. */
  rowNumber: number | null;
  message: string;
}

export interface RowContext {
  header: Header;
  matchSpecies: SpeciesMatcher;
  dateOrder: DateOrder | null;
  nowMs: number;
  /** `nowMs` in ISO 8601. */
  importedAt: string;
}

const MAX_NAME_LENGTH = 120;
const MAX_ID_LENGTH = 64;
const MAX_QUOTED_LENGTH = 40;
const DETAIL_COLUMNS: Record<keyof DetailTexts, ColumnName> = {
  placeText: 'place',
  latitudeText: 'latitude',
  longitudeText: 'longitude',
  countText: 'count',
  notes: 'notes',
};

export function getCell({ cells }: TableRow, { columnIndexes }: Header, columnName: ColumnName): string {
  const columnIndex = columnIndexes[columnName];
  return columnIndex === undefined ? '' : unescapeFormula((cells[columnIndex] ?? '').trim());
}

function describeCellError(row: TableRow, header: Header, columnName: ColumnName, message: string): string {
  const cell = getCell(row, header, columnName);
  const heading = header.headings[header.columnIndexes[columnName] ?? -1] ?? columnName;
  const shortCell = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
  return `${heading} ${cell === '' ? 'is empty' : `"${shortCell}"`}: ${message}.`;
}

/** A row with too many or too few cells has its values under the wrong headings. Only the notes may be left off. */
function getShapeError({ cells, hasQuoteError }: TableRow, { headings, columnIndexes }: Header): string | null {
  if (hasQuoteError) {
    return 'A quotation mark is out of place or not closed, so this row, and perhaps rows below it, could not be read.';
  }
  const lastIndex = headings.reduce((result, heading, index) => (heading === '' ? result : index), 0);
  if (cells.slice(lastIndex + 1).some(cell => cell.trim() !== '')) {
    return 'This row has more cells than the header. Put quotation marks around any value that has a comma.';
  }
  const minCellCount = lastIndex === columnIndexes.notes ? lastIndex : lastIndex + 1;
  return cells.length < minCellCount ? 'This row has fewer cells than the header.' : null;
}

/** An exported row keeps ambiguous names as an unlisted species, since a later guide may have split that species. */
function parseSpecies(row: TableRow, context: RowContext, isExported: boolean): SpeciesReference | { error: string } {
  const commonName = getCell(row, context.header, 'common_name');
  const scientificName = getCell(row, context.header, 'scientific_name');
  if (commonName === '' && scientificName === '') {
    return { error: 'The species name is missing.' };
  }
  if (Math.max(commonName.length, scientificName.length) > MAX_NAME_LENGTH) {
    return { error: `The species name is longer than ${MAX_NAME_LENGTH} characters.` };
  }
  const { reference, candidates } = context.matchSpecies(commonName, scientificName);
  if (candidates.length === 0 || isExported) {
    return reference;
  }
  const names = [commonName, scientificName].filter(name => name !== '').join(' / ');
  const candidateNames = candidates.map(species => species.commonName).join(' or ');
  return { error: `"${names}" could be ${candidateNames}. Write the name of one species.` };
}

/** An exported row is exempt from the future-date rule, since the clock may have been ahead when it was saved. */
function parseDate(row: TableRow, { header, dateOrder, nowMs }: RowContext, isExported: boolean): CsvDate {
  const dateCell = getCell(row, header, 'observed_at');
  const timeCell = getCell(row, header, 'time');
  const date = parseCsvDate(`${dateCell} ${timeCell}`, dateOrder, nowMs);
  const error = 'error' in date ? date.error : getObservedAtError(date.observedAt, isExported ? Infinity : nowMs);
  if (error === undefined) {
    return date;
  }
  const message = timeCell === '' ? error : `${error} (the time is "${timeCell.slice(0, MAX_QUOTED_LENGTH)}")`;
  return { error: describeCellError(row, header, 'observed_at', message) };
}

export function parseRow(row: TableRow, context: RowContext): ParsedRow | RowError {
  const { header, importedAt } = context;
  const { rowNumber } = row;
  const shapeError = getShapeError(row, header);
  if (shapeError !== null) {
    return { rowNumber, message: shapeError };
  }
  const id = getCell(row, header, 'sighting_id');
  const isExported = isUuid(id) && isTimestamp(getCell(row, header, 'observed_at'));
  const species = parseSpecies(row, context, isExported);
  const date = parseDate(row, context, isExported);
  const { details, errors } = parseDetails({
    placeText: getCell(row, header, 'place'),
    latitudeText: getCell(row, header, 'latitude'),
    longitudeText: getCell(row, header, 'longitude'),
    countText: getCell(row, header, 'count') || String(MIN_COUNT),
    notes: getCell(row, header, 'notes'),
  });
  const isIdTooLong = id.length > MAX_ID_LENGTH;
  if ('error' in species || 'error' in date || !details || isIdTooLong) {
    const messages = [
      ...(isIdTooLong ? [`The sighting_id is longer than ${MAX_ID_LENGTH} characters.`] : []),
      ...[species, date].flatMap(result => ('error' in result ? result.error : [])),
      ...Object.entries(errors).map(([fieldName, message]) =>
        describeCellError(row, header, DETAIL_COLUMNS[fieldName as keyof DetailTexts], message),
      ),
    ];
    return { rowNumber, message: messages.join(' ') };
  }
  const sighting: Sighting = {
    id: id || createUuid(),
    ...species,
    observedAt: date.observedAt,
    ...details,
    accuracyMeters: null,
    createdAt: importedAt,
    updatedAt: importedAt,
  };
  return { rowNumber, sighting, hasId: id !== '', precision: date.precision };
}
