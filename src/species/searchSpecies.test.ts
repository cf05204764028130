import fc from 'fast-check';
import { catalog } from '../../assets/content/catalog';
import { matchSpeciesNames, searchSpecies } from './searchSpecies';

const searchNames = (query: string) => searchSpecies(catalog.species, query).map(species => species.commonName);

test.each([
  ['red lipped', 'Herald Snake'],
  ['redlipped', 'Herald Snake'],
  ['puffadder', 'Puff Adder'],
  ['puff adder ', 'Puff Adder'],
])('ignores hyphens and spaces in "%s"', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each(['peringuey’s', 'peringueys', 'PÉRINGUEY'])('ignores case, accents and apostrophes in "%s"', query => {
  expect(searchNames(query)).toEqual(["Péringuey's Adder"]);
});

test('treats punctuation alone as an empty query', () => {
  expect(searchNames('(')).toHaveLength(151);
});

test('finds a local name', () => {
  expect(searchNames('pofadder')[0]).toBe('Puff Adder');
});

test('finds an earlier scientific name', () => {
  expect(searchNames('Lamprophis guttatus')).toEqual(['Spotted Rock Snake']);
});

test.each(['cobra cape', 'N. nivea'])('matches the starts of words in any order in "%s"', query => {
  expect(searchNames(query)).toContain('Cape Cobra');
});

test('ranks a whole name above a name that contains it', () => {
  expect(searchNames('horned adder').slice(0, 2)).toEqual(['Horned Adder', 'Many-horned Adder']);
});

test.each([
  ['boomslnag', 'Boomslang'],
  ['rinkals', 'Rinkhals'],
  ['blak mamba', 'Black Mamba'],
  ['kape cobra', 'Cape Cobra'],
])('offers a near spelling for "%s"', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('offers no near spelling when a name matches exactly', () => {
  expect(matchSpeciesNames(catalog.species, 'mamba').filter(match => match.isNearSpelling)).toEqual([]);
});

test('finds nothing for text that is close to no name', () => {
  expect(searchNames('xqzwv')).toEqual([]);
});

test('puts every species first for its own common name', () => {
  const commonNames = catalog.species.map(species => species.commonName);

  expect(commonNames.map(name => searchNames(name)[0])).toEqual(commonNames);
});

test('finds every species by each of its other names', () => {
  const unfoundNames = catalog.species.flatMap(species =>
    [species.scientificName, ...species.altNames, ...species.synonyms].filter(
      name => !searchSpecies(catalog.species, name).includes(species),
    ),
  );

  expect(unfoundNames).toEqual([]);
});

test('returns each species at most once for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      const names = searchNames(query);
      expect(new Set(names).size).toBe(names.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
