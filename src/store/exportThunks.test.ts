/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildSighting, buildSightings } from '../../test/builders/buildSighting';
import { buildStoredEntries } from '../../test/builders/buildStoredEntries';
import { launchStore } from '../../test/builders/launchStore';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { setTimeZone } from '../../test/timeZone';
import { createEditFormValues } from '../sightings/formValues';
import { confirmExportSent, exportRawData, exportSightings } from './exportThunks';
import { selectSettings } from './settingsSlice';
import { selectIsExportReminderDue } from './sightingsSelectors';
import { saveSighting } from './sightingThunks';

const NOW = '2026-02-28T22:30:00.000Z';
const sightings = buildSightings(3);

beforeEach(() => {
  setTimeZone('Africa/Johannesburg');
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

afterEach(() => jest.useRealTimers());

test("names the file after the device's date", async () => {
  const app = await launchStore({ sightings });

  await app.dispatch(exportSightings());

  expect(app.services.sendFile).toHaveBeenCalledWith('/cache/snake-sightings-2026-03-01.csv', 'My snake sightings');
});

test('exports the original wall-clock time after an edit in another zone', async () => {
  const sighting = buildSighting({ observedAt: '2026-01-01T00:30:00+02:00' });
  setTimeZone('America/Los_Angeles');
  const app = await launchStore({ sightings: [sighting] });
  const values = createEditFormValues(sighting);

  await app.dispatch(saveSighting({ ...values, notes: 'Edited' }));

  expect(values).toMatchObject({ date: '2026-01-01', time: '00:30' });
  expect(await app.exportCsv()).toContain(',2026-01-01T00:30:00+02:00,');
});

test.each([
  ['sent', 'sent', NOW],
  ['cancelled', 'cancelled', null],
  ['unavailable', 'failed', null],
  ['unknown', 'unknown', null],
] as const)('after sendFile returns %s, resolves to %s with lastExportAt %s', async (sendResult, status, expected) => {
  const app = await launchStore({ sightings });
  app.services.sendFile.mockResolvedValue(sendResult);

  expect((await app.dispatch(exportSightings())).status).toBe(status);
  expect(selectSettings(app.getState()).lastExportAt).toBe(expected);
});

test('clears the reminder once the user confirms an unknown result', async () => {
  const app = await launchStore({ sightings });
  app.services.sendFile.mockResolvedValue('unknown');
  expect(await app.dispatch(exportSightings())).toEqual({ status: 'unknown', exportedAt: NOW });
  expect(selectIsExportReminderDue(app.getState())).toBe(true);

  await app.dispatch(confirmExportSent(NOW));

  expect(selectIsExportReminderDue(app.getState())).toBe(false);
});

test('leaves a sighting that was saved while the composer was open unexported', async () => {
  const app = await launchStore({ sightings });
  app.services.sendFile.mockImplementation(async () => {
    jest.advanceTimersByTime(1000);
    await app.addSighting();
    jest.advanceTimersByTime(1000);
    return 'sent';
  });

  await app.dispatch(exportSightings());
  expect(selectIsExportReminderDue(app.getState())).toBe(false);
  jest.advanceTimersByTime(31 * 86_400_000);

  expect(selectIsExportReminderDue(app.getState())).toBe(true);
});

test('includes a sighting whose write is still pending', async () => {
  const app = await launchStore({ sightings });

  const [, text] = await Promise.all([app.addSighting({ notes: 'Pending' }), app.exportCsv()]);

  expect(text).toContain('Pending');
});

test('sends nothing when the file cannot be written', async () => {
  const app = await launchStore({ sightings });
  app.services.writeCacheFile.mockRejectedValue(new Error('ENOSPC'));

  expect((await app.dispatch(exportSightings())).status).toBe('failed');
  expect(app.services.sendFile).not.toHaveBeenCalled();
});

test('refuses to export an empty list', async () => {
  const app = await launchStore();

  expect((await app.dispatch(exportSightings())).status).toBe('failed');
});

describe('after a partial read', () => {
  const entries = { ...buildStoredEntries(sightings), 'sightings.1': '[{"id":' };

  test('exports the readable sightings without recording an export', async () => {
    const app = await launchStore({ storage: createFakeStorage(entries) });

    expect(await app.exportCsv()).toContain('Sighting 2');
    expect(Object.fromEntries(app.storage.entries)).toEqual(entries);
  });

  test('does not report the export as a backup of the whole list', async () => {
    const app = await launchStore({ storage: createFakeStorage(entries) });

    expect(await app.dispatch(exportSightings())).toEqual({
      status: 'failed',
      message: expect.stringContaining('only the sightings that could be read'),
    });
  });

  test('exports each stored string unparsed, and names the unreadable keys', async () => {
    const storage = createFakeStorage({ ...entries, 'sightings.2': '[]' });
    storage.unreadableKeys.add('sightings.2');
    const app = await launchStore({ storage });

    expect(await app.dispatch(exportRawData())).toEqual({ status: 'finished' });
    expect(JSON.parse(app.services.writeCacheFile.mock.calls[0][1])).toEqual({
      entries,
      unreadableKeys: ['sightings.2'],
    });
  });
});
