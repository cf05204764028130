import { useScrollToTop } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RecyclingList } from '../../components/RecyclingList';
import { SpeciesRow } from '../../components/SpeciesRow';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import { useScrollToTopOnChange } from '../../components/useScrollToTopOnChange';
import type { Species } from '../../species/schema';
import { insertLetterHeadings, isLetterHeading, type SpeciesListItem } from '../../species/speciesListItems';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterIndex } from './LetterIndex';
import { SpeciesCount } from './SpeciesCount';

const MIN_INDEXED_SPECIES_COUNT = 20;

/** Species from A to Z under letter headings. It returns to its top when `speciesList` changes. */
export function SpeciesList({ speciesList }: { speciesList: Species[] }): ReactElement {
  const { isWide } = useTheme();
  const openSpecies = useOpenSpecies();
  const items = insertLetterHeadings(speciesList);
  const listRef = useScrollToTopOnChange<SpeciesListItem>(speciesList);
  useScrollToTop(listRef);
  const columnCount = isWide ? 2 : 1;
  const hasIndex = speciesList.length >= MIN_INDEXED_SPECIES_COUNT;

  function renderItem({ item }: { item: SpeciesListItem }): ReactElement {
    return isLetterHeading(item) ? (
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.letter}>
        {item}
      </AppText>
    ) : (
      <SpeciesRow species={item} onPress={openSpecies} />
    );
  }

  function scrollToLetter(letter: string): void {
    listRef.current?.scrollToIndex({ index: items.indexOf(letter), animated: false });
  }

  return (
    <>
      <RecyclingList
        ref={listRef}
        testID="species-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={item => (isLetterHeading(item) ? item : item.id)}
        getItemType={item => (isLetterHeading(item) ? 'heading' : 'species')}
        numColumns={columnCount}
        overrideItemLayout={(layout, item) => {
          layout.span = isLetterHeading(item) ? columnCount : 1;
        }}
        ListFooterComponent={<SpeciesCount count={speciesList.length} />}
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={styles.content}
      />
      {hasIndex && <LetterIndex letters={items.filter(isLetterHeading)} onSelect={scrollToLetter} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.lg, paddingRight: MIN_TARGET_SIZE - SPACING.lg },
  letter: { paddingTop: SPACING.md, paddingBottom: 2 },
});
