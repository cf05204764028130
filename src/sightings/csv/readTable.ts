import Papa from 'papaparse';
import { normalizeLineBreaks } from '../fieldRules';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES, MAX_SIGHTING_COUNT, TOO_MANY_ROWS_MESSAGE } from '../listLimits';
import { parseHeader, type Header } from './columns';
import { BYTE_ORDER_MARK } from './csvFormat';

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows, but not line breaks in a cell. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  header: Header;
  /** The rows below the header that hold data. */
  rows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;
/** The rows of a spreadsheet. It bounds the time spent on a file of empty rows. */
const MAX_ROW_COUNT = 1_048_576;
const PARSER_OPTIONS = { newline: '\n', fastMode: false } as const;

const NOT_UTF8_MESSAGE =
  'This file isn\'t UTF-8 text, so its letters can\'t be read safely. In your spreadsheet, save it as "CSV UTF-8".';
const NO_HEADER_MESSAGE =
  'This file has no header row that Nyoka knows. It needs the columns observed_at, and common_name or scientific_name.';

/** Invalid bytes arrive as U+FFFD, and UTF-16 as NUL. After a UTF-8 byte-order mark, both are the user's own text. */
function isUtf8(text: string): boolean {
  return text.startsWith(BYTE_ORDER_MARK) || !(text.includes('\ufffd') || text.includes('\0'));
}

/** The delimiter is the one that yields a header, so neither a title row nor decimal commas can mislead it. */
function findHeader(text: string): { header: Header; headerRowNumber: number; delimiter: string } | null {
  const startText = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(startText, {
      ...PARSER_OPTIONS,
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const header = parseHeader(cells);
      if (header) {
        return { header, headerRowNumber: rowIndex + 1, delimiter };
      }
    }
  }
  return null;
}

/** Joined exports repeat the header. */
function isDataRow(cells: string[], { headings }: Header): boolean {
  return cells.some(cell => cell.trim() !== '') && cells.some((cell, index) => cell.trim() !== headings[index]);
}

/** Returns the table, or the message for the user when the file is refused as a whole. */
export function readTable(fileText: string): Table | { fileError: string } {
  if (fileText.length > MAX_FILE_BYTES) {
    return { fileError: FILE_TOO_LARGE_MESSAGE };
  }
  if (!isUtf8(fileText)) {
    return { fileError: NOT_UTF8_MESSAGE };
  }
  const text = normalizeLineBreaks(fileText).replace(/^\ufeff+/, '');
  const headerLocation = findHeader(text);
  if (!headerLocation) {
    return { fileError: text.trim() === '' ? 'This file is empty.' : NO_HEADER_MESSAGE };
  }
  const { header, headerRowNumber, delimiter } = headerLocation;
  if (header.repeatedHeading !== undefined) {
    return { fileError: `This file has two "${header.repeatedHeading}" columns. Remove or rename one of them.` };
  }

  const rows: TableRow[] = [];
  let rowNumber = 0;
  let isOverLimit = false;
  Papa.parse<string[]>(text, {
    ...PARSER_OPTIONS,
    delimiter,
    step({ data: cells, errors }, parser) {
      rowNumber++;
      if (rowNumber > headerRowNumber && isDataRow(cells, header)) {
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      }
      if (rows.length > MAX_SIGHTING_COUNT || rowNumber > MAX_ROW_COUNT) {
        isOverLimit = true;
        parser.abort();
      }
    },
  });
  return isOverLimit ? { fileError: TOO_MANY_ROWS_MESSAGE } : { header, rows };
}
