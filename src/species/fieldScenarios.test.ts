import { catalog } from '../../assets/content/catalog';
import { buildChoices } from '../../test/builders/buildChoices';
import { LOCATIONS } from '../../test/fakes/locations';
import { identifySpecies } from './identifySpecies';

function getCandidateNames(observation: Parameters<typeof buildChoices>[0]) {
  const { matches, dangerousNearMisses } = identifySpecies(catalog.species, buildChoices(observation), 'full');
  return {
    matchNames: matches.map(({ species }) => species.commonName),
    nearMissNames: dangerousNearMisses.map(({ species }) => species.commonName),
  };
}

test('a yellow, hooding, 1.3 m snake near Cape Town puts the Cape cobra in the first three', () => {
  const { matchNames } = getCandidateNames({
    position: LOCATIONS.capeTown,
    colors: ['yellow'],
    behaviors: ['spreads_hood'],
    lengths: ['from_100_to_180'],
  });

  expect(matchNames.slice(0, 3)).toContain('Cape Cobra');
});

test('a green snake in a Durban tree shows the boomslang and green mamba with the harmless green snakes', () => {
  const { matchNames } = getCandidateNames({ position: LOCATIONS.durban, colors: ['green'], behaviors: ['climbs'] });

  expect(matchNames).toEqual(
    expect.arrayContaining(['Boomslang', 'Green Mamba', 'Spotted Bush Snake', 'Eastern Natal Green Snake']),
  );
});

test('a black, 90 cm snake playing dead in Johannesburg puts the rinkhals in the first three', () => {
  const { matchNames } = getCandidateNames({
    position: LOCATIONS.johannesburg,
    colors: ['black'],
    lengths: ['from_60_to_100'],
    behaviors: ['plays_dead'],
  });

  expect(matchNames.slice(0, 3)).toContain('Rinkhals');
});

test('a grey snake longer than a person at Skukuza puts the black mamba first', () => {
  const { matchNames } = getCandidateNames({ position: LOCATIONS.skukuza, colors: ['grey'], lengths: ['over_180'] });

  expect(matchNames[0]).toBe('Black Mamba');
});

test('a small, plain black snake in a Gaborone garden shows the stiletto snake', () => {
  const { matchNames } = getCandidateNames({
    position: LOCATIONS.gaborone,
    colors: ['black'],
    patterns: ['plain'],
    lengths: ['from_30_to_60'],
    habitats: ['urban'],
  });

  expect(matchNames).toContain("Bibron's Stiletto Snake");
});

test('a banded, spitting snake in Windhoek puts the zebra cobra in the first three', () => {
  const { matchNames } = getCandidateNames({
    position: LOCATIONS.windhoek,
    patterns: ['banded'],
    behaviors: ['spits'],
  });

  expect(matchNames.slice(0, 3)).toContain('Zebra Cobra');
});

test('a black mamba whose head was taken for hooked is still listed', () => {
  const { nearMissNames } = getCandidateNames({
    position: LOCATIONS.skukuza,
    colors: ['grey'],
    lengths: ['over_180'],
    headShapes: ['hooked_snout'],
  });

  expect(nearMissNames).toContain('Black Mamba');
});
