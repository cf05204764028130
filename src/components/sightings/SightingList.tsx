import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SavedSighting } from '../../navigation/routes';
import type { ListItem } from '../../sightings/listItems';
import type { Sighting } from '../../sightings/schema';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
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
  const [isLoaded, setIsLoaded] = useState(false);
  const listRef = useScrollToTopOnChange<ListItem>(filterSpeciesId);
  useScrollToTop(listRef);
  const highlightedId = useRevealSighting(listRef, items, isLoaded ? savedSighting : null);

  const lastSwipeableRef = useRef<SwipeableMethods>(null);
  const closeOtherRow = useCallback((swipeable: SwipeableMethods | null) => {
    if (lastSwipeableRef.current !== swipeable) {
      lastSwipeableRef.current?.close();
      lastSwipeableRef.current = swipeable;
    }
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
          onPress={openEditor}
          onDelete={setSightingToDelete}
          onSwipeStart={closeOtherRow}
        />
      ),
    [highlightedId, openEditor, closeOtherRow],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="sighting-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => closeOtherRow(null)}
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
