import { cpSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { HABITATS } from '../../src/species/schema';
import { createContentFixture } from '../../test/fakes/contentFixture';
import { createCameraJpeg } from '../../test/fakes/photoServer';
import { buildContent, checkContent } from './buildContent';
import { formatFault } from './fault';

const OTHER_RANGE = [
  [
    [24, -22],
    [25, -22],
    [25, -23],
  ],
];
const CREDITS =
  '- { file: Road-1.JPG, author: A. Dube, license: CC BY-SA 4.0, source: "https://example.org/1", caption: Basking }';

let builtFixture;
let fixture;

// Each test starts from a copy of one build, because rendering the base map is slow.
beforeAll(async () => {
  builtFixture = createContentFixture();
  await buildContent(builtFixture);
});
afterAll(() => builtFixture.remove());
beforeEach(() => {
  fixture = createContentFixture();
  cpSync(builtFixture.outputDirectory, fixture.outputDirectory, { recursive: true });
});
afterEach(() => fixture.remove());

function findSpecies(speciesId) {
  return fixture.readCatalog().species.find(({ id }) => id === speciesId);
}

function listImportedAssets(moduleFile) {
  return [
    ...fixture
      .readOutputFile(moduleFile)
      .toString()
      .matchAll(/from '\.\/(.+)'/g),
  ].map(match => match[1]);
}

async function listCheckFaults() {
  return (await checkContent(fixture)).map(formatFault);
}

describe('the catalog', () => {
  test('is sorted by common name', async () => {
    fixture.writeSpecies('puff-adder', { commonName: 'Common Puff Adder' });

    await buildContent(fixture);

    expect(fixture.readCatalog().species.map(({ id }) => id)).toEqual(['puff-adder', 'mole-snake']);
  });

  test('links a species to its images and areas', () => {
    expect(findSpecies('puff-adder')).toMatchObject({
      mapImage: 'maps/puff_adder.webp',
      thumbnail: 'thumbnails/puff_adder.webp',
      photoIds: ['images_puff_adder_body', 'images_puff_adder_head', 'images_puff_adder_scales'],
      areaIds: expect.arrayContaining(['ZA', 'ZA-WC']),
    });
  });

  test('gives a tell-apart sentence to both species of a pair', async () => {
    fixture.writeSourceFile('look-alikes/a.yaml', '- { species: [mole-snake, puff-adder], tellApart: Chevrons. }');

    await buildContent(fixture);

    expect(findSpecies('mole-snake').tellApartNotes).toEqual({ 'puff-adder': 'Chevrons.' });
    expect(findSpecies('puff-adder').tellApartNotes).toEqual({ 'mole-snake': 'Chevrons.' });
  });

  test('orders look-alikes by danger, then by encounter frequency', async () => {
    fixture.limits.speciesCount = 4;
    fixture.writeSpecies('aurora-snake');
    fixture.writeSpecies('berg-adder', { dangerLevel: 'dangerous', venomType: 'mixed', encounterFrequency: 'rare' });
    const pairs = ['aurora-snake', 'berg-adder', 'puff-adder'].map(id => ({
      species: ['mole-snake', id],
      tellApart: 'A.',
    }));
    fixture.writeSourceFile('look-alikes/a.yaml', JSON.stringify(pairs));

    await buildContent(fixture);

    expect(findSpecies('mole-snake').similarSpeciesIds).toEqual(['puff-adder', 'berg-adder', 'aurora-snake']);
  });

  test('gets a new version when an illustration changes', async () => {
    fixture.writeOutputFile('images/puff_adder_head.webp', 'redrawn');

    await buildContent(fixture);

    expect(fixture.readCatalog().contentVersion).not.toBe(builtFixture.readCatalog().contentVersion);
  });
});

describe('the image modules', () => {
  test('the full edition imports a locked species’ images and map', () => {
    expect(listImportedAssets('fullEditionImages.ts')).toEqual(
      expect.arrayContaining(['images/mole_snake_body.webp', 'maps/mole_snake.webp']),
    );
  });

  test('the reduced edition imports only the thumbnail of a locked species', () => {
    expect(listImportedAssets('reducedEditionImages.ts')).toEqual([
      ...HABITATS.map(habitat => `habitats/${habitat}.webp`).sort(),
      'images/puff_adder_body.webp',
      'images/puff_adder_head.webp',
      'images/puff_adder_scales.webp',
      'maps/base.webp',
      'maps/puff_adder.webp',
      'thumbnails/mole_snake.webp',
      'thumbnails/puff_adder.webp',
      'traits/pattern_plain.webp',
    ]);
  });
});

describe('a photograph', () => {
  let jpeg;
  beforeEach(async () => {
    jpeg = await createCameraJpeg(2000, 1500);
    fixture.writeSourceFile('photos/puff-adder/Road-1.JPG', jpeg);
    fixture.writeSourceFile('photos/puff-adder/credits.yaml', CREDITS);
  });

  test('leads the carousel with its full credit', async () => {
    await buildContent(fixture);

    const [firstId] = findSpecies('puff-adder').photoIds;
    expect(fixture.readCatalog().photos.find(({ id }) => id === firstId)).toMatchObject({
      kind: 'photograph',
      order: 0,
      caption: 'Basking',
      credit: 'A. Dube, CC BY-SA 4.0, resized',
      licenseUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
      sourceUrl: 'https://example.org/1',
    });
  });

  test('is oriented and resized', async () => {
    await buildContent(fixture);

    const metadata = await sharp(fixture.readOutputFile('photos/puff_adder_road_1.webp')).metadata();
    expect(metadata).toMatchObject({ width: 900, height: 1200 });
  });

  test('loses its metadata', async () => {
    await buildContent(fixture);

    const { exif, xmp, icc } = await sharp(fixture.readOutputFile('photos/puff_adder_road_1.webp')).metadata();
    expect((await sharp(jpeg).metadata()).exif).toBeDefined();
    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  });

  test('fails the build if it is truncated', async () => {
    fixture.writeSourceFile('photos/puff-adder/Road-1.JPG', jpeg.subarray(0, jpeg.length / 2));

    const { faults } = await buildContent(fixture);

    expect(faults.map(formatFault)).toEqual([
      expect.stringContaining('photos/puff_adder_road_1.webp: failed to render'),
    ]);
  });
});

describe('a rebuild', () => {
  test('writes nothing if nothing changed', async () => {
    expect(await buildContent(fixture)).toEqual({ faults: [], writtenFiles: [], removedFiles: [] });
  });

  test('writes only the files that a changed range affects', async () => {
    fixture.writeSpecies('mole-snake', { range: OTHER_RANGE });

    const { writtenFiles } = await buildContent(fixture);

    expect(writtenFiles).toEqual(['maps/mole_snake.webp', 'buildHashes.txt', 'species.json', 'version.json']);
  });

  test('removes an orphaned image', async () => {
    fixture.writeOutputFile('maps/removed_snake.webp', 'old');

    await buildContent(fixture);

    expect(existsSync(path.join(fixture.outputDirectory, 'maps/removed_snake.webp'))).toBe(false);
  });

  test('leaves the output unchanged if there is a fault', async () => {
    fixture.writeSpecies('mole-snake', { lengthAvgCm: 900 });

    await buildContent(fixture);

    expect(fixture.readCatalog()).toEqual(builtFixture.readCatalog());
  });

  test('fails if the output exceeds the size limit', async () => {
    fixture.writeOutputFile('images/puff_adder_head.webp', Buffer.alloc(fixture.limits.maxOutputBytes));

    const { faults } = await buildContent(fixture);

    expect(faults.map(formatFault)).toEqual([expect.stringContaining('exceeds the limit of 5000000')]);
  });
});

describe('the check', () => {
  test('passes on a copy of a current build', async () => {
    expect(await listCheckFaults()).toEqual([]);
  });

  test('reports a changed source without writing', async () => {
    fixture.writeSpecies('mole-snake', { range: OTHER_RANGE });

    const faults = await checkContent(fixture);

    expect(faults.map(({ file }) => file)).toEqual(['maps/mole_snake.webp', 'species.json', 'version.json']);
    expect(fixture.readCatalog()).toEqual(builtFixture.readCatalog());
  });

  test('reports a missing map', async () => {
    rmSync(path.join(fixture.outputDirectory, 'maps/puff_adder.webp'));

    expect(await listCheckFaults()).toEqual([expect.stringContaining('maps/puff_adder.webp: is missing or stale')]);
  });

  test('reports an empty map file', async () => {
    fixture.writeOutputFile('maps/base.webp', '');

    expect(await listCheckFaults()).toEqual([expect.stringContaining('maps/base.webp: is missing or stale')]);
  });

  test('reports an orphan', async () => {
    fixture.writeOutputFile('photos/removed.webp', 'old');

    expect(await listCheckFaults()).toEqual([expect.stringContaining('photos/removed.webp: is an orphan')]);
  });
});
