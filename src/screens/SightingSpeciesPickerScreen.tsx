import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useGuide } from '../components/GuideProvider';
import { Screen } from '../components/Screen';
import { SpeciesSearchList } from '../components/SpeciesSearchList';
import { StackHeader } from '../components/StackHeader';
import type { StackScreenProps } from '../navigation/routes';
import type { Species } from '../species/schema';
import { useAppSelector } from '../store/hooks';
import { selectSeenSpecies } from '../store/sightingsSelectors';

export function SightingSpeciesPickerScreen({ navigation }: StackScreenProps<'SightingSpeciesPicker'>): ReactElement {
  const { unlockedSpecies } = useGuide();
  const seenSpecies = useAppSelector(selectSeenSpecies);
  const seenIds = new Set(seenSpecies.map(({ lastSighting }) => lastSighting.speciesId));
  const seenFirst = sortBy(unlockedSpecies, ({ id }) => !seenIds.has(id));

  function selectSpecies(species: Species): void {
    Keyboard.dismiss();
    navigation.popTo('SightingEditor', { speciesId: species.id }, { merge: true });
  }

  return (
    <Screen>
      <StackHeader title="Choose a species" onBack={navigation.goBack} />
      <SpeciesSearchList
        speciesList={seenFirst}
        getNote={({ id }) => (seenIds.has(id) ? 'Seen before' : undefined)}
        onSelect={selectSpecies}
      />
    </Screen>
  );
}
