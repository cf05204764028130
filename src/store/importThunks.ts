import type { Services } from '../services/services';
import { isBatchEnd, runBatches, type BatchedWork } from '../sightings/batches';
import { parseCsvRows } from '../sightings/csv/parseSightingsCsv';
import { planImport, type ImportPlan } from '../sightings/csv/planImport';
import { FILE_TOO_LARGE_MESSAGE, isWithinListLimits, LIST_FULL_MESSAGE, MAX_FILE_BYTES } from '../sightings/listLimits';
import type { Sighting } from '../sightings/schema';
import type { AppThunk } from './createStore';
import type { Failure } from './failure';
import { loadUserData, runAfterLoad } from './loadUserData';
import { selectLoadStatus, selectSightings } from './sightingsSelectors';
import { insertSightings } from './sightingsSlice';

export type PickImportResult =
  { status: 'planned'; fileName: string; plan: ImportPlan } | { status: 'cancelled' } | Failure;

export type ImportResult = { status: 'imported'; addedCount: number } | Failure;

async function pickAndReadFile(
  services: Services,
): Promise<{ status: 'read'; fileName: string; text: string } | { status: 'cancelled' } | Failure> {
  try {
    const file = await services.pickFile();
    if (file === null) {
      return { status: 'cancelled' };
    }
    if (file.sizeBytes > MAX_FILE_BYTES) {
      return { status: 'failed', message: FILE_TOO_LARGE_MESSAGE };
    }
    return { status: 'read', fileName: file.name, text: await file.readText() };
  } catch {
    return { status: 'failed', message: "Couldn't read that file – try again" };
  }
}

/** Opens the file picker and plans the import without writing anything. It never rejects. */
export function pickImportFile(): AppThunk<Promise<PickImportResult>> {
  return async (dispatch, getState, { services, catalog }) => {
    const file = await pickAndReadFile(services);
    if (file.status !== 'read') {
      return file;
    }
    const parsedFile = await runBatches(parseCsvRows(file.text, catalog.species));
    if ('fileError' in parsedFile) {
      return { status: 'failed', message: parsedFile.fileError };
    }
    await dispatch(loadUserData());
    if (selectLoadStatus(getState()) !== 'ready') {
      return { status: 'failed', message: "Your list couldn't be read, so nothing can be added to it yet." };
    }
    const storedSightings = selectSightings(getState());
    const plan = await runBatches(planImport(parsedFile, storedSightings, catalog.species));
    return isWithinListLimits(storedSightings.concat(plan.toAdd))
      ? { status: 'planned', fileName: file.fileName, plan }
      : { status: 'failed', message: LIST_FULL_MESSAGE };
  };
}

/** Sets `updatedAt` to now, so that an export made since the plan does not appear to cover these sightings. */
function* prepareNewSightings(plan: ImportPlan, storedSightings: readonly Sighting[]): BatchedWork<Sighting[]> {
  const storedIds = new Set(storedSightings.map(({ id }) => id));
  const updatedAt = new Date().toISOString();
  const sightings: Sighting[] = [];
  for (const [index, sighting] of plan.toAdd.entries()) {
    if (!storedIds.has(sighting.id)) {
      sightings.push({ ...sighting, updatedAt });
    }
    if (isBatchEnd(index)) {
      yield;
    }
  }
  return sightings;
}

/** Writes all of `plan.toAdd` or none of it. Confirming a plan twice adds it once. It never rejects. */
export function confirmImport(plan: ImportPlan): AppThunk<Promise<ImportResult>> {
  return (dispatch, getState) =>
    dispatch(
      runAfterLoad(async (session): Promise<ImportResult> => {
        const storedSightings = selectSightings(getState());
        const sightings = await runBatches(prepareNewSightings(plan, storedSightings));
        if (!isWithinListLimits(storedSightings.concat(sightings))) {
          return { status: 'failed', message: LIST_FULL_MESSAGE };
        }
        try {
          await session.insertSightings(sightings);
        } catch {
          return { status: 'failed', message: "Couldn't import – nothing was added. Try again" };
        }
        dispatch(insertSightings(sightings));
        return { status: 'imported', addedCount: sightings.length };
      }),
    );
}
