import { useMemo } from 'react';
import { identifySpecies, type Identification } from '../species/identifySpecies';
import { useAppSelector } from '../store/hooks';
import { selectChoices } from '../store/identifySlice';
import { useGuide } from './GuideProvider';

export function useIdentification(): Identification {
  const { catalog, editionName } = useGuide();
  const choices = useAppSelector(selectChoices);
  return useMemo(() => identifySpecies(catalog.species, choices, editionName), [catalog, choices, editionName]);
}
