import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Species } from '../species/schema';
import { matchSpeciesNames, type NameMatch } from '../species/searchSpecies';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';
import { EmptyState } from './EmptyState';
import { useGuide } from './GuideProvider';
import { RowList } from './RowList';
import { SearchField } from './SearchField';
import { getSearchNote, NearSpellingNotice } from './searchFeedback';
import { ESTIMATED_SPECIES_ROW_HEIGHT, SpeciesRow } from './SpeciesRow';
import { useBottomPadding } from './useBottomPadding';

const EMPTY_MESSAGES = {
  full: 'Check the spelling, or try another name.',
  reduced: 'Check the spelling. It may also be a species that only the full edition has.',
};

/** The whole catalog is searched, so that the name of a species that is not on offer is not taken for a misspelling. */
function findOfferedMatches(allSpecies: Species[], offeredSpecies: Species[], query: string): NameMatch[] {
  if (query.trim() === '') {
    return matchSpeciesNames(offeredSpecies, '');
  }
  const offeredSet = new Set(offeredSpecies);
  return matchSpeciesNames(allSpecies, query).filter(match => offeredSet.has(match.species));
}

interface SpeciesSearchListProps {
  /** The species on offer, in the order to show before any search. */
  speciesList: Species[];
  getNote?(species: Species): string | undefined;
  onSelect(species: Species): void;
}

/** The body of a species picker: a search field over a list that fills the rest of the screen. */
export function SpeciesSearchList({ speciesList, getNote, onSelect }: SpeciesSearchListProps): ReactElement {
  const { catalog, editionName } = useGuide();
  const [query, setQuery] = useState('');
  const bottomPadding = useBottomPadding();
  const matches = findOfferedMatches(catalog.species, speciesList, query);

  return (
    <View style={styles.container}>
      <SearchField query={query} onChangeQuery={setQuery} />
      <RowList
        // The first letter replaces every row, and a new list mounts only one screenful of them.
        key={query === '' ? 'all' : 'matches'}
        scrollResetKey={query}
        estimatedRowHeight={ESTIMATED_SPECIES_ROW_HEIGHT}
        data={matches}
        keyExtractor={match => match.species.id}
        renderItem={({ item }) => (
          <SpeciesRow species={item.species} note={getSearchNote(item) ?? getNote?.(item.species)} onPress={onSelect} />
        )}
        ListHeaderComponent={<NearSpellingNotice matches={matches} />}
        ListEmptyComponent={
          <EmptyState icon="search-x" title="No species found" message={EMPTY_MESSAGES[editionName]} />
        }
        contentContainerStyle={bottomPadding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1, gap: SPACING.sm },
});
