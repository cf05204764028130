import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useGuide } from './GuideProvider';
import { Notice } from './Notice';
import type { Species } from '../species/schema';

const MAX_NAME_COUNT = 5;

/** Keeps a reader from taking "Harmless" on this page for a verdict on the snake in front of them. */
export function DangerousLookAlikeNotice({ species }: { species: Species }): ReactElement | null {
  const { getSpecies } = useGuide();
  const lookAlikes = species.similarSpeciesIds.map(getSpecies).filter(({ dangerLevel }) => dangerLevel === 'dangerous');
  // The reduced edition's species are the best known, so they are the ones to name.
  const names = sortBy(lookAlikes, lookAlike => !lookAlike.inReducedEdition).map(lookAlike => lookAlike.commonName);
  const unnamedCount = names.length - MAX_NAME_COUNT;
  if (species.dangerLevel === 'dangerous' || names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={names.length === 1 ? 'A dangerous snake looks like it' : 'Dangerous snakes look like it'}
      message={`${names.slice(0, MAX_NAME_COUNT).join(', ')}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ''}.`}
    />
  );
}
