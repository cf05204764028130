import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DangerousLookAlikeNotice } from '../../components/DangerousLookAlikeNotice';
import { RowList } from '../../components/RowList';
import { getSearchNote, NearSpellingNotice } from '../../components/searchFeedback';
import { ESTIMATED_SPECIES_ROW_HEIGHT, SpeciesRow } from '../../components/SpeciesRow';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import type { NameMatch } from '../../species/searchSpecies';
import { SPACING } from '../../theme/metrics';
import { SpeciesCount } from './SpeciesCount';

/** A search for "green snake" finds only harmless species, so the list names the dangerous ones that look like them. */
export function SearchResults({ matches }: { matches: NameMatch[] }): ReactElement {
  const openSpecies = useOpenSpecies();
  return (
    <RowList
      testID="search-results"
      estimatedRowHeight={ESTIMATED_SPECIES_ROW_HEIGHT}
      data={matches}
      scrollResetKey={matches}
      keyExtractor={match => match.species.id}
      renderItem={({ item }) => <SpeciesRow species={item.species} note={getSearchNote(item)} onPress={openSpecies} />}
      ListHeaderComponent={
        <View>
          <NearSpellingNotice matches={matches} />
          <DangerousLookAlikeNotice speciesList={matches.map(match => match.species)} style={styles.notice} />
        </View>
      }
      ListFooterComponent={<SpeciesCount count={matches.length} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  notice: { marginBottom: SPACING.sm },
});
