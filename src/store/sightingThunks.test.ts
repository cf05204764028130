import { buildSighting, buildSightings } from '../../test/builders/buildSighting';
import { buildStoredEntries } from '../../test/builders/buildStoredEntries';
import { launchStore, startStore } from '../../test/builders/launchStore';
import { createFakeStorage, type FakeStorage } from '../../test/fakes/createFakeStorage';
import { createEditFormValues, createNewFormValues } from '../sightings/formValues';
import { loadUserData } from './loadUserData';
import { selectSettings, setExportReminder } from './settingsSlice';
import { selectLoadFailureMessage, selectLoadStatus } from './sightingsSelectors';
import { deleteSighting, saveSighting } from './sightingThunks';

const fiveSightings = buildSightings(5);
const fiveEntries = buildStoredEntries(fiveSightings);

test('shows a sighting only once its write is complete', async () => {
  const app = await launchStore();
  const resumeWrites = app.storage.pauseWrites();

  const savePromise = app.addSighting();
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(app.getSightings()).toHaveLength(0);
  resumeWrites();

  expect(await savePromise).toEqual({ status: 'saved', sighting: app.getSightings()[0] });
});

test('writes one record when the same form is saved three times at once', async () => {
  const app = await launchStore();
  const values = createNewFormValues('puff-adder');

  await Promise.all([values, values, values].map(app.addSighting));

  expect((await launchStore({ storage: app.storage })).getSightings()).toHaveLength(1);
});

test('reports a failed save and leaves the list unchanged', async () => {
  const app = await launchStore({ sightings: fiveSightings });
  app.storage.failNextWrite();

  expect(await app.addSighting()).toEqual({ status: 'failed', message: "Couldn't save – try again" });
  expect(app.getSightings()).toEqual(fiveSightings);
});

test('reports a failed delete and keeps the sighting', async () => {
  const app = await launchStore({ sightings: fiveSightings });
  app.storage.failNextWrite();

  expect((await app.dispatch(deleteSighting(fiveSightings[0].id))).status).toBe('failed');
  expect(app.getSightings()).toEqual(fiveSightings);
});

test('refuses the 50,001st sighting', async () => {
  const app = await launchStore({ sightings: buildSightings(50_000) });

  expect(await app.addSighting()).toEqual({ status: 'failed', message: expect.stringContaining('50,000') });
});

describe('outside the region', () => {
  const northValues = { ...createNewFormValues('puff-adder'), latitudeText: '33.9249', longitudeText: '18.4241' };

  test('warns without saving, and offers south', async () => {
    const app = await launchStore();

    expect(await app.addSighting(northValues)).toEqual({
      status: 'outsideRegion',
      message: 'Outside Southern Africa – save anyway?',
      southValues: { ...northValues, latitudeText: '-33.9249' },
    });
    expect(app.getSightings()).toEqual([]);
  });

  test('does not offer south when that is outside too', async () => {
    const app = await launchStore();

    expect(await app.addSighting({ latitudeText: '51.5', longitudeText: '0' })).toMatchObject({ southValues: null });
  });

  test('saves once confirmed', async () => {
    const app = await launchStore();

    await app.dispatch(saveSighting(northValues, { isOutsideRegionConfirmed: true }));

    expect(app.getSightings()).toMatchObject([{ lat: 33.9249 }]);
  });

  test('does not warn again about stored coordinates', async () => {
    const sighting = buildSighting({ lat: 33.9249 });
    const app = await launchStore({ sightings: [sighting] });

    expect((await app.dispatch(saveSighting(createEditFormValues(sighting)))).status).toBe('saved');
  });
});

test('holds a save until a slow load has finished', async () => {
  const storage = createFakeStorage(fiveEntries);
  const resumeReads = storage.pauseReads();
  const app = startStore({ storage });

  const savePromise = app.addSighting();
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(selectLoadStatus(app.getState())).toBe('loading');
  expect(Object.fromEntries(storage.entries)).toEqual(fiveEntries);
  resumeReads();
  await savePromise;

  expect((await launchStore({ storage })).getSightings()).toHaveLength(6);
});

describe.each<[string, (storage: FakeStorage) => unknown]>([
  ['a page read rejects', storage => storage.unreadableKeys.add('sightings')],
  ['the settings read rejects', storage => storage.unreadableKeys.add('settings')],
  ['the key listing rejects', storage => jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Injected'))],
  ['a read returns truncated JSON', storage => jest.spyOn(storage, 'getItem').mockResolvedValue('[{"id":')],
])('when %s', (_description, injectFault) => {
  async function launchWithFault() {
    const storage = createFakeStorage(fiveEntries);
    injectFault(storage);
    const clearFault = () => {
      storage.unreadableKeys.clear();
      jest.restoreAllMocks();
    };
    return { ...(await launchStore({ storage })), clearFault };
  }

  test('reports the failure rather than an empty list', async () => {
    const app = await launchWithFault();

    expect(selectLoadStatus(app.getState())).toBe('failed');
    expect(selectLoadFailureMessage(app.getState())).toContain('Nothing has been changed');
  });

  test('refuses a save and overwrites nothing', async () => {
    const app = await launchWithFault();

    expect((await app.addSighting()).status).toBe('failed');
    expect(Object.fromEntries(app.storage.entries)).toEqual(fiveEntries);
  });

  test('shows all five after a good read', async () => {
    const app = await launchWithFault();
    app.clearFault();

    await app.dispatch(loadUserData());

    expect(app.getSightings()).toEqual(fiveSightings);
  });

  test('saves a sixth once reads work again', async () => {
    const app = await launchWithFault();
    app.clearFault();

    await app.addSighting();

    expect(app.getSightings()).toHaveLength(6);
  });
});

test('keeps five sightings through a relaunch with a higher schema version', async () => {
  const { storage } = await launchStore({ sightings: fiveSightings });

  const app = await launchStore({ storage, extraMigrationSteps: [record => ({ ...record, weather: 'unknown' })] });

  expect(app.getSightings()).toEqual(fiveSightings.map(sighting => ({ ...sighting, weather: 'unknown' })));
  expect(JSON.parse(storage.entries.get('settings')!).schemaVersion).toBe(
    JSON.parse(fiveEntries.settings).schemaVersion + 1,
  );
});

test('keeps the reminder setting through a relaunch', async () => {
  const app = await launchStore();

  expect(await app.dispatch(setExportReminder(false))).toBe(true);
  expect(selectSettings((await launchStore({ storage: app.storage })).getState()).exportReminder).toBe(false);
});

test('leaves the reminder setting unchanged when its write fails', async () => {
  const app = await launchStore();
  app.storage.failNextWrite();

  expect(await app.dispatch(setExportReminder(false))).toBe(false);
  expect(selectSettings(app.getState()).exportReminder).toBe(true);
});
