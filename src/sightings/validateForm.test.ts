import { catalog } from '../../assets/content/catalog';
import { buildSighting } from '../../test/builders/buildSighting';
import { createEditFormValues, type SightingFormValues } from './formValues';
import { validateForm, type FormContext } from './validateForm';

const nowMs = Date.parse('2026-01-09T11:00:00+02:00');
const lockedSpecies = catalog.species.find(species => !species.inReducedEdition)!;

function validateChanges(changes: Partial<SightingFormValues>, context: Partial<FormContext> = {}) {
  return validateForm(
    { ...createEditFormValues(context.storedSighting ?? buildSighting()), ...changes },
    { speciesList: catalog.species, editionName: 'full', storedSighting: undefined, nowMs, ...context },
  );
}

function getInvalidFields(...parameters: Parameters<typeof validateChanges>) {
  const result = validateChanges(...parameters);
  return result.status === 'invalid' ? Object.keys(result.errors).sort() : [];
}

test('reports count 0, latitude 100 and a date tomorrow together', () => {
  expect(getInvalidFields({ countText: '0', latitudeText: '100', date: '2026-01-10' })).toEqual([
    'countText',
    'latitudeText',
    'observedAt',
  ]);
});

test.each([
  [{ speciesId: null }, 'speciesId'],
  [{ speciesId: 'no-such-species' }, 'speciesId'],
  [{ time: '11:06' }, 'observedAt'],
  [{ date: '2025-02-30' }, 'observedAt'],
  [{ date: '0026-01-01' }, 'observedAt'],
  [{ latitudeText: '' }, 'latitudeText'],
  [{ latitudeText: "24°61'S" }, 'latitudeText'],
  [{ longitudeText: '' }, 'longitudeText'],
  [{ longitudeText: '18.4x' }, 'longitudeText'],
  [{ countText: '' }, 'countText'],
  [{ countText: '1.5' }, 'countText'],
  [{ countText: '1,000' }, 'countText'],
  [{ countText: '1000' }, 'countText'],
])('rejects %j', (changes, expectedField) => {
  expect(getInvalidFields(changes)).toEqual([expectedField]);
});

test('rejects text one character over its limit', () => {
  expect(getInvalidFields({ placeText: 'a'.repeat(121), notes: 'a'.repeat(1001) })).toEqual(['notes', 'placeText']);
});

test('accepts every value at its limit', () => {
  const changes = { time: '11:05', countText: '999', placeText: 'a'.repeat(120), notes: 'a'.repeat(1000) };

  expect(getInvalidFields(changes)).toEqual([]);
});

test('treats the lone minus sign of the South control as no coordinates', () => {
  expect(validateChanges({ latitudeText: '-', longitudeText: '' })).toMatchObject({
    sighting: { lat: null, lng: null },
  });
});

test('splits a pair that was typed into the latitude', () => {
  expect(validateChanges({ latitudeText: '-33.9, 18.4', longitudeText: '' })).toMatchObject({
    sighting: { lat: -33.9, lng: 18.4 },
  });
});

test('rejects a locked species for a new sighting', () => {
  expect(getInvalidFields({ speciesId: lockedSpecies.id }, { editionName: 'reduced' })).toEqual(['speciesId']);
});

test('keeps a stored sighting of a locked species editable', () => {
  const storedSighting = buildSighting({ speciesId: lockedSpecies.id });

  expect(getInvalidFields({ notes: 'Edited' }, { editionName: 'reduced', storedSighting })).toEqual([]);
});

test('keeps the stored names when a sighting of an unlisted species is edited', () => {
  const names = { speciesId: 'removed', commonName: 'Removed Snake', scientificName: 'Serpens remotus' };

  expect(validateChanges({ notes: 'Edited' }, { storedSighting: buildSighting(names) })).toMatchObject({
    sighting: names,
  });
});

test('keeps a sighting that was saved while the clock was ahead editable', () => {
  const storedSighting = buildSighting({ observedAt: '2030-01-01T10:00:00+02:00' });

  expect(getInvalidFields({ notes: 'Edited' }, { storedSighting })).toEqual([]);
});

test('changes updatedAt but not createdAt on an edit', () => {
  const storedSighting = buildSighting();

  expect(validateChanges({}, { storedSighting })).toMatchObject({
    sighting: { ...storedSighting, updatedAt: '2026-01-09T09:00:00.000Z' },
  });
});
