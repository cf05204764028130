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

  async function writePages(updatePages: (pages: Page[]) => Page[]): Promise<void> {
    const data = getWritableData();
    const { pages, entries } = serializeChangedPages(data.pages, updatePages(data.pages));
    if (Object.keys(entries).length === 0) {
      return;
    }
    // The first write records the format version together with the data.
    const settingsText = data.settingsText ?? serializeSettings({ settings: data.settings, schemaVersion });
    await storage.setMany(data.settingsText === null ? { ...entries, [SETTINGS_KEY]: settingsText } : entries);
    userData = { ...data, pages, settingsText };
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
      const settingsText = serializeSettings({ settings, schemaVersion });
      const entries: Record<string, string> = { [SETTINGS_KEY]: settingsText };
      if (data.settingsText !== null && parseSettings(data.settingsText) === null) {
        entries[CORRUPT_SETTINGS_KEY] = data.settingsText;
      }
      await storage.setMany(entries);
      userData = { ...data, settings, settingsText };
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
