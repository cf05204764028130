import type { ChoiceGroup } from './choices';
import type { Candidate, Identification, NearMiss } from './identifySpecies';
import { GROUP_LABELS } from './labels';

export const NO_MATCH_MESSAGE = 'No species match all choices';

export function describeMatchCount({ matches }: Identification): string {
  if (matches.length === 0) {
    return NO_MATCH_MESSAGE;
  }
  return matches.length === 1 ? '1 species matches' : `${matches.length} species match`;
}

/** Never reports a count of zero, which a user would read as "safe". */
export function describeDanger({ matches, dangerousNearMisses, lockedDangerous }: Identification): string {
  const dangerousCount = matches.filter(({ species }) => species.dangerLevel === 'dangerous').length;
  if (dangerousCount > 0) {
    return dangerousCount === 1 ? '1 is dangerous' : `${dangerousCount} are dangerous`;
  }
  if (lockedDangerous.some(candidate => candidate.failedGroup === null)) {
    return 'A dangerous locked species matches';
  }
  const nearMissCount = dangerousNearMisses.length + lockedDangerous.length;
  if (nearMissCount > 0) {
    return `${nearMissCount} dangerous species nearly ${nearMissCount === 1 ? 'matches' : 'match'}`;
  }
  return 'It could still be dangerous';
}

function describeFailedGroup(group: ChoiceGroup): string {
  return group === 'locality' ? 'place' : GROUP_LABELS[group].toLowerCase();
}

export function describeNearMiss({ failedGroup }: NearMiss): string {
  return `Fits everything but the ${describeFailedGroup(failedGroup)}`;
}

/** Names each species with the group that it fails: "Rinkhals (colour), Boomslang". */
export function listCandidateNames(candidates: Candidate[]): string {
  return candidates
    .map(({ species, failedGroup }) =>
      failedGroup === null ? species.commonName : `${species.commonName} (${describeFailedGroup(failedGroup)})`,
    )
    .join(', ');
}
