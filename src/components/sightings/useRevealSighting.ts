import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ListItem } from '../../sightings/listItems';
import type { Sighting } from '../../sightings/schema';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearHighlight, selectHighlightedSighting } from '../../store/listViewSlice';

const HIGHLIGHT_DURATION_MS = 2500;
/** Low enough to leave the top of the list in place for the first rows, and above the add button. */
const REVEAL_VIEW_POSITION = 0.7;

/** Once the list has loaded, scrolls to the highlighted sighting and ends its highlight after a while. */
export function useRevealSighting(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  isLoaded: boolean,
): void {
  const dispatch = useAppDispatch();
  const highlightedSighting = useAppSelector(selectHighlightedSighting);
  const scrollToSighting = useEffectEvent((sighting: Sighting) => {
    const index = items.indexOf(sighting);
    const visibleRange = listRef.current?.computeVisibleIndices();
    // The rows at both ends of the range may be only partly visible.
    if (index !== -1 && visibleRange && (index <= visibleRange.startIndex || index >= visibleRange.endIndex)) {
      listRef.current?.scrollToIndex({ index, viewPosition: REVEAL_VIEW_POSITION, animated: false });
    }
  });

  useEffect(() => {
    if (isLoaded && highlightedSighting) {
      scrollToSighting(highlightedSighting);
      const timeoutId = setTimeout(() => dispatch(clearHighlight()), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, isLoaded, highlightedSighting]);
}
