import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ListItem } from '../../sightings/listItems';
import type { Sighting } from '../../sightings/schema';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearHighlight, selectHighlightedSighting } from '../../store/listViewSlice';

const HIGHLIGHT_DURATION_MS = 2500;
/** Low enough to leave the top of the list in place for the first rows, and above the add button. */
const REVEAL_VIEW_POSITION = 0.7;

function isRowInView(list: FlashListRef<ListItem>, index: number): boolean {
  const layout = list.getLayout(index);
  if (!layout) {
    return false;
  }
  const rowTop = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  return rowTop >= 0 && rowTop + layout.height <= list.getWindowSize().height;
}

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
    if (index !== -1 && listRef.current && !isRowInView(listRef.current, index)) {
      listRef.current.scrollToIndex({ index, viewPosition: REVEAL_VIEW_POSITION, animated: false });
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
