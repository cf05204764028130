import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Species } from '../species/schema';
import { useGuide } from './GuideProvider';
import { Notice } from './Notice';

const MAX_NAME_COUNT = 5;

interface DangerousLookAlikeNoticeProps {
  /** The species on screen. The notice shows only when none of them is dangerous. */
  speciesList: Species[];
  style?: StyleProp<ViewStyle>;
}

function isDangerous(species: Species): boolean {
  return species.dangerLevel === 'dangerous';
}

/** Keeps a reader from taking "Harmless" on the screen for a verdict on the snake in front of them. */
export function DangerousLookAlikeNotice({ speciesList, style }: DangerousLookAlikeNoticeProps): ReactElement | null {
  const { getSpecies } = useGuide();
  const lookAlikeIds = speciesList.some(isDangerous) ? [] : speciesList.flatMap(species => species.similarSpeciesIds);
  const lookAlikes = [...new Set(lookAlikeIds)].map(getSpecies).filter(isDangerous);
  if (lookAlikes.length === 0) {
    return null;
  }
  // The reduced edition's species are the best known, so they are the ones to name.
  const names = sortBy(lookAlikes, lookAlike => !lookAlike.inReducedEdition).map(lookAlike => lookAlike.commonName);
  const unnamedCount = names.length - MAX_NAME_COUNT;
  const subject = names.length === 1 ? 'A dangerous snake looks' : 'Dangerous snakes look';
  return (
    <Notice
      tone="danger"
      title={`${subject} like ${speciesList.length === 1 ? 'it' : 'these'}`}
      message={`${names.slice(0, MAX_NAME_COUNT).join(', ')}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ''}.`}
      style={style}
    />
  );
}
