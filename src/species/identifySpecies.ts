import groupBy from 'lodash/groupBy';
import { LENGTH_CLASS_BOUNDS_CM, type Choice, type ChoiceGroup } from './choices';
import { isSpeciesLocked, type EditionName } from './edition';
import { isSpeciesAtLocality } from './locality';
import { ENCOUNTER_FREQUENCIES, type Species } from './schema';

export interface Candidate {
  species: Species;
  /** How many of the chosen values the species has, across all groups. */
  score: number;
  /** The one group in which the species has no chosen value, or `null` for a match. */
  failedGroup: ChoiceGroup | null;
}

export interface NearMiss extends Candidate {
  failedGroup: ChoiceGroup;
}

export interface Identification {
  matches: Candidate[];
  /** Dangerous species that fail exactly one group. They are not counted as matches. */
  dangerousNearMisses: NearMiss[];
  /** Dangerous species that this edition locks, and that match or fail exactly one group. */
  lockedDangerous: Candidate[];
}

function hasChosenValue(species: Species, choice: Choice): boolean {
  if (choice.group === 'locality') {
    return isSpeciesAtLocality(species, choice.value);
  }
  if (choice.group === 'lengths') {
    const [minCm, maxCm] = LENGTH_CLASS_BOUNDS_CM[choice.value];
    return species.lengthMaxCm >= minCm && (species.lengthMinCm ?? 0) <= maxCm;
  }
  const values: string[] = species[choice.group];
  return values.includes(choice.value);
}

/** Returns `null` for a species that cannot be shown: one that fails two groups, or one if it is not dangerous. */
function scoreSpecies(species: Species, choiceGroups: Choice[][]): Candidate | null {
  let score = 0;
  let failedGroup: ChoiceGroup | null = null;
  for (const groupChoices of choiceGroups) {
    const groupScore = groupChoices.filter(choice => hasChosenValue(species, choice)).length;
    if (groupScore === 0) {
      if (failedGroup !== null || species.dangerLevel !== 'dangerous') {
        return null;
      }
      failedGroup = groupChoices[0].group;
    }
    score += groupScore;
  }
  return { species, score, failedGroup };
}

function isNearMiss(candidate: Candidate): candidate is NearMiss {
  return candidate.failedGroup !== null;
}

function compareFrequency(left: Candidate, right: Candidate): number {
  return (
    ENCOUNTER_FREQUENCIES.indexOf(left.species.encounterFrequency) -
    ENCOUNTER_FREQUENCIES.indexOf(right.species.encounterFrequency)
  );
}

/** Commonly met species first. Among equals, the user is less likely to be wrong about the place than about a trait. */
function compareNearMisses(left: Candidate, right: Candidate): number {
  return (
    compareFrequency(left, right) || Number(left.failedGroup === 'locality') - Number(right.failedGroup === 'locality')
  );
}

/** `speciesList` must be sorted by common name: the sorts here are stable, so that order breaks the last tie. */
export function identifySpecies(speciesList: Species[], choices: Choice[], editionName: EditionName): Identification {
  const choiceGroups = Object.values(groupBy(choices, choice => choice.group));
  const hasLocality = choices.some(choice => choice.group === 'locality');
  const candidates = speciesList
    .map(species => scoreSpecies(species, choiceGroups))
    .filter(candidate => candidate !== null);
  const unlocked = candidates.filter(({ species }) => !isSpeciesLocked(species, editionName));

  return {
    matches: unlocked
      .filter(candidate => candidate.failedGroup === null)
      .sort((left, right) => right.score - left.score || (hasLocality ? compareFrequency(left, right) : 0)),
    dangerousNearMisses: unlocked.filter(isNearMiss).sort(compareNearMisses),
    lockedDangerous: candidates
      .filter(({ species }) => species.dangerLevel === 'dangerous' && isSpeciesLocked(species, editionName))
      .sort(compareNearMisses),
  };
}
