import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMonthHeading } from '../../sightings/formatDates';
import { isMonthHeading, type ListItem } from '../../sightings/listItems';
import type { Sighting } from '../../sightings/schema';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { RecyclingList } from '../RecyclingList';
import { useColumnMargin } from '../useColumnMargin';
import { useScrollToTopOnChange } from '../useScrollToTopOnChange';
import { DeleteSightingSheet } from './DeleteSightingSheet';
import { SightingRow } from './SightingRow';
import { useOpenEditor } from './useOpenEditor';
import { useRevealSighting } from './useRevealSighting';

interface SightingListProps {
  items: ListItem[];
  header?: ReactElement;
  emptyState: ReactElement | null;
  /** Floats over the list, except while a row is swiped open, whose Delete button it could cover. */
  floatingButton?: ReactElement;
  paddingBottom: number;
  /** The list returns to its top when this changes. */
  filterSpeciesId?: string | null;
}

/** Sightings under month headings. A tap edits one, and a swipe offers to delete it. */
export function SightingList({
  items,
  header,
  emptyState,
  floatingButton,
  paddingBottom,
  filterSpeciesId,
}: SightingListProps): ReactElement {
  const openEditor = useOpenEditor();
  const paddingHorizontal = useColumnMargin();
  const [sightingToDelete, setSightingToDelete] = useState<Sighting | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const listRef = useScrollToTopOnChange<ListItem>(filterSpeciesId);
  useScrollToTop(listRef);
  useRevealSighting(listRef, items, isLoaded);
  // A filter can hide the row that was swiped.
  const hasSwipedRow = swipedId !== null && items.some(item => getItemKey(item) === swipedId);

  function openSighting(sightingId: string): void {
    setSwipedId(null);
    openEditor(sightingId);
  }

  function askToDelete(sighting: Sighting): void {
    setSwipedId(null);
    setSightingToDelete(sighting);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return isMonthHeading(item) ? (
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.month}>
        {formatMonthHeading(item)}
      </AppText>
    ) : (
      <SightingRow
        sighting={item}
        isSwiped={item.id === swipedId}
        onPress={openSighting}
        onDelete={askToDelete}
        onSwipe={setSwipedId}
      />
    );
  }

  return (
    <>
      <RecyclingList
        ref={listRef}
        testID="sighting-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setSwipedId(null)}
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      />
      {!hasSwipedRow && floatingButton}
      {sightingToDelete && (
        <DeleteSightingSheet
          sighting={sightingToDelete}
          onDeleted={() => setSightingToDelete(null)}
          onCancel={() => setSightingToDelete(null)}
        />
      )}
    </>
  );
}

function getItemKey(item: ListItem): string {
  return isMonthHeading(item) ? `month ${item}` : item.id;
}

function getItemType(item: ListItem): string {
  return isMonthHeading(item) ? 'heading' : 'sighting';
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 2 },
});
