import { get, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/services';
import { getPageKey } from '../../src/storage/pages';

/** IndexedDB, since localStorage has no transactions and is too small for a long list. */
export const indexedDbStorage: KeyValueStore = {
  getItem: async key => (await get<string>(key)) ?? null,
  getAllKeys: () => keys<string>(),
  setMany: entries => setMany(Object.entries(entries)),
};

function rejectAccess(): Promise<never> {
  return Promise.reject(new Error('Simulated storage failure'));
}

/** `simulation` is `read-failure` (of the first page of sightings), `write-failure` or `pending-read`. */
export function createStorage(simulation: string | null): KeyValueStore {
  switch (simulation) {
    case 'read-failure':
      return {
        ...indexedDbStorage,
        getItem: key => (key === getPageKey(0) ? rejectAccess() : indexedDbStorage.getItem(key)),
      };
    case 'write-failure':
      return { ...indexedDbStorage, setMany: rejectAccess };
    case 'pending-read':
      return { ...indexedDbStorage, getAllKeys: () => new Promise(() => {}) };
    default:
      return indexedDbStorage;
  }
}
