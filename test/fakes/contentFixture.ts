import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { z } from 'zod';
import type { Catalog } from '../../src/species/schema';
import type { Account } from '../../tools/content/accountSchema';
import type { BuildOptions } from '../../tools/content/buildOptions';
import { readFileIfExists, writeFileAtomically } from '../../tools/content/files';
import type { IllustrationLibrary } from '../../tools/content/illustrationLibrary';

/** The fake design is a list of image names. */
type Design = string[];
type SpeciesFields = Partial<Account & { illustration: Design }>;

export const STALE_ILLUSTRATION = 'stale';

const illustrationLibrary: IllustrationLibrary<Design> = {
  illustrationSchema: z.array(z.string()),
  listSpeciesImages: (speciesId, names) =>
    names.map(name => ({
      name,
      asset: `images/${speciesId.replaceAll('-', '_')}_${name}.webp`,
      caption: `The ${name}`,
      description: `The ${name} of ${speciesId}`,
    })),
  getThumbnailAsset: speciesId => `thumbnails/${speciesId.replaceAll('-', '_')}.webp`,
  listTraitAssets: () => ['traits/pattern_plain.webp'],
  findStaleImages: (designs, outputDirectory) =>
    [...designs]
      .flatMap(([speciesId, names]) => illustrationLibrary.listSpeciesImages(speciesId, names))
      .map(({ asset }) => asset)
      .filter(asset => readFileIfExists(path.join(outputDirectory, asset))?.toString() === STALE_ILLUSTRATION),
};

const DEFAULT_FIELDS: Omit<Account, 'commonName' | 'scientificName'> & { illustration: Design } = {
  altNames: [],
  synonyms: [],
  family: 'Viperidae',
  taxonKey: null,
  inReducedEdition: false,
  dangerLevel: 'harmless',
  venomType: 'none',
  dangerSummary: 'A summary.',
  keyFeatures: ['One mark', 'Another mark'],
  lengthMinCm: 20,
  lengthAvgCm: 90,
  lengthMaxCm: 140,
  headShapes: ['indistinct'],
  scaleTypes: ['smooth'],
  habitats: ['fynbos'],
  colors: ['brown'],
  patterns: ['plain'],
  behaviors: [],
  activityTimes: ['day'],
  encounterFrequency: 'common',
  sections: {
    identification: 'Text.',
    habitat: 'Text.',
    behaviour: 'Text.',
    diet: 'Text.',
    reproduction: 'Text.',
    venom: 'Antivenom covers it.',
  },
  range: [
    [
      [18, -33],
      [20, -33],
      [20, -35],
      [18, -35],
    ],
  ],
  illustration: ['body', 'head', 'scales'],
};

const SPECIES: Record<string, SpeciesFields> = {
  'puff-adder': {
    commonName: 'Puff Adder',
    scientificName: 'Bitis arietans',
    dangerLevel: 'dangerous',
    venomType: 'cytotoxic',
    inReducedEdition: true,
  },
  'mole-snake': { commonName: 'Mole Snake', scientificName: 'Pseudaspis cana' },
};

export interface ContentFixture extends BuildOptions<Design> {
  /** Writes a valid species file with `fields` overridden, and its illustrations. */
  writeSpecies(speciesId: string, fields?: SpeciesFields): void;
  writeSourceFile(file: string, contents: Buffer | string): void;
  writeOutputFile(file: string, contents: Buffer | string): void;
  readOutputFile(file: string): Buffer;
  readCatalog(): Catalog;
  remove(): void;
}

/** Creates temporary directories with valid content: `puff-adder` (in the reduced edition) and `mole-snake`. */
export function createContentFixture(): ContentFixture {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'nyoka-content-'));
  const sourceDirectory = path.join(rootDirectory, 'source');
  const outputDirectory = path.join(rootDirectory, 'output');
  const readJson = <Value>(file: string): Value => JSON.parse(fixture.readOutputFile(file).toString());

  const fixture: ContentFixture = {
    sourceDirectory,
    outputDirectory,
    illustrationLibrary,
    limits: { speciesCount: 2, reducedEditionCount: 1, maxOutputBytes: 5_000_000 },
    writeSpecies(speciesId, fields) {
      const species = {
        commonName: speciesId,
        scientificName: speciesId,
        ...DEFAULT_FIELDS,
        ...SPECIES[speciesId],
        ...fields,
      };
      fixture.writeSourceFile(`species/${speciesId}.yaml`, stringify(species));
      const images = illustrationLibrary.listSpeciesImages(speciesId, species.illustration);
      // The build never decodes an illustration, so any distinct bytes serve.
      for (const asset of [...images.map(image => image.asset), illustrationLibrary.getThumbnailAsset(speciesId)]) {
        fixture.writeOutputFile(asset, asset);
      }
    },
    writeSourceFile: (file, contents) => writeFileAtomically(path.join(sourceDirectory, file), contents),
    writeOutputFile: (file, contents) => writeFileAtomically(path.join(outputDirectory, file), contents),
    readOutputFile: file => readFileSync(path.join(outputDirectory, file)),
    readCatalog: () => ({
      ...readJson<Pick<Catalog, 'contentVersion'>>('version.json'),
      species: readJson('species.json'),
      photos: readJson('photos.json'),
      geography: readJson('geography.json'),
    }),
    remove: () => rmSync(rootDirectory, { recursive: true }),
  };
  Object.keys(SPECIES).forEach(speciesId => fixture.writeSpecies(speciesId));
  illustrationLibrary.listTraitAssets().forEach(asset => fixture.writeOutputFile(asset, asset));
  return fixture;
}
