/** @jest-environment ./test/timeZoneEnvironment.js */
import { catalog } from '../../assets/content/catalog';
import { buildSighting, buildSightings } from '../../test/builders/buildSighting';
import { launchStore } from '../../test/builders/launchStore';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { setTimeZone } from '../../test/timeZone';
import type { Sighting } from '../sightings/schema';
import { confirmImport, pickImportFile } from './importThunks';

const sightings = buildSightings(3);
const HEADER = 'sighting_id,common_name,observed_at,notes\n';

async function createExport(exportedSightings: Sighting[]) {
  return (await launchStore({ sightings: exportedSightings })).exportCsv();
}

beforeEach(() => setTimeZone('America/Los_Angeles'));
afterEach(() => jest.useRealTimers());

test('restores exactly the exported sightings when a file is imported twice', async () => {
  const text = await createExport(sightings);
  const app = await launchStore();

  await app.importCsv(text);
  const secondPlan = await app.importCsv(text);

  expect(secondPlan).toMatchObject({ toAdd: [], alreadyPresentCount: 3, conflicts: [] });
  expect(await (await launchStore({ storage: app.storage })).exportCsv()).toBe(text);
});

describe.each<[string, (text: string) => string]>([
  ['with IDs', text => text],
  ['without IDs', text => text.replace(/^0{8}[^,]*/gm, '')],
])('for rows %s', (_description, convertIds) => {
  test.each([
    ['seconds', /:17(?=\+)/g],
    ['offsets', /\+02:00/g],
    ['seconds and offsets', /:17\+02:00/g],
    ['times', /T\d\d:42:17\+02:00/g],
  ])('adds nothing when a spreadsheet has dropped the %s', async (_droppedPart, pattern) => {
    const app = await launchStore({ sightings });

    const plan = await app.planCsv(convertIds(await app.exportCsv()).replace(pattern, ''));

    expect(plan).toMatchObject({ toAdd: [], alreadyPresentCount: 3, conflicts: [], rowErrors: [] });
  });
});

test("adds a row with today's date and no time once, although its time was the first import's", async () => {
  jest.useFakeTimers({ now: Date.parse('2026-06-01T09:00:00-07:00') });
  const app = await launchStore();
  const text = `${HEADER},Boomslang,2026-06-01,`;

  await app.importCsv(text);
  jest.advanceTimersByTime(4 * 3_600_000);
  await app.importCsv(text);

  expect(app.getSightings()).toMatchObject([{ observedAt: '2026-06-01T09:00:00-07:00' }]);
});

test.each([
  ['different IDs', 'a', 'b', 2],
  ['no IDs', '', '', 2],
  ['one ID between them', 'a', '', 2],
  ['the same ID', 'a', 'a', 1],
])('imports identical rows with %s, twice', async (_description, firstId, secondId, expectedCount) => {
  const app = await launchStore();
  const text = `${HEADER}${firstId},Boomslang,2026-01-01,\n${secondId},Boomslang,2026-01-01,`;

  await app.importCsv(text);
  await app.importCsv(text);

  expect(app.getSightings()).toHaveLength(expectedCount);
});

test('reports a row that differs from the stored sighting with its ID, and keeps the stored one', async () => {
  const app = await launchStore({ sightings });

  const plan = await app.importCsv((await app.exportCsv()).replace('Sighting 1', 'Changed'));

  expect(plan.conflicts).toMatchObject([
    { rowNumber: 3, fileSighting: { notes: 'Changed' }, storedSighting: sightings[1] },
  ]);
  expect(app.getSightings()).toEqual(sightings);
});

test('reports a second row with the same ID and other content', async () => {
  const app = await launchStore();

  const plan = await app.planCsv(`${HEADER}a,Boomslang,2026-01-01,First\na,Boomslang,2026-01-01,Second`);

  expect(plan).toMatchObject({
    toAdd: [{ notes: 'First' }],
    rowErrors: [{ rowNumber: 3, message: expect.stringContaining('Row 2') }],
  });
});

test('recognizes the export of a species that the guide has removed', async () => {
  const names = { speciesId: 'removed', commonName: 'Removed Snake', scientificName: 'Serpens remotus' };
  const app = await launchStore({ sightings: [buildSighting(names)] });

  expect(await app.planCsv(await app.exportCsv())).toMatchObject({ alreadyPresentCount: 1, conflicts: [] });
});

test('imports locked and unlisted species into the reduced edition', async () => {
  const lockedSpecies = catalog.species.find(species => !species.inReducedEdition)!;
  const app = await launchStore({ editionName: 'reduced' });

  const plan = await app.importCsv(`${HEADER},${lockedSpecies.commonName},2026-01-02,\n,King Cobra,2026-01-01,`);

  expect(plan.unlistedCount).toBe(1);
  expect(app.getSightings()).toMatchObject([{ speciesId: lockedSpecies.id }, { commonName: 'King Cobra' }]);
});

test('names the columns that it does not import', async () => {
  const app = await launchStore();

  expect((await app.planCsv('Species,Date,Weather\nBoomslang,2026-01-01,Hot')).ignoredHeadings).toEqual(['Weather']);
});

test('adds nothing when the write fails', async () => {
  const app = await launchStore();
  const plan = await app.planCsv(await createExport(buildSightings(600)));
  app.storage.failNextWrite();

  expect((await app.dispatch(confirmImport(plan))).status).toBe('failed');
  expect([app.getSightings().length, app.storage.entries.size]).toEqual([0, 0]);
});

test('adds a plan once when it is confirmed twice at once', async () => {
  const app = await launchStore();
  const plan = await app.planCsv(`${HEADER},Boomslang,2026-01-01,`);

  await Promise.all([app.dispatch(confirmImport(plan)), app.dispatch(confirmImport(plan))]);

  expect(app.getSightings()).toHaveLength(1);
});

test('refuses a file over 100 MB without reading it', async () => {
  const app = await launchStore();
  const readText = jest.fn();
  app.services.pickFile.mockResolvedValue({ name: 'large.csv', sizeBytes: 100_000_001, readText });

  expect(await app.dispatch(pickImportFile())).toMatchObject({ message: expect.stringContaining('100 MB') });
  expect(readText).not.toHaveBeenCalled();
});

test('refuses an import that would take the list past 50,000', async () => {
  const app = await launchStore({ sightings: buildSightings(50_000) });

  expect(await app.pickCsv(`${HEADER}new,Boomslang,2026-01-01,`)).toEqual({
    status: 'failed',
    message: expect.stringContaining('50,000'),
  });
});

test('refuses a file that is not UTF-8', async () => {
  const app = await launchStore();

  expect(await app.pickCsv(Buffer.from(`${HEADER},Boomslang,2026-01-01,32 °C`, 'latin1'))).toEqual({
    status: 'failed',
    message: expect.stringContaining('UTF-8'),
  });
});

test('makes no plan against a list that could not be read', async () => {
  const app = await launchStore({ storage: createFakeStorage({ sightings: '[{"id":' }) });

  expect((await app.pickCsv(`${HEADER},Boomslang,2026-01-01,`)).status).toBe('failed');
});

test('resolves to cancelled when the picker is dismissed', async () => {
  const app = await launchStore();

  expect(await app.dispatch(pickImportFile())).toEqual({ status: 'cancelled' });
});
