import { useScrollToTop } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DangerousLookAlikeNotice } from '../../components/DangerousLookAlikeNotice';
import { RecyclingList } from '../../components/RecyclingList';
import { getSearchNote, NearSpellingNotice } from '../../components/searchFeedback';
import { SpeciesRow } from '../../components/SpeciesRow';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import { useScrollToTopOnChange } from '../../components/useScrollToTopOnChange';
import type { NameMatch } from '../../species/searchSpecies';
import { insertLetterHeadings, isLetterHeading, type SpeciesListItem } from '../../species/speciesListItems';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterIndex } from './LetterIndex';

const MIN_INDEXED_SPECIES_COUNT = 20;

/** A search for "green snake" finds only harmless species, so the list names the dangerous ones that look like them. */
function SearchNotices({ matches }: { matches: NameMatch[] }): ReactElement {
  return (
    <>
      <NearSpellingNotice matches={matches} />
      <DangerousLookAlikeNotice speciesList={matches.map(match => match.species)} style={styles.notice} />
    </>
  );
}

interface SpeciesListProps {
  matches: NameMatch[];
  /** Search results are in order of relevance, so they get no letter headings. */
  isAlphabetical: boolean;
}

export function SpeciesList({ matches, isAlphabetical }: SpeciesListProps): ReactElement {
  const { isWide } = useTheme();
  const openSpecies = useOpenSpecies();
  const items = useMemo(() => (isAlphabetical ? insertLetterHeadings(matches) : matches), [matches, isAlphabetical]);
  const listRef = useScrollToTopOnChange<SpeciesListItem>(items);
  useScrollToTop(listRef);
  const columnCount = isWide ? 2 : 1;
  const hasIndex = isAlphabetical && matches.length >= MIN_INDEXED_SPECIES_COUNT;

  function renderItem({ item }: { item: SpeciesListItem }): ReactElement {
    return isLetterHeading(item) ? (
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.letter}>
        {item.letter}
      </AppText>
    ) : (
      <SpeciesRow species={item.species} note={getSearchNote(item)} onPress={openSpecies} />
    );
  }

  function scrollToLetter(letter: string): void {
    const index = items.findIndex(item => isLetterHeading(item) && item.letter === letter);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      <RecyclingList
        ref={listRef}
        testID="species-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => (isLetterHeading(item) ? item.letter : item.species.id)}
        getItemType={item => (isLetterHeading(item) ? 'heading' : 'species')}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isLetterHeading(item) ? columnCount : 1;
        }}
        ListHeaderComponent={isAlphabetical ? null : <SearchNotices matches={matches} />}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {matches.length} species
          </AppText>
        }
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={styles.content}
      />
      {hasIndex && (
        <LetterIndex letters={items.filter(isLetterHeading).map(item => item.letter)} onSelect={scrollToLetter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingLeft: SPACING.lg, paddingRight: MIN_TARGET_SIZE - SPACING.lg },
  notice: { marginBottom: SPACING.sm },
  letter: { paddingTop: SPACING.md, paddingBottom: 2 },
  count: { padding: SPACING.xl, textAlign: 'center' },
});
