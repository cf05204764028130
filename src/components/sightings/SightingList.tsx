import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedSighting } from '../../navigation/routes';
import type { ListItem } from '../../sightings/listItems';
import type { Sighting } from '../../sightings/schema';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { RowList } from '../RowList';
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
  paddingBottom: number;
  /** The list returns to its top when this changes. */
  filterSpeciesId?: string | null;
  /** The list scrolls to each new value and highlights its row. */
  savedSighting?: SavedSighting | null;
}

/** Sightings under month headings. A tap edits one, and a swipe offers to delete it. */
export function SightingList({
  items,
  header,
  emptyState,
  paddingBottom,
  filterSpeciesId,
  savedSighting = null,
}: SightingListProps): ReactElement {
  const openEditor = useOpenEditor();
  const paddingHorizontal = useColumnMargin();
  const [sightingToDelete, setSightingToDelete] = useState<Sighting | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const listRef = useScrollToTopOnChange<ListItem>(filterSpeciesId);
  useScrollToTop(listRef);
  const highlightedId = useRevealSighting(listRef, items, isLoaded ? savedSighting : null);

  const openSighting = useCallback(
    (sightingId: string) => {
      setSwipedId(null);
      openEditor(sightingId);
    },
    [openEditor],
  );

  const askToDelete = useCallback((sighting: Sighting) => {
    setSwipedId(null);
    setSightingToDelete(sighting);
  }, []);

  const renderItem: ListRenderItem<ListItem> = useCallback(
    ({ item }) =>
      item.type === 'heading' ? (
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.month}>
          {item.title}
        </AppText>
      ) : (
        <SightingRow
          sighting={item.sighting}
          isHighlighted={item.key === highlightedId}
          isSwiped={item.key === swipedId}
          onPress={openSighting}
          onDelete={askToDelete}
          onSwipe={setSwipedId}
        />
      ),
    [highlightedId, swipedId, openSighting, askToDelete],
  );

  return (
    <>
      <RowList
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
  return item.key;
}

function getItemType(item: ListItem): string {
  return item.type;
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 2 },
});
