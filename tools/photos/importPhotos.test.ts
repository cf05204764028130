import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { createContentFixture } from '../../test/fakes/contentFixture';
import { createCameraJpeg, createImportOptions, startPhotoServer } from '../../test/fakes/photoServer';
import { buildContent } from '../content/buildContent';
import { listDirectory } from '../content/files';
import { importPhotos } from './importPhotos';
import { loadCredits } from './photoStore';

const PUFF_ADDER = { id: 1, name: 'Bitis arietans' };

let taxa;
let server;
let fixture;
let messages;

beforeEach(async () => {
  taxa = [];
  messages = [];
  server = await startPhotoServer(taxa);
  fixture = createContentFixture();
});
afterEach(async () => {
  await server.close();
  fixture.remove();
});

function runImport(overrides = {}) {
  const log = message => messages.push(message);
  return importPhotos({
    ...createImportOptions(server, fixture.sourceDirectory),
    speciesIds: ['puff-adder'],
    log,
    ...overrides,
  });
}

function createPhotos(...ids) {
  return ids.map(id => ({ id }));
}

function readStoredCredits() {
  return loadCredits(fixture.sourceDirectory, 'puff-adder');
}

function listStoredIds() {
  return readStoredCredits().map(credit => credit.iNaturalist?.photoId);
}

function readPhotoFile(fileName) {
  return readFileSync(path.join(fixture.sourceDirectory, 'photos/puff-adder', fileName));
}

test('a photograph goes from the server through the build to the head of the carousel', async () => {
  taxa.push({ ...PUFF_ADDER, curatedPhotos: [{ id: 11, license_code: 'cc0' }] });

  await runImport();
  await buildContent(fixture);

  expect(fixture.readCatalog().photos.find(({ speciesId }) => speciesId === 'puff-adder')).toMatchObject({
    kind: 'photograph',
    order: 0,
    asset: 'photos/puff_adder_inaturalist_11.webp',
    author: 'Thandi Nkosi',
    license: 'CC0 1.0',
    licenseUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    sourceUrl: 'https://www.inaturalist.org/photos/11',
  });
});

describe('taxon resolution', () => {
  const expectedTaxon = { id: 9, name: 'Bitis nova', curatedPhotos: createPhotos(99) };
  const otherTaxonFields = { curatedPhotos: createPhotos(11) };

  test.each([
    [
      'ignores a complex, a subspecies and a plant of the same name',
      {},
      [
        { ...PUFF_ADDER, ...otherTaxonFields, rank: 'complex' },
        { ...otherTaxonFields, id: 2, name: 'Bitis arietans somalica', rank: 'subspecies' },
        { ...PUFF_ADDER, ...otherTaxonFields, id: 3, iconic_taxon_name: 'Plantae' },
        { ...expectedTaxon, name: 'Bitis arietans' },
      ],
    ],
    [
      'follows an inactive taxon to its successor',
      {},
      [{ ...PUFF_ADDER, is_active: false, current_synonymous_taxon_ids: [9] }, expectedTaxon],
    ],
    [
      'accepts a taxon that lists the name as a synonym',
      {},
      [{ ...expectedTaxon, names: [{ name: 'Bitis arietans', locale: 'sci' }] }],
    ],
    ['tries the account’s synonyms', { synonyms: ['Bitis nova'] }, [expectedTaxon]],
    ['prefers taxonKey to the name', { taxonKey: '9' }, [{ ...PUFF_ADDER, ...otherTaxonFields }, expectedTaxon]],
  ])('%s', async (_, fields, serverTaxa) => {
    fixture.writeSpecies('puff-adder', fields);
    taxa.push(...serverTaxa);

    await runImport();

    expect(listStoredIds()).toEqual([99]);
  });

  test('requires taxonKey for a split taxon', async () => {
    taxa.push({ ...PUFF_ADDER, is_active: false, current_synonymous_taxon_ids: [8, 9] });

    await runImport();

    expect(messages).toEqual([expect.stringContaining('was split into taxa 8, 9; set taxonKey')]);
  });

  test('continues after an unresolved species', async () => {
    taxa.push({ ...PUFF_ADDER, curatedPhotos: createPhotos(11) });

    const { failedSpeciesIds } = await runImport({ speciesIds: [] });

    expect(failedSpeciesIds).toEqual(['mole-snake']);
    expect(messages[1]).toBe('[2/2] puff-adder: added 1, has 1 (taxon 1)');
  });
});

describe('selection', () => {
  test('takes curated photos, then one photo an observation, up to four', async () => {
    const observations = [[12], [21, 22], [31], [41]].map(ids => ({ photos: createPhotos(...ids) }));
    taxa.push({ ...PUFF_ADDER, curatedPhotos: createPhotos(11, 12), observations });

    await runImport();

    expect(listStoredIds()).toEqual([11, 12, 21, 31]);
  });

  test.each([
    ['all rights reserved', { license_code: null }],
    ['NonCommercial', { license_code: 'cc-by-nc' }],
    ['NoDerivatives', { license_code: 'cc-by-nd' }],
    ['without an author', { attribution: '(c) undefined, some rights reserved (CC BY)' }],
    ['hidden', { hidden: true }],
    ['flagged', { flags: [{ resolved: false }] }],
    ['a placeholder', { url: '/assets/copyright-infringement-square.png' }],
    ['small', { original_dimensions: { width: 640, height: 480 } }],
    ['imported from another site', { native_page_url: 'https://example.org/1' }],
  ])('rejects a photo that is %s', async (_, fields) => {
    taxa.push({ ...PUFF_ADDER, observations: [{ photos: [{ id: 11, ...fields }, { id: 12 }] }] });

    await runImport();

    expect(listStoredIds()).toEqual([12]);
  });

  test.each([
    ['an author whose name has a comma', { attribution: '(c) Smit, J., some rights reserved (CC BY)' }, 'Smit, J.'],
    ['the observer of a CC0 photo', { license_code: 'cc0', attribution: 'no rights reserved' }, 'herper'],
  ])('credits %s', async (_, fields, expectedAuthor) => {
    taxa.push({
      ...PUFF_ADDER,
      observations: [{ user: { name: null, login: 'herper' }, photos: [{ id: 11, ...fields }] }],
    });

    await runImport();

    expect(readStoredCredits()[0].author).toBe(expectedAuthor);
  });

  test.each([
    ['searches worldwide if the region has no candidate', [], [21]],
    ['stays in the region if it has a candidate', [{ photos: createPhotos(11) }], [11]],
  ])('%s', async (_, regional, expectedIds) => {
    taxa.push({ ...PUFF_ADDER, observations: [...regional, { photos: createPhotos(21), isOutsideRegion: true }] });

    await runImport();

    expect(listStoredIds()).toEqual(expectedIds);
  });
});

describe('downloads', () => {
  const headers = { 'content-type': 'image/jpeg' };
  beforeEach(() => taxa.push({ ...PUFF_ADDER, curatedPhotos: createPhotos(11, 12) }));

  test('stores a photo oriented and without EXIF', async () => {
    await runImport();

    const { width, exif } = await sharp(readPhotoFile('inaturalist_11.webp')).metadata();
    expect({ width, exif }).toEqual({ width: 768, exif: undefined });
  });

  test.each([
    ['forbidden', () => ({ status: 403 })],
    ['missing', () => ({ status: 404 })],
    ['a web page', () => ({ headers: { 'content-type': 'text/html' }, body: '<html>' })],
    ['corrupt', () => ({ headers, body: 'text' })],
    ['smaller than reported', async () => ({ headers, body: await createCameraJpeg(500, 375) })],
  ])('skips a file that is %s', async (_, createReply) => {
    server.overrideReply('/photos/11/', await createReply());

    await runImport();

    expect(listStoredIds()).toEqual([12]);
  });

  test('resumes without repeating a successful request', async () => {
    server.overrideReply('/photos/12/', { status: 500 }, 2);
    await runImport();
    server.requests.length = 0;

    await runImport();

    expect(server.requests).toEqual(['/photos/12/large.jpg']);
    expect(listStoredIds()).toEqual([11, 12]);
  });

  test('does not cache a malformed response', async () => {
    server.overrideReply('/v1/observations', { body: '{}' }, 1);

    const results = [await runImport(), await runImport()];

    expect(results.map(({ failedSpeciesIds }) => failedSpeciesIds)).toEqual([['puff-adder'], []]);
  });

  test('replaces an excluded photo', async () => {
    await runImport({ maxPhotoCount: 1 });
    fixture.writeSourceFile('photos/exclusions.yaml', '- { photoId: 11, reason: Roadkill }');

    await runImport({ maxPhotoCount: 1 });

    expect(listStoredIds()).toEqual([12]);
    expect(listDirectory(path.join(fixture.sourceDirectory, 'photos/puff-adder'))).toEqual([
      'credits.yaml',
      'inaturalist_12.webp',
    ]);
  });

  test('accepts an exclusion list that holds only comments', async () => {
    fixture.writeSourceFile('photos/exclusions.yaml', '# None.');

    await runImport();

    expect(listStoredIds()).toEqual([11, 12]);
  });

  test('keeps a maintainer’s credits and comments', async () => {
    const text =
      '# From the field trip\n- file: a.jpg\n  author: A. Dube\n  license: CC BY 4.0\n  source: https://example.org/1\n';
    fixture.writeSourceFile('photos/puff-adder/credits.yaml', text);

    await runImport();

    expect(readPhotoFile('credits.yaml').toString()).toContain(`${text}- file: inaturalist_11.webp\n`);
  });
});

test('stops after three consecutive species fail', async () => {
  ['berg-adder', 'cape-cobra'].forEach(speciesId => fixture.writeSpecies(speciesId));
  server.overrideReply('/v1/', { status: 503 });

  const { failedSpeciesIds } = await runImport({ speciesIds: [] });

  expect(failedSpeciesIds).toEqual(['berg-adder', 'cape-cobra', 'mole-snake']);
});

test('rejects an unknown species ID before any request', async () => {
  await expect(runImport({ speciesIds: ['puff-adder', 'pofadder'] })).rejects.toThrow('"pofadder" is not a species ID');
  expect(server.requests).toEqual([]);
});

describe('the contact sheet', () => {
  test('shows each photo with its ID and escaped author', async () => {
    taxa.push({ ...PUFF_ADDER, curatedPhotos: [{ id: 11, attribution_name: 'Ann <Herps>' }] });

    const { contactSheetPath } = await runImport();

    expect(readFileSync(contactSheetPath, 'utf8')).toMatch(/inaturalist_11\.webp.*Ann &lt;Herps&gt;.*photoId: 11/);
  });

  test('flags a photo that is filed under another name', async () => {
    fixture.writeSpecies('puff-adder', { synonyms: ['Bitis nova'] });
    taxa.push({ id: 9, name: 'Bitis nova', curatedPhotos: createPhotos(11) });

    const { contactSheetPath } = await runImport();

    expect(readFileSync(contactSheetPath, 'utf8')).toContain('Filed under Bitis nova');
  });
});
