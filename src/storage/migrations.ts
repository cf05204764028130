import { isObject } from '../sightings/schema';

/** Converts one stored sighting to the next format version. It returns a new object with the same `id`. */
export type MigrationStep = (record: Readonly<Record<string, unknown>>) => Record<string, unknown>;

export const FIRST_SCHEMA_VERSION = 1;

/** The step at index 0 converts version 1 to version 2, and so on. Released steps never change. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [];

export function getLatestSchemaVersion(steps: readonly MigrationStep[]): number {
  return FIRST_SCHEMA_VERSION + steps.length;
}

/** Throws when a step throws or changes a record's `id`. */
export function migrateRecords(records: unknown[], fromVersion: number, steps: readonly MigrationStep[]): unknown[] {
  const pendingSteps = steps.slice(fromVersion - FIRST_SCHEMA_VERSION);
  return records.map((record, recordIndex) => {
    if (!isObject(record)) {
      throw new Error(`The record at index ${recordIndex} is not an object`);
    }
    const migratedRecord = pendingSteps.reduce((result, step) => step(result), { ...record });
    if (migratedRecord.id !== record.id) {
      throw new Error(`The migration from version ${fromVersion} changed the id of record ${record.id}`);
    }
    return migratedRecord;
  });
}
