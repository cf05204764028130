import { createUuid } from './createUuid';
import { MIN_COUNT, type DetailTexts } from './fieldRules';
import { parseCoordinate, parseCoordinatePair, type Axis, type Coordinates } from './parseCoordinate';
import type { Sighting } from './schema';
import { createDeviceTimestamp, getWallClockDate, getWallClockTime } from './timestamps';

export interface SightingFormValues extends DetailTexts {
  /** Assigned when the form opens, so that repeated saves write one record. */
  id: string;
  speciesId: string | null;
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`. */
  time: string;
  /** The timestamp that the form opened with. It supplies the seconds and the UTC offset. */
  initialObservedAt: string;
  accuracyMeters: number | null;
}

export type Hemisphere = 'north' | 'south';

/** Six decimal places are about 11 cm. */
const FIX_DECIMAL_COUNT = 6;

function createDateValues(observedAt: string): Pick<SightingFormValues, 'date' | 'time' | 'initialObservedAt'> {
  return { date: getWallClockDate(observedAt), time: getWallClockTime(observedAt), initialObservedAt: observedAt };
}

export function createNewFormValues(speciesId: string | null): SightingFormValues {
  return {
    id: createUuid(),
    speciesId,
    ...createDateValues(createDeviceTimestamp(Date.now())),
    placeText: '',
    latitudeText: '',
    longitudeText: '',
    accuracyMeters: null,
    countText: String(MIN_COUNT),
    notes: '',
  };
}

export function createEditFormValues(sighting: Sighting): SightingFormValues {
  return {
    id: sighting.id,
    speciesId: sighting.speciesId,
    ...createDateValues(sighting.observedAt),
    placeText: sighting.placeText,
    latitudeText: String(sighting.lat ?? ''),
    longitudeText: String(sighting.lng ?? ''),
    accuracyMeters: sighting.accuracyMeters,
    countText: String(sighting.count),
    notes: sighting.notes,
  };
}

export function hasFormChanges(values: SightingFormValues, initialValues: SightingFormValues): boolean {
  return (Object.keys(values) as (keyof SightingFormValues)[]).some(name => values[name] !== initialValues[name]);
}

function setCoordinates(values: SightingFormValues, { lat, lng }: Coordinates): SightingFormValues {
  return { ...values, latitudeText: String(lat), longitudeText: String(lng), accuracyMeters: null };
}

/** Text that is one valid coordinate, such as `S 25 45 30`, is never taken for a pair. */
function parseUnambiguousPair(text: string, axis: Axis): Coordinates | null {
  return parseCoordinate(text, axis) === null ? parseCoordinatePair(text) : null;
}

/** Fills both fields from a pair that was typed into the latitude field while the longitude field is empty. */
export function splitTypedPair(values: SightingFormValues): SightingFormValues {
  const pair = values.longitudeText.trim() === '' ? parseUnambiguousPair(values.latitudeText, 'latitude') : null;
  return pair ? setCoordinates(values, pair) : values;
}

function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] = previousText.length < text.length ? [previousText, text] : [text, previousText];
  const editIndex = [...shorter].findIndex((character, index) => character !== longer[index]);
  return (
    longer.length === shorter.length + 1 &&
    (editIndex === -1 || longer.slice(editIndex + 1) === shorter.slice(editIndex))
  );
}

/**
 * Applies a change of either coordinate field. A pasted pair fills both. A pair that is being typed does not, since its
 * remaining digits would then be appended to the latitude.
 */
export function setCoordinateText(values: SightingFormValues, axis: Axis, text: string): SightingFormValues {
  const fieldName = axis === 'latitude' ? 'latitudeText' : 'longitudeText';
  const pair = isSingleKeystroke(values[fieldName], text) ? null : parseUnambiguousPair(text, axis);
  return pair ? setCoordinates(values, pair) : { ...values, [fieldName]: text, accuracyMeters: null };
}

/** `valuesAtRequest` are the values when the fix was requested. Coordinates that were edited since then stay. */
export function applyFix(
  values: SightingFormValues,
  valuesAtRequest: SightingFormValues,
  fix: { latitude: number; longitude: number; accuracyMeters: number },
): SightingFormValues {
  if (values.latitudeText !== valuesAtRequest.latitudeText || values.longitudeText !== valuesAtRequest.longitudeText) {
    return values;
  }
  const [lat, lng] = [fix.latitude, fix.longitude].map(degrees => Number(degrees.toFixed(FIX_DECIMAL_COUNT)));
  return { ...setCoordinates(values, { lat, lng }), accuracyMeters: Math.ceil(fix.accuracyMeters) };
}

/** The state of the North/South control, which the latitude text alone decides. `null` while the field is empty. */
export function getHemisphere({ latitudeText }: SightingFormValues): Hemisphere | null {
  if (latitudeText.trim() === '') {
    return null;
  }
  return /^\s*[-\u2010-\u2015\u2212]|S/i.test(latitudeText) ? 'south' : 'north';
}

/** Rewrites the sign of the latitude text. South on an empty field types the minus sign that some keypads lack. */
export function setHemisphere(values: SightingFormValues, hemisphere: Hemisphere): SightingFormValues {
  if (hemisphere === getHemisphere(values)) {
    return values;
  }
  const lat = parseCoordinate(values.latitudeText, 'latitude');
  const unsignedText =
    lat !== null && /[NS]/i.test(values.latitudeText)
      ? String(Math.abs(lat))
      : values.latitudeText.replace(/^[\s+\-\u2010-\u2015\u2212]+/, '');
  return { ...values, latitudeText: (hemisphere === 'south' ? '-' : '') + unsignedText, accuracyMeters: null };
}
