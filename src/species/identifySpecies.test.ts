import { catalog } from '../../assets/content/catalog';
import { buildChoices } from '../../test/builders/buildChoices';
import { LOCATIONS } from '../../test/fakes/locations';
import { describeDanger } from './describeIdentification';
import { identifySpecies, type Candidate } from './identifySpecies';
import type { Species } from './schema';

const puffAdder = catalog.species.find(species => species.id === 'puff-adder')!;

function buildSpecies(commonName: string, overrides: Partial<Species>): Species {
  return { ...puffAdder, commonName, colors: ['brown'], patterns: ['plain'], dangerLevel: 'harmless', ...overrides };
}

const getNames = (candidates: Candidate[]) => candidates.map(candidate => candidate.species.commonName);

describe('matching', () => {
  test('matches every species when nothing is chosen', () => {
    expect(identifySpecies(catalog.species, [], 'full').matches).toHaveLength(151);
  });

  test('needs only one of the values chosen in a group', () => {
    const speciesList = [buildSpecies('Brown', {}), buildSpecies('Green', { colors: ['green'] })];

    const { matches } = identifySpecies(speciesList, buildChoices({ colors: ['brown', 'black'] }), 'full');

    expect(getNames(matches)).toEqual(['Brown']);
  });

  test('needs a value from every group that has a choice', () => {
    const speciesList = [buildSpecies('Banded', { patterns: ['banded'] }), buildSpecies('Plain', {})];

    const { matches } = identifySpecies(speciesList, buildChoices({ colors: ['brown'], patterns: ['banded'] }), 'full');

    expect(getNames(matches)).toEqual(['Banded']);
  });

  test.each([
    { lengthMinCm: 20, lengthMaxCm: 200, isMatch: true },
    { lengthMinCm: null, lengthMaxCm: 200, isMatch: true },
    { lengthMinCm: 45, lengthMaxCm: 200, isMatch: false },
  ])('under 30 cm against a hatchling of $lengthMinCm cm is $isMatch', ({ isMatch, ...lengths }) => {
    const { matches } = identifySpecies([buildSpecies('A', lengths)], buildChoices({ lengths: ['under_30'] }), 'full');

    expect(matches.length > 0).toBe(isMatch);
  });

  test('excludes a species whose maximum is below the chosen length', () => {
    const speciesList = [buildSpecies('A', { lengthMaxCm: 99 })];

    expect(identifySpecies(speciesList, buildChoices({ lengths: ['from_100_to_180'] }), 'full').matches).toEqual([]);
  });
});

describe('ranking', () => {
  const rareAndCommon = [
    buildSpecies('A', { encounterFrequency: 'rare' }),
    buildSpecies('B', { encounterFrequency: 'common' }),
  ];

  test('ranks by the number of chosen values that a species has', () => {
    const speciesList = [buildSpecies('A', {}), buildSpecies('B', { colors: ['brown', 'black'] })];

    const { matches } = identifySpecies(speciesList, buildChoices({ colors: ['brown', 'black'] }), 'full');

    expect(getNames(matches)).toEqual(['B', 'A']);
  });

  test('orders equal scores by name without a place', () => {
    const { matches } = identifySpecies(rareAndCommon, buildChoices({ colors: ['brown'] }), 'full');

    expect(getNames(matches)).toEqual(['A', 'B']);
  });

  test('orders equal scores by encounter frequency with a place', () => {
    const { matches } = identifySpecies(rareAndCommon, buildChoices({ position: LOCATIONS.capeTown }), 'full');

    expect(getNames(matches)).toEqual(['B', 'A']);
  });
});

describe('dangerous near misses', () => {
  const choices = buildChoices({ colors: ['green'], patterns: ['plain'] });

  test('names the one group that a dangerous species fails', () => {
    const { dangerousNearMisses } = identifySpecies([buildSpecies('A', { dangerLevel: 'dangerous' })], choices, 'full');

    expect(dangerousNearMisses.map(candidate => candidate.failedGroup)).toEqual(['colors']);
  });

  test('omits a dangerous species that fails two groups', () => {
    const speciesList = [buildSpecies('A', { dangerLevel: 'dangerous', patterns: ['banded'] })];

    expect(identifySpecies(speciesList, choices, 'full').dangerousNearMisses).toEqual([]);
  });

  test('omits a harmless species', () => {
    expect(identifySpecies([buildSpecies('A', {})], choices, 'full').dangerousNearMisses).toEqual([]);
  });

  test('lists commonly met species first', () => {
    const speciesList = [
      buildSpecies('A', { dangerLevel: 'dangerous', encounterFrequency: 'rare' }),
      buildSpecies('B', { dangerLevel: 'dangerous', encounterFrequency: 'common' }),
    ];

    expect(getNames(identifySpecies(speciesList, choices, 'full').dangerousNearMisses)).toEqual(['B', 'A']);
  });

  test('still warns when no match and no near miss is dangerous', () => {
    expect(describeDanger(identifySpecies([buildSpecies('A', {})], [], 'full'))).toBe('It could still be dangerous');
  });
});

describe('the reduced edition', () => {
  const speciesList = [buildSpecies('Locked', { dangerLevel: 'dangerous', inReducedEdition: false })];

  test('keeps a locked species out of the matches', () => {
    expect(identifySpecies(speciesList, buildChoices({ colors: ['brown'] }), 'reduced').matches).toEqual([]);
  });

  test.each(['brown', 'green'] as const)('reports a dangerous locked species when %s is chosen', color => {
    const { lockedDangerous } = identifySpecies(speciesList, buildChoices({ colors: [color] }), 'reduced');

    expect(getNames(lockedDangerous)).toEqual(['Locked']);
  });
});
