import { DEFAULT_SETTINGS, type Settings, type Sighting } from '../../src/sightings/schema';
import { getLatestSchemaVersion, MIGRATION_STEPS } from '../../src/storage/migrations';
import { appendToPages, serializeChangedPages } from '../../src/storage/pages';
import { serializeSettings, SETTINGS_KEY } from '../../src/storage/storedSettings';

/** The storage entries of a list in the current format, for `createFakeStorage`. */
export function buildStoredEntries(sightings: Sighting[], settings: Partial<Settings> = {}): Record<string, string> {
  return {
    ...serializeChangedPages([], appendToPages([], sightings)).entries,
    [SETTINGS_KEY]: serializeSettings({
      settings: { ...DEFAULT_SETTINGS, ...settings },
      schemaVersion: getLatestSchemaVersion(MIGRATION_STEPS),
    }),
  };
}
