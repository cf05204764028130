import type { KeyValueStore } from '../services/services';

const BITE_TIME_KEY = 'biteTime';

/** Resolves to the recorded time of a bite in epoch milliseconds, or `null` when none is recorded. */
export async function readBiteTime(storage: KeyValueStore): Promise<number | null> {
  const biteTimeMs = Date.parse((await storage.getItem(BITE_TIME_KEY)) ?? '');
  return Number.isNaN(biteTimeMs) ? null : biteTimeMs;
}

export function writeBiteTime(storage: KeyValueStore, biteTimeMs: number | null): Promise<void> {
  return storage.setMany({ [BITE_TIME_KEY]: biteTimeMs === null ? '' : new Date(biteTimeMs).toISOString() });
}
