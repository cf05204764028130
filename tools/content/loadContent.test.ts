import { rmSync } from 'node:fs';
import path from 'node:path';
import { createContentFixture, STALE_ILLUSTRATION } from '../../test/fakes/contentFixture';
import { createCameraJpeg } from '../../test/fakes/photoServer';
import { formatFault } from './fault';
import { loadContent } from './loadContent';

const CREDIT = 'author: A. Dube, license: CC BY 4.0, source: "https://example.org/1"';

let fixture;
beforeEach(() => {
  fixture = createContentFixture();
});
afterEach(() => fixture.remove());

async function listFaults() {
  return (await loadContent(fixture)).faults.map(formatFault);
}

test('accepts valid content', async () => {
  expect(await listFaults()).toEqual([]);
});

test('reports the faults of several files at once', async () => {
  fixture.writeSpecies('puff-adder', { lengthAvgCm: 190 });
  fixture.writeSpecies('mole-snake', { family: 'Moles' });
  fixture.writeSourceFile('look-alikes/a.yaml', '- { species: [mole-snake, cobra], tellApart: Hood. }');

  expect(await listFaults()).toHaveLength(3);
});

describe('a species file', () => {
  const sections = {
    identification: 'A.',
    habitat: 'A.',
    behaviour: 'A.',
    diet: 'A.',
    reproduction: 'A.',
    venom: 'A.',
  };

  test.each([
    ['an unknown enum value', { colors: ['brown', 'mauve'] }, 'colors[1]: Invalid option'],
    ['a missing field', { dangerSummary: undefined }, 'dangerSummary: Invalid input'],
    ['an unknown field', { colours: [] }, 'Unrecognized key: "colours"'],
    ['an invalid illustration', { illustration: ['body', 'head', 3] }, 'illustration[2]: Invalid input'],
    ['two images', { illustration: ['body', 'head'] }, 'illustration: has 2 images, expected at least 3'],
    ['a minimum above the average', { lengthMinCm: 95 }, 'lengthMinCm: 95 exceeds lengthAvgCm (90)'],
    ['an average above the maximum', { lengthAvgCm: 190 }, 'lengthAvgCm: 190 exceeds lengthMaxCm (140)'],
    ['venom in a harmless species', { dangerLevel: 'harmless' }, 'venomType: cytotoxic contradicts dangerLevel'],
    [
      'no venom in a mildly venomous species',
      { dangerLevel: 'mildly_venomous', venomType: 'none' },
      'venomType: none contradicts dangerLevel',
    ],
    ['no mention of antivenom', { sections }, 'sections.venom: does not mention antivenom'],
    [
      'a duplicate common name',
      { commonName: 'mole snake' },
      'commonName: "mole snake" is also in species/mole-snake.yaml',
    ],
    [
      'a duplicate scientific name',
      { scientificName: 'Pseudaspis cana' },
      'scientificName: "Pseudaspis cana" is also in',
    ],
    [
      'a self-crossing ring',
      {
        range: [
          [
            [20, -30],
            [22, -32],
            [22, -30],
            [20, -32],
          ],
        ],
      },
      'range[0]: the edges from [20,-30] and [22,-30] cross',
    ],
    [
      'a range wholly at sea',
      {
        range: [
          [
            [11, -33],
            [13, -33],
            [13, -35],
          ],
        ],
      },
      "range: covers none of the region's land",
    ],
  ])('is rejected for %s', async (_, fields, expected) => {
    fixture.writeSpecies('puff-adder', fields);

    expect(await listFaults()).toEqual([expect.stringContaining(`species/puff-adder.yaml: ${expected}`)]);
  });

  test.each([
    ['a syntax error', 'commonName: [', 'line 1'],
    ['an unquoted value that starts with emphasis', 'commonName: *Bitis*', 'alias'],
    ['no contents', '', 'expected record'],
  ])('is rejected for %s', async (_, text, expected) => {
    fixture.writeSourceFile('species/puff-adder.yaml', text);

    expect(await listFaults()).toEqual([expect.stringMatching(`^species/puff-adder.yaml: .*${expected}`)]);
  });

  test('is rejected for a name that is not an ID', async () => {
    fixture.writeSourceFile('species/Cape Cobra.yml', '');

    expect(await listFaults()).toEqual([
      expect.stringContaining('species/Cape Cobra.yml: the file name does not match'),
    ]);
  });

  test('need not mention antivenom for a dangerous species without venom', async () => {
    fixture.writeSpecies('puff-adder', { venomType: 'none', sections });

    expect(await listFaults()).toEqual([]);
  });
});

describe('totals', () => {
  test('rejects a wrong species count', async () => {
    fixture.writeSpecies('cape-cobra');

    expect(await listFaults()).toEqual(['species: has 3 species, expected 2']);
  });

  test('rejects a wrong reduced edition count', async () => {
    fixture.writeSpecies('mole-snake', { inReducedEdition: true });

    expect(await listFaults()).toEqual(['species: inReducedEdition: is true for 2 species, expected 1']);
  });
});

describe('a look-alike pair', () => {
  test.each([
    ['an unknown species', '{ species: [mole-snake, cobra], tellApart: A. }', 'species: "cobra" is not a species ID'],
    [
      'one species twice',
      '{ species: [mole-snake, mole-snake], tellApart: A. }',
      'species: pairs "mole-snake" with itself',
    ],
    ['no sentence', '{ species: [mole-snake, puff-adder] }', 'tellApart: Invalid input'],
  ])('is rejected for %s', async (_, pair, expected) => {
    fixture.writeSourceFile('look-alikes/a.yaml', `- ${pair}`);

    expect(await listFaults()).toEqual([expect.stringContaining(`look-alikes/a.yaml: [0].${expected}`)]);
  });

  test('is rejected if another file states it in reverse', async () => {
    fixture.writeSourceFile('look-alikes/a.yaml', '- { species: [mole-snake, puff-adder], tellApart: A. }');
    fixture.writeSourceFile('look-alikes/b.yaml', '- { species: [puff-adder, mole-snake], tellApart: B. }');

    expect(await listFaults()).toEqual([
      'look-alikes/b.yaml: [0].species: the pair puff-adder, mole-snake is also in look-alikes/a.yaml at [0].species',
    ]);
  });
});

describe('an illustration', () => {
  test.each(['images/puff_adder_head.webp', 'thumbnails/puff_adder.webp', 'traits/pattern_plain.webp'])(
    'is reported if %s is missing',
    async asset => {
      rmSync(path.join(fixture.outputDirectory, asset));

      expect(await listFaults()).toEqual([expect.stringContaining(`${asset}: is missing`)]);
    },
  );

  test.each([
    ['empty', '', 'is missing or empty'],
    ['stale', STALE_ILLUSTRATION, 'is stale'],
    ['a copy', 'images/mole_snake_body.webp', 'is byte-identical to images/mole_snake_body.webp'],
  ])('is rejected if it is %s', async (_, contents, expected) => {
    fixture.writeOutputFile('images/puff_adder_head.webp', contents);

    expect(await listFaults()).toEqual([expect.stringContaining(`images/puff_adder_head.webp: ${expected}`)]);
  });

  test('is rejected if its Android resource name collides', async () => {
    fixture.writeSpecies('puff-adder', { illustration: ['body', 'a-1-1', 'a-11'] });

    expect(await listFaults()).toEqual([
      'images/puff_adder_a-11.webp: has the same Android resource name (images_puff_adder_a11) as images/puff_adder_a-1-1.webp',
    ]);
  });
});

describe('a photograph', () => {
  beforeEach(async () => fixture.writeSourceFile('photos/puff-adder/a.jpg', await createCameraJpeg()));

  test('is rejected without a credit', async () => {
    expect(await listFaults()).toEqual(['photos/puff-adder/a.jpg: has no credit in photos/puff-adder/credits.yaml']);
  });

  test.each([
    ['a blank author', CREDIT.replace('A. Dube', '" "'), 'author'],
    ['a NonCommercial license', CREDIT.replace('BY', 'BY-NC'), 'license'],
    ['a source that is not a web address', CREDIT.replace('https', 'file'), 'source'],
  ])('is rejected for %s', async (_, credit, field) => {
    fixture.writeSourceFile('photos/puff-adder/credits.yaml', `- { file: a.jpg, ${credit} }`);

    expect(await listFaults()).toEqual([expect.stringContaining(`photos/puff-adder/credits.yaml: [0].${field}: `)]);
  });

  test('is reported if it is credited but missing', async () => {
    fixture.writeSourceFile('photos/puff-adder/credits.yaml', `- { file: b.jpg, ${CREDIT} }`);

    expect(await listFaults()).toContain('photos/puff-adder/credits.yaml: [0].file: "b.jpg" does not exist');
  });

  test('is rejected if it is not an image', async () => {
    fixture.writeSourceFile('photos/puff-adder/a.jpg', 'text');
    fixture.writeSourceFile('photos/puff-adder/credits.yaml', `- { file: a.jpg, ${CREDIT} }`);

    expect(await listFaults()).toEqual([expect.stringContaining('photos/puff-adder/a.jpg: is not a readable image')]);
  });

  test('is rejected in the directory of an unknown species', async () => {
    fixture.writeSourceFile('photos/pofadder/a.jpg', '');

    expect(await listFaults()).toContain('photos/pofadder: is not a directory named after a species ID');
  });
});
