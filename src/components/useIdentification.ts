import { lruMemoize } from '@reduxjs/toolkit';
import { identifySpecies, type Identification } from '../species/identifySpecies';
import { useAppSelector } from '../store/hooks';
import { selectChoices } from '../store/identifySlice';
import { useGuide } from './GuideProvider';

/** One result serves the count, the buttons and the results screen. */
const identifySpeciesOnce = lruMemoize(identifySpecies);

export function useIdentification(): Identification {
  const { catalog, editionName } = useGuide();
  return identifySpeciesOnce(catalog.species, useAppSelector(selectChoices), editionName);
}
