import type { KeyValueStore } from '../../src/services/services';

export function createFakeStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  let shouldFailNextWrite = false;

  const storage: KeyValueStore = {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setMany(newEntries) {
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error('Injected write failure');
      }
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
  };

  return {
    ...storage,
    entries,
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
