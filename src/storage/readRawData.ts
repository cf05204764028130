import type { KeyValueStore } from '../services/services';
import { filterPageKeys } from './pages';
import { tryGetItem } from './readUserData';
import { CORRUPT_SETTINGS_KEY, SETTINGS_KEY } from './storedSettings';

/** Resolves to JSON that holds each stored string unparsed. Rejects when no key can be read. */
export async function readRawData(storage: KeyValueStore): Promise<string> {
  const storedKeys = await storage.getAllKeys();
  const settingsKeys = [SETTINGS_KEY, CORRUPT_SETTINGS_KEY].filter(key => storedKeys.includes(key));
  const entries: Record<string, string | null> = {};
  const unreadableKeys: string[] = [];
  for (const key of [...settingsKeys, ...filterPageKeys(storedKeys)]) {
    const text = await tryGetItem(storage, key);
    if (text === undefined) {
      unreadableKeys.push(key);
    } else {
      entries[key] = text;
    }
  }
  if (Object.keys(entries).length === 0) {
    throw new Error(`No key could be read (unreadableKeys: ${unreadableKeys.join(', ')})`);
  }
  return JSON.stringify({ entries, unreadableKeys }, null, 2);
}
