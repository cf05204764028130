import { get, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/services';

/** IndexedDB, since localStorage has no transactions and is too small for a long list. */
export const indexedDbStorage: KeyValueStore = {
  getItem: async key => (await get<string>(key)) ?? null,
  getAllKeys: () => keys<string>(),
  setMany: entries => setMany(Object.entries(entries)),
};
