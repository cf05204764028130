import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { catalog } from '../../../assets/content/catalog';
import { buildSighting, buildSightings } from '../../../test/builders/buildSighting';
import { runBatchesSync } from '../batches';
import { parseDetails } from '../fieldRules';
import type { Sighting } from '../schema';
import { formatSightingsCsv } from './formatSightingsCsv';
import { parseSightingsCsv } from './parseSightingsCsv';

/** Passes through UTF-8 bytes, as a file does. */
function formatCsv(sightings: Sighting[]) {
  return Buffer.from(runBatchesSync(formatSightingsCsv(sightings, catalog.species))).toString();
}

function parseIndependently(sightings: Sighting[]): string[][] {
  return parse(formatCsv(sightings), { bom: true });
}

function expectRoundTrip(sightings: Sighting[]) {
  expect(parseSightingsCsv(formatCsv(sightings), catalog.species)).toEqual({
    sightings: sightings.map(sighting => ({
      ...sighting,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    })),
    rowErrors: [],
  });
}

test('starts with a byte-order mark and the header', () => {
  expect(formatCsv([buildSighting()]).split('\r\n')[0]).toBe(
    '\ufeffsighting_id,common_name,scientific_name,observed_at,place,latitude,longitude,count,notes',
  );
});

test('writes notes with a comma, a quote and a line break as one record of nine fields', () => {
  const notes = 'Big, "very" big\nand calm';
  const sighting = buildSighting({ notes });

  expect(parseIndependently([sighting]).slice(1)).toEqual([
    [sighting.id, 'Puff Adder', 'Bitis arietans', sighting.observedAt, 'Skukuza', '-24.995', '31.5925', '1', notes],
  ]);
});

test('escapes formula-like text but not a negative latitude', () => {
  const [, record] = parseIndependently([buildSighting({ notes: '-near dam', placeText: '=1+1', lat: -33.9249 })]);

  expect([record[4], record[5], record[8]]).toEqual(["'=1+1", '-33.9249', "'-near dam"]);
});

test.each([
  { placeText: 'Môrester, ǀAi-ǀAis', notes: '32 °C' },
  { placeText: '=1+1', notes: '-near dam' },
  { placeText: "'n Groot slang", notes: "'=not a formula" },
  { notes: 'Typed \ufffd on purpose' },
  { lat: null, lng: null },
  { observedAt: '2099-01-01T10:00:00+02:00' },
  { speciesId: 'unlisted:serpensremotus', commonName: 'Puff Adder', scientificName: 'Serpens remotus' },
])('round-trips %j', overrides => {
  expectRoundTrip([buildSighting(overrides)]);
});

test('round-trips a list of several batches', () => {
  expectRoundTrip(buildSightings(600));
});

describe('for any text that the editor accepts', () => {
  const character = fc.oneof(
    fc.constantFrom(...'",;\t\r\n\'=+-@ \0\ufeff\ufffd', '\ud83d'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit: character, maxLength: 30 });
  const sightingsArbitrary = fc.array(fc.tuple(text, text), { minLength: 1, maxLength: 4 }).map(texts =>
    buildSightings(texts.length).map((sighting, index) => {
      const [placeText, notes] = texts[index];
      const { details } = parseDetails({ placeText, notes, latitudeText: '', longitudeText: '', countText: '1' });
      return { ...sighting, ...details! };
    }),
  );

  test('round-trips', () => {
    fc.assert(fc.property(sightingsArbitrary, expectRoundTrip), { seed: 1, numRuns: 200 });
  });

  test('gives an independent parser the notes, with any formula escaped', () => {
    fc.assert(
      fc.property(sightingsArbitrary, sightings => {
        parseIndependently(sightings)
          .slice(1)
          .forEach((record, index) => {
            expect([sightings[index].notes, `'${sightings[index].notes}`]).toContain(record[8]);
            expect(record[8]).not.toMatch(/^[=+\-@]/);
          });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
