export type Axis = 'latitude' | 'longitude';

export interface Coordinates {
  lat: number;
  lng: number;
}

const AXES = {
  latitude: { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S' },
  longitude: { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W' },
};

/** Bounds the work of the patterns below. A pair in degrees, minutes and seconds is about half as long. */
const MAX_TEXT_LENGTH = 80;
const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';
/** JavaScript and spreadsheets may write an exponent. Its sign tells it from the E of east. */
const DECIMAL_PATTERN = new RegExp(`^${NUMBER}(E[+-]\\d+)? ?°?$`);
const SEXAGESIMAL_PATTERN = new RegExp(`^(\\d+) ?[°:] ?${NUMBER}(?: ?[':]| |$) ?(?:${NUMBER} ?"?)?$`);
const SPACED_SEXAGESIMAL_PATTERN = new RegExp(`^(\\d+) ${NUMBER}(?: ${NUMBER})?$`);
const SIGN_AND_LETTER_PATTERN = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;
/** Two numbers that could be one value: around a decimal comma (`-24,995`), or degrees and minutes (`24° 30.5`). */
const SINGLE_VALUE_PATTERN = /^\D*\d+(, ?\d+|[°º˚]?\s+[\d.,]+)\D*$/;

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Without a hemisphere letter, numbers that only spaces separate could as well be a latitude and a longitude. */
function parseUnsignedDegrees(text: string, hasLetter: boolean): number | null {
  const decimalMatch = DECIMAL_PATTERN.exec(text);
  if (decimalMatch) {
    return Number(decimalMatch[1] + (decimalMatch[2] ?? ''));
  }
  const match = SEXAGESIMAL_PATTERN.exec(text) ?? (hasLetter ? SPACED_SEXAGESIMAL_PATTERN.exec(text) : null);
  if (!match) {
    return null;
  }
  const [degrees, minutes, seconds] = [match[1], match[2], match[3] ?? '0'].map(Number);
  if (minutes >= 60 || seconds >= 60 || (seconds > 0 && !Number.isInteger(minutes))) {
    return null;
  }
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
}

/**
 * Parses decimal degrees (with a point or a comma) or degrees, minutes and seconds, with a sign or a hemisphere letter.
 * Returns `null` when `text` is empty, malformed, contradictory or out of range for `axis`.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const match =
    text.length <= MAX_TEXT_LENGTH && SIGN_AND_LETTER_PATTERN.exec(normalizeSymbols(text).replace(/,(?=\d)/g, '.'));
  if (!match) {
    return null;
  }
  const { maxDegrees, positiveLetter, negativeLetter } = AXES[axis];
  const [, leadingLetter, sign, unsignedText, trailingLetter] = match;
  const letter = leadingLetter + trailingLetter;
  const isLetterValid =
    letter === '' || (letter === positiveLetter && sign !== '-') || (letter === negativeLetter && sign !== '+');
  const degrees = isLetterValid ? parseUnsignedDegrees(unsignedText, letter !== '') : null;
  if (degrees === null || degrees > maxDegrees) {
    return null;
  }
  return degrees > 0 && (sign === '-' || letter === negativeLetter) ? -degrees : degrees;
}

function parseBothAxes(latitudeText: string, longitudeText: string): Coordinates | null {
  const lat = parseCoordinate(latitudeText, 'latitude');
  const lng = parseCoordinate(longitudeText, 'longitude');
  return lat === null || lng === null ? null : { lat, lng };
}

/** Parses a latitude and a longitude in one text. Returns `null` for one number, such as `-24,995`, or two readings. */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (text.length > MAX_TEXT_LENGTH || SINGLE_VALUE_PATTERN.test(text)) {
    return null;
  }
  const pairText = normalizeSymbols(text).replace(/^\((.*)\)$/, '$1');
  const isLongitudeFirst = /[EW].*[NS]/.test(pairText);
  const readings = new Map<string, Coordinates>();
  for (const separator of pairText.matchAll(/ ?[,;/] ?| /g)) {
    const firstText = pairText.slice(0, separator.index);
    const secondText = pairText.slice(separator.index + separator[0].length);
    const reading = isLongitudeFirst ? parseBothAxes(secondText, firstText) : parseBothAxes(firstText, secondText);
    if (reading) {
      readings.set(JSON.stringify(reading), reading);
    }
  }
  return readings.size === 1 ? [...readings.values()][0] : null;
}
