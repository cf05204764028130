import type { KeyValueStore } from '../services/services';
import type { Settings, Sighting } from '../sightings/schema';
import { getLatestSchemaVersion, type MigrationStep } from './migrations';
import { appendToPages, replaceInPages, serializeChangedPages, type Page } from './pages';
import { readUserData, type LoadFailure, type UserData } from './readUserData';
import { CORRUPT_SETTINGS_KEY, parseSettings, serializeSettings, SETTINGS_KEY } from './storedSettings';

export interface LoadResult {
  sightings: Sighting[];
  settings: Settings;
  failure: LoadFailure | null;
}

/** Each write is atomic, and rejects unless the last `load` read everything. */
export interface UserDataSession {
  load(): Promise<LoadResult>;
  upsertSighting(sighting: Sighting): Promise<void>;
  /** The caller ensures that no ID is already stored. */
  insertSightings(sightings: readonly Sighting[]): Promise<void>;
  deleteSighting(id: string): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;
}

export interface UserDataRepository {
  /** Runs `task` once every earlier task has settled. A task that awaits a later task deadlocks. */
  runExclusive<Result>(task: (session: UserDataSession) => Promise<Result>): Promise<Result>;
}

function createSession(storage: KeyValueStore, migrationSteps: readonly MigrationStep[]): UserDataSession {
  const schemaVersion = getLatestSchemaVersion(migrationSteps);
  let userData: UserData | null = null;

  function getWritableData(): UserData {
    if (userData === null || userData.failure !== null) {
      throw new Error(`Writes are blocked until a load succeeds (failure: ${userData?.failure ?? 'not loaded'})`);
    }
    return userData;
  }

  /** Keeps a stored value that does not parse under another key. */
  function getSettingsEntries({ settingsText }: UserData, settings: Settings): Record<string, string> {
    const entries = { [SETTINGS_KEY]: serializeSettings({ settings, schemaVersion }) };
    const isCorrupt = settingsText !== null && parseSettings(settingsText) === null;
    return isCorrupt ? { ...entries, [CORRUPT_SETTINGS_KEY]: settingsText } : entries;
  }

  async function writePages(updatePages: (pages: Page[]) => Page[]): Promise<void> {
    const data = getWritableData();
    const { pages, entries } = serializeChangedPages(data.pages, updatePages(data.pages));
    if (Object.keys(entries).length === 0) {
      return;
    }
    // Pages are never written without a readable format version, which a later migration depends on.
    const hasVersion = data.settingsText !== null && parseSettings(data.settingsText) !== null;
    const settingsEntries = hasVersion ? {} : getSettingsEntries(data, data.settings);
    await storage.setMany({ ...entries, ...settingsEntries });
    userData = { ...data, pages, settingsText: settingsEntries[SETTINGS_KEY] ?? data.settingsText };
  }

  return {
    async load() {
      userData = await readUserData(storage, migrationSteps);
      return { sightings: userData.pages.flat(), settings: userData.settings, failure: userData.failure };
    },
    upsertSighting: sighting =>
      writePages(pages => replaceInPages(pages, sighting.id, [sighting]) ?? appendToPages(pages, [sighting])),
    insertSightings: sightings => writePages(pages => appendToPages(pages, sightings)),
    deleteSighting: id => writePages(pages => replaceInPages(pages, id, []) ?? pages),
    async writeSettings(settings) {
      const data = getWritableData();
      const entries = getSettingsEntries(data, settings);
      await storage.setMany(entries);
      userData = { ...data, settings, settingsText: entries[SETTINGS_KEY] };
    },
  };
}

export function createUserDataRepository(
  storage: KeyValueStore,
  migrationSteps: readonly MigrationStep[],
): UserDataRepository {
  const session = createSession(storage, migrationSteps);
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(() => task(session));
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
