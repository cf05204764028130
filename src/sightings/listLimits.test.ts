import { buildSighting } from '../../test/builders/buildSighting';
import { runBatchesSync } from './batches';
import { formatSightingsCsv } from './csv/formatSightingsCsv';
import { isWithinListLimits, MAX_FILE_BYTES } from './listLimits';

test('allows 50,000 sightings with plain text of maximum length', () => {
  const sighting = buildSighting({ placeText: 'a'.repeat(120), notes: 'a'.repeat(1000) });

  expect(isWithinListLimits(Array(50_000).fill(sighting))).toBe(true);
});

test('refuses 50,001 sightings', () => {
  expect(isWithinListLimits(Array(50_001).fill(buildSighting()))).toBe(false);
});

test.each(['蛇', '"'])('refuses the first list of %s text whose export exceeds the import limit', character => {
  const sighting = buildSighting({
    id: character.repeat(64),
    speciesId: 'unlisted',
    commonName: character.repeat(120),
    scientificName: character.repeat(120),
    placeText: character.repeat(120),
    notes: character.repeat(1000),
  });
  const getExportBytes = (rowCount: number) =>
    Buffer.byteLength(runBatchesSync(formatSightingsCsv(Array(rowCount).fill(sighting), [])));
  const oversizedCount = Math.ceil(MAX_FILE_BYTES / (getExportBytes(2) - getExportBytes(1)));

  expect(isWithinListLimits(Array(oversizedCount).fill(sighting))).toBe(false);
});
