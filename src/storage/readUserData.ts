import type { KeyValueStore } from '../services/services';
import { DEFAULT_SETTINGS, isSighting, type Settings, type Sighting } from '../sightings/schema';
import { FIRST_SCHEMA_VERSION, getLatestSchemaVersion, migrateRecords, type MigrationStep } from './migrations';
import { filterPageKeys, getPageKey, serializeChangedPages, type Page } from './pages';
import { parseJson } from './parseJson';
import { parseSettings, serializeSettings, SETTINGS_KEY } from './storedSettings';

export type LoadFailure = 'readFailed' | 'corrupt' | 'migrationFailed' | 'newerVersion';

export interface UserData {
  /** After a failure, the records that could be read. */
  pages: Page[];
  settings: Settings;
  /** The stored `settings` value, or `null` when the key is absent or unreadable. */
  settingsText: string | null;
  failure: LoadFailure | null;
}

/** Resolves to `undefined` when the read rejects. */
export async function tryGetItem(storage: KeyValueStore, key: string): Promise<string | null | undefined> {
  try {
    return await storage.getItem(key);
  } catch {
    return undefined;
  }
}

/** Returns a function that keeps the valid records whose IDs no earlier call has seen. */
function createRecordFilter(): (records: unknown[]) => Sighting[] {
  const seenIds = new Set<string>();
  return records =>
    records.filter((record): record is Sighting => {
      if (!isSighting(record) || seenIds.has(record.id)) {
        return false;
      }
      seenIds.add(record.id);
      return true;
    });
}

/** Reads one page at a time, so that the UI runs between pages. Each page passes through `convertRecords`. */
async function readPages(
  storage: KeyValueStore,
  convertRecords: (records: unknown[]) => unknown[] | null,
): Promise<Pick<UserData, 'pages' | 'failure'>> {
  let pageKeys: string[];
  try {
    pageKeys = filterPageKeys(await storage.getAllKeys());
  } catch {
    return { pages: [], failure: 'readFailed' };
  }
  const filterRecords = createRecordFilter();
  const pages: Page[] = [];
  // Pages are never removed, so a gap in the keys means that one was lost.
  let failure: LoadFailure | null = pageKeys.every((key, index) => key === getPageKey(index)) ? null : 'corrupt';
  for (const key of pageKeys) {
    const text = await tryGetItem(storage, key);
    const records = typeof text === 'string' ? parseJson(text) : undefined;
    if (!Array.isArray(records)) {
      failure ??= text === undefined ? 'readFailed' : 'corrupt';
      continue;
    }
    const convertedRecords = convertRecords(records);
    const page = filterRecords(convertedRecords ?? records);
    if (convertedRecords === null) {
      failure ??= 'migrationFailed';
    } else if (page.length < records.length) {
      failure ??= 'corrupt';
    }
    pages.push(page);
  }
  return { pages, failure };
}

/** Writes every migrated page and the new version in one `setMany`, and nothing when any record fails. */
async function readAndMigratePages(
  storage: KeyValueStore,
  storedData: Pick<UserData, 'settings' | 'settingsText'>,
  fromVersion: number,
  steps: readonly MigrationStep[],
): Promise<UserData> {
  const { pages, failure } = await readPages(storage, records => {
    try {
      const migratedRecords = migrateRecords(records, fromVersion, steps);
      return migratedRecords.every(isSighting) ? migratedRecords : null;
    } catch {
      return null;
    }
  });
  if (failure !== null || (pages.length === 0 && storedData.settingsText === null)) {
    return { ...storedData, pages, failure };
  }
  const { settings } = storedData;
  const settingsText = serializeSettings({ settings, schemaVersion: getLatestSchemaVersion(steps) });
  try {
    const serialized = serializeChangedPages([], pages);
    await storage.setMany({ ...serialized.entries, [SETTINGS_KEY]: settingsText });
    return { settings, settingsText, pages: serialized.pages, failure: null };
  } catch {
    return { ...storedData, pages, failure: 'migrationFailed' };
  }
}

/** Never rejects, and writes only to complete a migration. */
export async function readUserData(storage: KeyValueStore, steps: readonly MigrationStep[]): Promise<UserData> {
  const latestVersion = getLatestSchemaVersion(steps);
  const settingsText = await tryGetItem(storage, SETTINGS_KEY);
  const storedSettings = typeof settingsText === 'string' ? parseSettings(settingsText) : null;
  const storedData = { settings: storedSettings?.settings ?? DEFAULT_SETTINGS, settingsText: settingsText ?? null };
  // With corrupt settings the version is unknown. No step runs then, since it might run for the second time.
  const version = settingsText === null ? FIRST_SCHEMA_VERSION : (storedSettings?.schemaVersion ?? latestVersion);
  if (version < latestVersion) {
    return readAndMigratePages(storage, storedData, version, steps);
  }
  const { pages, failure } = await readPages(storage, records => records);
  if (version > latestVersion) {
    return { ...storedData, pages, failure: 'newerVersion' };
  }
  return { ...storedData, pages, failure: settingsText === undefined ? 'readFailed' : failure };
}
