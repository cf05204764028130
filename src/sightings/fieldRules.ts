import { parseCoordinate } from './parseCoordinate';
import type { Sighting } from './schema';
import { MINUTE_MS } from './timestamps';

// The rules that the editor and the CSV import share.

export const MAX_PLACE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;
export const MIN_COUNT = 1;
export const MAX_COUNT = 999;
const MIN_YEAR = 1900;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export interface DetailTexts {
  placeText: string;
  latitudeText: string;
  longitudeText: string;
  countText: string;
  notes: string;
}

export type DetailErrors = Partial<Record<keyof DetailTexts, string>>;
type Details = Pick<Sighting, 'placeText' | 'lat' | 'lng' | 'count' | 'notes'>;

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Also replaces lone surrogates, which UTF-8 cannot encode. A length limit that cuts an emoji leaves one. */
function normalizeText(text: string): string {
  return normalizeLineBreaks(text)
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match => (match.length === 2 ? match : '\ufffd'))
    .trim();
}

/** The North/South control leaves a lone minus sign in an empty field. */
function isCoordinateEmpty(text: string): boolean {
  return /^-?$/.test(text.trim());
}

/** Accepts the `2.0` and `2,00` of spreadsheets, but not `1,000`. */
function parseCount(text: string): number | null {
  const count = Number(/^(\d+)([.,]00?)?$/.exec(text.trim())?.[1]);
  return count >= MIN_COUNT && count <= MAX_COUNT ? count : null;
}

/** Returns the message for the user, or `undefined` when `observedAt` is allowed. */
export function getObservedAtError(observedAt: string, nowMs: number): string | undefined {
  if (Number(observedAt.slice(0, 4)) < MIN_YEAR) {
    return `The date can't be before ${MIN_YEAR}`;
  }
  return Date.parse(observedAt) > nowMs + FUTURE_TOLERANCE_MS ? "The date and time can't be in the future" : undefined;
}

/** `details` is `null` exactly when `errors` has an entry. */
export function parseDetails(texts: DetailTexts): { details: Details | null; errors: DetailErrors } {
  const placeText = normalizeText(texts.placeText);
  const notes = normalizeText(texts.notes);
  const count = parseCount(texts.countText);
  const hasCoordinates = !isCoordinateEmpty(texts.latitudeText) || !isCoordinateEmpty(texts.longitudeText);
  const lat = hasCoordinates ? parseCoordinate(texts.latitudeText, 'latitude') : null;
  const lng = hasCoordinates ? parseCoordinate(texts.longitudeText, 'longitude') : null;

  const errors: DetailErrors = {};
  if (placeText.length > MAX_PLACE_LENGTH) {
    errors.placeText = `Keep the place to ${MAX_PLACE_LENGTH} characters or fewer`;
  }
  if (hasCoordinates && lat === null) {
    errors.latitudeText = isCoordinateEmpty(texts.latitudeText)
      ? 'Add a latitude, or clear the longitude'
      : 'Enter a latitude from −90 to 90, such as −24.995';
  }
  if (hasCoordinates && lng === null) {
    errors.longitudeText = isCoordinateEmpty(texts.longitudeText)
      ? 'Add a longitude, or clear the latitude'
      : 'Enter a longitude from −180 to 180, such as 31.5925';
  }
  if (count === null) {
    errors.countText = `Enter a whole number from ${MIN_COUNT} to ${MAX_COUNT}`;
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    errors.notes = `Keep the notes to ${MAX_NOTES_LENGTH} characters or fewer`;
  }
  const isValid = count !== null && Object.keys(errors).length === 0;
  return { details: isValid ? { placeText, lat, lng, count, notes } : null, errors };
}
