import { Keyboard } from 'react-native';
import { useStackNavigation } from '../navigation/routes';
import type { Species } from '../species/schema';
import { useGuide } from './GuideProvider';

/** Returns a callback that opens a species' page, or the full-edition sheet when the species is locked. */
export function useOpenSpecies(): (species: Species) => void {
  const navigation = useStackNavigation();
  const { isLocked } = useGuide();
  return species => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.push(isLocked(species) ? 'LockedSpecies' : 'SpeciesDetail', { speciesId: species.id });
    }
  };
}
