import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BittenButton } from '../../components/BittenButton';
import { DropLastChoiceButton } from '../../components/DropLastChoiceButton';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ESTIMATED_SPECIES_ROW_HEIGHT, SpeciesRow } from '../../components/SpeciesRow';
import { StackHeader } from '../../components/StackHeader';
import { useBottomPadding } from '../../components/useBottomPadding';
import { useIdentification } from '../../components/useIdentification';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import type { StackScreenProps } from '../../navigation/routes';
import { NO_MATCH_MESSAGE } from '../../species/describeIdentification';
import { CONTENT_COLUMN } from '../../theme/metrics';
import { NearMissSection } from './NearMissSection';
import { ResultsSummary } from './ResultsSummary';

export function IdentifyResultsScreen({ navigation }: StackScreenProps<'IdentifyResults'>): ReactElement {
  const identification = useIdentification();
  const openSpecies = useOpenSpecies();
  const bottomPadding = useBottomPadding();
  return (
    <Screen>
      <StackHeader title="Results" onBack={navigation.goBack}>
        <BittenButton />
      </StackHeader>
      <View style={styles.list}>
        <RowList
          testID="results-list"
          estimatedRowHeight={ESTIMATED_SPECIES_ROW_HEIGHT}
          data={identification.matches}
          keyExtractor={match => match.species.id}
          renderItem={({ item }) => <SpeciesRow species={item.species} onPress={openSpecies} />}
          ListHeaderComponent={<ResultsSummary identification={identification} />}
          ListEmptyComponent={
            <EmptyState icon="search-x" title={NO_MATCH_MESSAGE} message="One wrong choice is enough to hide a snake.">
              <DropLastChoiceButton />
            </EmptyState>
          }
          ListFooterComponent={<NearMissSection nearMisses={identification.dangerousNearMisses} />}
          contentContainerStyle={bottomPadding}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flex: 1 },
});
