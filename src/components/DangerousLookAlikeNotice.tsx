import type { ReactElement } from 'react';
import { useGuide } from './GuideProvider';
import { Notice } from './Notice';
import type { Species } from '../species/schema';

/** Keeps a reader from taking "Harmless" on this page for a verdict on the snake in front of them. */
export function DangerousLookAlikeNotice({ species }: { species: Species }): ReactElement | null {
  const { getSpecies } = useGuide();
  const names = species.similarSpeciesIds
    .map(getSpecies)
    .filter(lookAlike => lookAlike.dangerLevel === 'dangerous')
    .map(lookAlike => lookAlike.commonName);
  if (species.dangerLevel === 'dangerous' || names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={names.length === 1 ? 'A dangerous snake looks like it' : 'Dangerous snakes look like it'}
      message={`${names.join(', ')}. Keep your distance.`}
    />
  );
}
