import type { Services } from '../services/services';
import { runBatches } from '../sightings/batches';
import { formatSightingsCsv } from '../sightings/csv/formatSightingsCsv';
import { createDeviceTimestamp, getWallClockDate } from '../sightings/timestamps';
import { readRawData } from '../storage/readRawData';
import type { AppThunk } from './createStore';
import type { Failure } from './failure';
import { runAfterLoad } from './loadUserData';
import { updateSettings } from './settingsSlice';
import { selectLoadStatus, selectSightings } from './sightingsSelectors';

type SendOutcome = { status: 'sent' } | { status: 'cancelled' } | { status: 'unknown' } | Failure;

export type ExportResult =
  | { status: 'sent' }
  | { status: 'cancelled' }
  /** Ask the user whether the file went out, and on yes dispatch `confirmExportSent(exportedAt)`. */
  | { status: 'unknown'; exportedAt: string }
  | Failure;

/** `finished`: the composer or share sheet has closed. Nothing is recorded, so there is nothing to ask. */
export type RawExportResult = { status: 'finished' } | Failure;

function getDeviceDate(): string {
  return getWallClockDate(createDeviceTimestamp(Date.now()));
}

async function writeAndSendFile(
  services: Services,
  fileName: string,
  text: string,
  subject: string,
): Promise<SendOutcome> {
  let path: string;
  try {
    path = await services.writeCacheFile(fileName, text);
  } catch {
    return { status: 'failed', message: "Couldn't create the file – free some space and try again" };
  }
  const status = await services.sendFile(path, subject).catch(() => 'unavailable' as const);
  return status === 'unavailable'
    ? { status: 'failed', message: "Couldn't open mail or sharing – set up a mail app and try again" }
    : { status };
}

/** Resolves to `false` when the write fails. The reminder then stays. */
export function confirmExportSent(exportedAt: string): AppThunk<Promise<boolean>> {
  return updateSettings({ lastExportAt: exportedAt });
}

/** `lastExportAt` becomes the time at which the list was read, so a later save stays unexported. It never rejects. */
export function exportSightings(): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { services, catalog }) => {
    const { sightings, isComplete, exportedAt } = await dispatch(
      runAfterLoad(async () => ({
        sightings: selectSightings(getState()),
        isComplete: selectLoadStatus(getState()) === 'ready',
        exportedAt: new Date().toISOString(),
      })),
    );
    if (sightings.length === 0) {
      return { status: 'failed', message: 'There are no sightings to export' };
    }
    const text = await runBatches(formatSightingsCsv(sightings, catalog.species));
    const outcome = await writeAndSendFile(
      services,
      `snake-sightings-${getDeviceDate()}.csv`,
      text,
      'My snake sightings',
    );
    if (outcome.status === 'failed' || outcome.status === 'cancelled') {
      return outcome;
    }
    // The export of a partly read list is never recorded as a backup.
    if (!isComplete) {
      return { status: 'failed', message: 'The file holds only the sightings that could be read, not your whole list' };
    }
    if (outcome.status === 'unknown') {
      return { status: 'unknown', exportedAt };
    }
    await dispatch(confirmExportSent(exportedAt));
    return outcome;
  };
}

/** Sends the stored strings unparsed, for recovery after a failed load. It never rejects. */
export function exportRawData(): AppThunk<Promise<RawExportResult>> {
  return async (_dispatch, _getState, { services, repository }) => {
    const text = await repository.runExclusive(() => readRawData(services.storage)).catch(() => null);
    if (text === null) {
      return { status: 'failed', message: "Couldn't read your data – restart the app and try again" };
    }
    const outcome = await writeAndSendFile(services, `nyoka-raw-data-${getDeviceDate()}.json`, text, 'My Nyoka data');
    return outcome.status === 'failed' ? outcome : { status: 'finished' };
  };
}
