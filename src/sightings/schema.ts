/** A sighting's species, with the names that it had when the sighting was written. */
export interface SpeciesReference {
  speciesId: string;
  commonName: string;
  scientificName: string;
}

export interface Sighting extends SpeciesReference {
  id: string;
  /** ISO 8601 with the UTC offset of the observation, such as `2026-01-01T00:30:00+02:00`. */
  observedAt: string;
  placeText: string;
  lat: number | null;
  lng: number | null;
  /** `null` unless the coordinates are those of a location fix. */
  accuracyMeters: number | null;
  count: number;
  notes: string;
  createdAt: string;
  updatedAt: string;
}

export interface Settings {
  /** When the list was read for the last export that was sent. */
  lastExportAt: string | null;
  exportReminder: boolean;
}

export const DEFAULT_SETTINGS: Settings = { lastExportAt: null, exportReminder: true };

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

function isNullableNumber(value: unknown): boolean {
  return value === null || typeof value === 'number';
}

/** Checks types only, so that a stricter input rule in a later version never rejects a stored record. */
export function isSighting(value: unknown): value is Sighting {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.speciesId === 'string' &&
    typeof value.commonName === 'string' &&
    typeof value.scientificName === 'string' &&
    isTimestamp(value.observedAt) &&
    typeof value.placeText === 'string' &&
    isNullableNumber(value.lat) &&
    isNullableNumber(value.lng) &&
    isNullableNumber(value.accuracyMeters) &&
    typeof value.count === 'number' &&
    typeof value.notes === 'string' &&
    typeof value.createdAt === 'string' &&
    typeof value.updatedAt === 'string'
  );
}
