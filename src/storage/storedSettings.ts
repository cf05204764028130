import { DEFAULT_SETTINGS, isObject, isTimestamp, type Settings } from '../sightings/schema';
import { FIRST_SCHEMA_VERSION } from './migrations';
import { parseJson } from './parseJson';

export const SETTINGS_KEY = 'settings';
/** Receives an unparsable `settings` value in the write that replaces it. */
export const CORRUPT_SETTINGS_KEY = 'settings.corrupt';

export interface StoredSettings {
  settings: Settings;
  schemaVersion: number;
}

/** Returns `null` when `text` holds no valid `schemaVersion`. Any other invalid field takes its default. */
export function parseSettings(text: string): StoredSettings | null {
  const value = parseJson(text);
  if (!isObject(value)) {
    return null;
  }
  const { schemaVersion, lastExportAt, exportReminder } = value;
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < FIRST_SCHEMA_VERSION) {
    return null;
  }
  return {
    schemaVersion,
    settings: {
      lastExportAt: isTimestamp(lastExportAt) ? lastExportAt : DEFAULT_SETTINGS.lastExportAt,
      exportReminder: typeof exportReminder === 'boolean' ? exportReminder : DEFAULT_SETTINGS.exportReminder,
    },
  };
}

export function serializeSettings({ settings, schemaVersion }: StoredSettings): string {
  return JSON.stringify({ schemaVersion, ...settings });
}
