import type { KeyValueStore } from '../../src/services/services';

export function createFakeStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  /** Reads of these keys reject until they are deleted from the set. */
  const unreadableKeys = new Set<string>();
  let shouldFailNextWrite = false;
  let readsResumedPromise: Promise<void> | undefined;
  let writesResumedPromise: Promise<void> | undefined;

  const storage: KeyValueStore = {
    async getItem(key) {
      await readsResumedPromise;
      if (unreadableKeys.has(key)) {
        throw new Error(`Injected read failure for key ${key}`);
      }
      return entries.get(key) ?? null;
    },
    getAllKeys: async () => [...entries.keys()],
    async setMany(newEntries) {
      await writesResumedPromise;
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
    unreadableKeys,
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    /** Reads stay pending until the returned function is called. */
    pauseReads() {
      let resume = () => {};
      readsResumedPromise = new Promise(resolve => (resume = resolve));
      return resume;
    },
    /** Writes stay pending until the returned function is called. */
    pauseWrites() {
      let resume = () => {};
      writesResumedPromise = new Promise(resolve => (resume = resolve));
      return resume;
    },
  };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
