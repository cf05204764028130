import { catalog } from '../../assets/content/catalog';
import { buildSighting } from '../../test/builders/buildSighting';
import { describeSightingSpecies } from './sightingSpecies';

test('shows a listed species under its current name', () => {
  const sighting = buildSighting({ commonName: 'Earlier Name' });

  expect(describeSightingSpecies(sighting, catalog.species, 'full')).toMatchObject({
    displayName: 'Puff Adder',
    availability: 'available',
  });
});

test('marks a species outside the reduced edition as locked', () => {
  const { id, commonName } = catalog.species.find(species => !species.inReducedEdition)!;

  expect(describeSightingSpecies(buildSighting({ speciesId: id }), catalog.species, 'reduced')).toMatchObject({
    displayName: commonName,
    availability: 'locked',
  });
});

test.each([
  ['Removed Snake', 'Removed Snake (unlisted)'],
  ['', 'Serpens remotus (unlisted)'],
])('shows an unlisted species with common name %j as %j', (commonName, displayName) => {
  const sighting = buildSighting({ speciesId: 'removed', commonName, scientificName: 'Serpens remotus' });

  expect(describeSightingSpecies(sighting, catalog.species, 'full')).toMatchObject({ displayName, species: null });
});
