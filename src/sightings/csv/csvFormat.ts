export const BYTE_ORDER_MARK = '\ufeff';

export const COLUMN_NAMES = [
  'sighting_id',
  'common_name',
  'scientific_name',
  'observed_at',
  'place',
  'latitude',
  'longitude',
  'count',
  'notes',
] as const;

/** Text that a spreadsheet would run as a formula. Leading apostrophes are included to keep the escape reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that the export adds. Other leading apostrophes, as in the Afrikaans `'n`, stay. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
