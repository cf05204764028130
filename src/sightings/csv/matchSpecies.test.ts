import { catalog } from '../../../assets/content/catalog';
import { createSpeciesMatcher } from './matchSpecies';

function buildSpecies(id: string, commonName: string, scientificName: string, altNames: string[], synonyms: string[]) {
  return { ...catalog.species[0], id, commonName, scientificName, altNames, synonyms };
}

const matchSpecies = createSpeciesMatcher([
  buildSpecies('adder', "Péringuey's Adder", 'Bitis peringueyi', ['Dune Snake'], ['Vipera peringueyi']),
  buildSpecies('mamba', 'Green Mamba', 'Dendroaspis angusticeps', ['Groenslang'], ['Serpens viridis']),
  buildSpecies('bush', 'Bush Snake', 'Philothamnus natalensis', ['Groenslang', 'Green Mamba'], ['Serpens viridis']),
]);

test.each([
  ['PERINGUEYS ADDER', '', 'adder'],
  ['', 'bitis peringueyi', 'adder'],
  ['', 'Vipera peringueyi', 'adder'],
  ['Dune Snake', '', 'adder'],
  ['Bitis peringueyi', '', 'adder'],
  ['My own name', 'Bitis peringueyi', 'adder'],
  ['Green Mamba', '', 'mamba'],
  ['Green Mamba', 'Dendroaspis angusticeps (Smith, 1849)', 'mamba'],
  ['Green Mamba', 'Philothamnus natalensis', 'bush'],
  ['Groenslang', 'Philothamnus natalensis', 'bush'],
  ['Bush Snake', 'Serpens viridis', 'bush'],
])('matches %j and %j to %s', (commonName, scientificName, expectedId) => {
  expect(matchSpecies(commonName, scientificName).reference.speciesId).toBe(expectedId);
});

test.each([
  ['Groenslang', ''],
  ['', 'Serpens viridis'],
  ['Bush Snake', 'Dendroaspis angusticeps'],
])('leaves the choice between two species open for %j and %j', (commonName, scientificName) => {
  const { reference, candidates } = matchSpecies(commonName, scientificName);

  expect(reference.speciesId).toMatch(/^unlisted:/);
  expect(candidates.map(species => species.id).sort()).toEqual(['bush', 'mamba']);
});

test('keeps a foreign species that shares a common name unlisted', () => {
  expect(matchSpecies('Green Mamba', 'Dendroaspis viridis').reference).toEqual({
    speciesId: 'unlisted:dendroaspisviridis',
    commonName: 'Green Mamba',
    scientificName: 'Dendroaspis viridis',
  });
});

test('matches every species of the guide by each of its current names', () => {
  const matchGuideSpecies = createSpeciesMatcher(catalog.species);

  for (const { id, commonName, scientificName } of catalog.species) {
    expect(matchGuideSpecies(commonName, '').reference.speciesId).toBe(id);
    expect(matchGuideSpecies('', scientificName).reference.speciesId).toBe(id);
  }
});
