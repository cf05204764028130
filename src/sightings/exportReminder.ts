import type { Settings, Sighting } from './schema';
import { MINUTE_MS } from './timestamps';

const REMINDER_DELAY_MS = 30 * 24 * 60 * MINUTE_MS;

/**
 * Whether a sighting that was saved or changed over 30 days ago is still unexported. `updatedAt` and `lastExportAt`
 * come from `toISOString`, so they compare as text. A `lastExportAt` in the future, from a clock that was ahead, is
 * ignored.
 */
export function isExportReminderDue(sightings: readonly Sighting[], settings: Settings, nowMs: number): boolean {
  const { exportReminder, lastExportAt } = settings;
  const exportedUntil = lastExportAt !== null && Date.parse(lastExportAt) <= nowMs ? lastExportAt : '';
  const dueBefore = new Date(nowMs - REMINDER_DELAY_MS).toISOString();
  return exportReminder && sightings.some(({ updatedAt }) => updatedAt > exportedUntil && updatedAt < dueBefore);
}
