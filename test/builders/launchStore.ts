import { catalog } from '../../assets/content/catalog';
import { createNewFormValues, type SightingFormValues } from '../../src/sightings/formValues';
import type { Sighting } from '../../src/sightings/schema';
import { createStore, type StoreDependencies } from '../../src/store/createStore';
import { exportSightings } from '../../src/store/exportThunks';
import { confirmImport, pickImportFile } from '../../src/store/importThunks';
import { loadUserData } from '../../src/store/loadUserData';
import { selectSightings } from '../../src/store/sightingsSelectors';
import { saveSighting } from '../../src/store/sightingThunks';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage, type FakeStorage } from '../fakes/createFakeStorage';
import { buildPickedFile } from './buildPickedFile';
import { buildStoredEntries } from './buildStoredEntries';

interface LaunchOptions extends Partial<Omit<StoreDependencies, 'services'>> {
  sightings?: Sighting[];
  storage?: FakeStorage;
}

/** A store over fake services whose launch load has started. */
export function startStore({
  sightings,
  storage = createFakeStorage(sightings && buildStoredEntries(sightings)),
  ...dependencies
}: LaunchOptions = {}) {
  const services = jest.mocked(createFakeServices({ storage }));
  const store = createStore({ services, catalog, editionName: 'full', ...dependencies });

  function pickCsv(content: string | Buffer) {
    services.pickFile.mockResolvedValueOnce(buildPickedFile(content));
    return store.dispatch(pickImportFile());
  }

  async function planCsv(content: string) {
    const result = await pickCsv(content);
    if (result.status !== 'planned') {
      throw new Error(`Expected an import plan, received ${JSON.stringify(result)}`);
    }
    return result.plan;
  }

  return {
    ...store,
    storage,
    services,
    loadPromise: store.dispatch(loadUserData()),
    getSightings: () => selectSightings(store.getState()),
    addSighting: (values: Partial<SightingFormValues> = {}) =>
      store.dispatch(saveSighting({ ...createNewFormValues('puff-adder'), ...values })),
    pickCsv,
    planCsv,
    async importCsv(content: string) {
      const plan = await planCsv(content);
      await store.dispatch(confirmImport(plan));
      return plan;
    },
    async exportCsv() {
      await store.dispatch(exportSightings());
      return services.writeCacheFile.mock.lastCall![1];
    },
  };
}

/** A store over fake services whose launch load has finished. */
export async function launchStore(options: LaunchOptions = {}) {
  const app = startStore(options);
  await app.loadPromise;
  return app;
}
