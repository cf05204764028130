import { useStackNavigation } from '../../navigation/routes';

/** Returns a callback that opens the editor on the sighting `sightingId`, or on a new sighting without one. */
export function useOpenEditor(): (sightingId?: string) => void {
  const navigation = useStackNavigation();
  return sightingId => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.navigate('SightingEditor', { sightingId });
    }
  };
}
