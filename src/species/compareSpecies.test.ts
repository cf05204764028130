import { catalog } from '../../assets/content/catalog';
import { COMMON_CONFUSIONS, compareSpecies } from './compareSpecies';
import type { Species } from './schema';

const getSpecies = (speciesId: string) => catalog.species.find(species => species.id === speciesId)!;

function findRow(label: string, overridesA: Partial<Species>, overridesB: Partial<Species>) {
  const species = getSpecies('puff-adder');
  return compareSpecies([
    { ...species, ...overridesA },
    { ...species, ...overridesB },
  ]).find(row => row.label === label);
}

test('marks a row whose values differ', () => {
  expect(findRow('Colour', { colors: ['green'] }, { colors: ['black', 'grey'] })).toMatchObject({
    values: ['Green', 'Black, grey'],
    isDifferent: true,
  });
});

test('does not mark the same values in another order', () => {
  expect(findRow('Colour', { colors: ['grey', 'black'] }, { colors: ['black', 'grey'] })?.isDifferent).toBe(false);
});

test('scales length bars to the longer species', () => {
  expect(findRow('Average length', { lengthAvgCm: 50 }, { lengthAvgCm: 200 })?.barFractions).toEqual([0.25, 1]);
});

test.each(COMMON_CONFUSIONS)('the suggested pair %s and %s has a tell-apart sentence', (speciesIdA, speciesIdB) => {
  expect(getSpecies(speciesIdA).tellApartNotes[speciesIdB]).toEqual(expect.any(String));
});

test('suggests no pair with a locked species', () => {
  expect(COMMON_CONFUSIONS.flat().filter(speciesId => !getSpecies(speciesId).inReducedEdition)).toEqual([]);
});
