import { COLUMN_NAMES } from './csvFormat';

export type ColumnName = (typeof COLUMN_NAMES)[number] | 'time';

/** Headings of lists that people keep themselves, in the form that `normalizeHeading` returns. */
const HEADING_ALIASES: Partial<Record<ColumnName, string[]>> = {
  common_name: ['species', 'speciesname', 'snake'],
  scientific_name: ['latinname'],
  observed_at: ['date', 'datetime', 'dateandtime', 'observedon'],
  time: ['time'],
  place: ['location', 'locality'],
  latitude: ['lat'],
  longitude: ['lng', 'lon', 'long'],
  notes: ['note', 'comment', 'comments'],
};

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z\d]/g, '');
}

export interface Header {
  headings: string[];
  columnIndexes: Partial<Record<ColumnName, number>>;
  /** Headings of the columns that the import does not read. */
  ignoredHeadings: string[];
  /** A heading that occurs twice, which leaves the column to read unclear. */
  repeatedHeading: string | undefined;
}

/** Returns `null` unless `cells` name a date column and a species column. An export's heading outranks an alias. */
export function parseHeader(cells: string[]): Header | null {
  const keys = cells.map(normalizeHeading);
  const columnIndexes: Header['columnIndexes'] = {};
  let repeatedHeading: string | undefined;
  for (const columnName of [...COLUMN_NAMES, 'time'] as const) {
    const candidateKeys = [normalizeHeading(columnName), ...(HEADING_ALIASES[columnName] ?? [])];
    const key = candidateKeys.find(candidateKey => keys.includes(candidateKey));
    if (key !== undefined) {
      const columnIndex = keys.indexOf(key);
      columnIndexes[columnName] = columnIndex;
      repeatedHeading ??= keys.lastIndexOf(key) === columnIndex ? undefined : cells[columnIndex].trim();
    }
  }
  const hasSpecies = columnIndexes.common_name !== undefined || columnIndexes.scientific_name !== undefined;
  if (!hasSpecies || columnIndexes.observed_at === undefined) {
    return null;
  }
  const headings = cells.map(cell => cell.trim());
  const usedIndexes = Object.values(columnIndexes);
  const ignoredHeadings = headings.filter((heading, index) => heading !== '' && !usedIndexes.includes(index));
  return { headings, columnIndexes, ignoredHeadings, repeatedHeading };
}
