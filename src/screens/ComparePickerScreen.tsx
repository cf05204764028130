import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGuide } from '../components/GuideProvider';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SpeciesSearchList } from '../components/SpeciesSearchList';
import { StackHeader } from '../components/StackHeader';
import type { StackScreenProps } from '../navigation/routes';
import type { Species } from '../species/schema';
import { setSlot, selectSlots } from '../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

export function ComparePickerScreen({ navigation, route }: StackScreenProps<'ComparePicker'>): ReactElement {
  const { slot } = route.params;
  const dispatch = useAppDispatch();
  const { unlockedSpecies } = useGuide();
  const otherSpeciesId = useAppSelector(selectSlots)[slot === 'A' ? 'B' : 'A'];
  const [isRefused, setIsRefused] = useState(false);
  const lookAlikesFirst = sortBy(unlockedSpecies, species => !isLookAlike(species, otherSpeciesId));

  function selectSpecies(species: Species): void {
    if (species.id === otherSpeciesId) {
      setIsRefused(true);
    } else {
      dispatch(setSlot({ slot, speciesId: species.id }));
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <StackHeader title={`Species ${slot}`} onBack={navigation.goBack} />
      {isRefused && (
        <View style={styles.refusal}>
          <Notice
            tone="warning"
            isAlert
            title="Choose a different species"
            message="That one is already in the other slot."
          />
        </View>
      )}
      <SpeciesSearchList
        speciesList={lookAlikesFirst}
        getNote={species => (isLookAlike(species, otherSpeciesId) ? 'Look-alike' : undefined)}
        onSelect={selectSpecies}
      />
    </Screen>
  );
}

function isLookAlike(species: Species, otherSpeciesId: string | null): boolean {
  return otherSpeciesId !== null && species.similarSpeciesIds.includes(otherSpeciesId);
}

const styles = StyleSheet.create({
  refusal: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});
