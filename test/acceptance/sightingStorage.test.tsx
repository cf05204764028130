import { screen } from '@testing-library/react-native';
import { pressButton } from '../appActions';
import { buildSightings } from '../builders/buildSighting';
import { buildStoredEntries } from '../builders/buildStoredEntries';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { advanceTime } from '../renderApp';
import {
  EMPTY_LIST_TEXT,
  getSightingLabels,
  getSightingRows,
  readStoredSightings,
  renderEditor,
  renderMyList,
  startSighting,
  fillFields,
} from '../sightingActions';

const FIVE_SIGHTING_ENTRIES = buildStoredEntries(buildSightings(5));

test('acceptance check 12: five sightings survive a restart and a migration', async () => {
  const { storage } = await renderMyList({ storage: createFakeStorage() });
  for (const place of ['A', 'B', 'C', 'D', 'E']) {
    await startSighting();
    fillFields({ Place: place });
    await pressButton('Save');
  }
  const labels = getSightingLabels();
  screen.unmount();
  await renderMyList({ storage });
  screen.unmount();

  await renderMyList({ storage, extraMigrationSteps: [record => ({ ...record, notes: 'Migrated' })] });

  expect(labels).toHaveLength(5);
  expect(getSightingLabels().sort()).toEqual(labels.map(label => `${label}, Migrated`).sort());
  expect(JSON.parse(storage.entries.get('settings')!).schemaVersion).toBe(2);
});

describe('after a failed migration', () => {
  function throwError(): never {
    throw new Error('Injected migration failure');
  }

  test('the raw data is kept and the user is prompted to export', async () => {
    const { storage } = await renderMyList({ sightings: buildSightings(5), extraMigrationSteps: [throwError] });

    expect(screen.getByText(/Export your data to keep a copy\. Showing the 5 sightings/)).toBeOnTheScreen();
    expect(Object.fromEntries(storage.entries)).toEqual(FIVE_SIGHTING_ENTRIES);
  });

  test('the raw export holds the stored text', async () => {
    const { services } = await renderMyList({ sightings: buildSightings(5), extraMigrationSteps: [throwError] });

    await pressButton('Export raw data');

    expect(services.writeCacheFile.mock.lastCall![1]).toContain(JSON.stringify(FIVE_SIGHTING_ENTRIES.sightings));
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('Injected read failure'))],
  ['returns truncated JSON', async () => '[{"id":'],
])('when the read of five sightings %s', (_fault, readPage) => {
  function createFaultyStorage() {
    const storage = createFakeStorage(FIVE_SIGHTING_ENTRIES);
    const { getItem } = storage;
    const spy = jest
      .spyOn(storage, 'getItem')
      .mockImplementation(key => (key === 'sightings' ? readPage() : getItem(key)));
    return { storage, clearFault: () => spy.mockRestore() };
  }

  test('the failure shows in place of the empty state and the counter', async () => {
    await renderMyList({ storage: createFaultyStorage().storage });

    expect(screen.getByText("Couldn't open your list")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_LIST_TEXT)).toBeNull();
    expect(screen.queryByText(/species seen/)).toBeNull();
  });

  test('a save fails and overwrites nothing', async () => {
    const { storage } = await renderEditor({ storage: createFaultyStorage().storage });

    await pressButton('Save');

    expect(screen.getByText("Couldn't save – try again")).toBeOnTheScreen();
    expect(Object.fromEntries(storage.entries)).toEqual(FIVE_SIGHTING_ENTRIES);
  });

  test('a failed retry says so', async () => {
    await renderMyList({ storage: createFaultyStorage().storage });

    await pressButton('Try again');

    expect(screen.getByText("Still couldn't open your list")).toBeOnTheScreen();
  });

  test('all five show after a good read', async () => {
    const { storage, clearFault } = createFaultyStorage();
    await renderMyList({ storage });
    clearFault();

    await pressButton('Try again');

    expect(getSightingRows()).toHaveLength(5);
  });
});

describe('when the read of five sightings takes 6 s', () => {
  test('the list shows as loading, not as empty', async () => {
    const storage = createFakeStorage(FIVE_SIGHTING_ENTRIES);
    storage.pauseReads();
    await renderMyList({ storage });

    await advanceTime(6000);

    expect(screen.getByText('Opening your list…')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_LIST_TEXT)).toBeNull();
  });

  test('a save made meanwhile joins the five', async () => {
    const storage = createFakeStorage(FIVE_SIGHTING_ENTRIES);
    const resumeReads = storage.pauseReads();
    await renderEditor({ storage });
    await pressButton('Save');

    await advanceTime(6000);
    resumeReads();
    await advanceTime();

    expect(getSightingRows()).toHaveLength(6);
    expect(readStoredSightings(storage)).toHaveLength(6);
  });
});
