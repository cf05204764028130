import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { SavedSighting } from '../../navigation/routes';
import type { ListItem } from '../../sightings/listItems';

const HIGHLIGHT_DURATION_MS = 2500;
/** Low enough to leave the top of the list in place for the first rows, and above the add button. */
const REVEAL_VIEW_POSITION = 0.7;

/** Scrolls to `savedSighting`, and returns its ID for as long as its row is highlighted. */
export function useRevealSighting(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  savedSighting: SavedSighting | null,
): string | null {
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const scrollToSighting = useEffectEvent((sightingId: string) => {
    const index = items.findIndex(item => item.key === sightingId);
    const visibleRange = listRef.current?.computeVisibleIndices();
    // The rows at both ends of the range may be only partly visible.
    if (visibleRange && (index <= visibleRange.startIndex || index >= visibleRange.endIndex)) {
      listRef.current?.scrollToIndex({ index, viewPosition: REVEAL_VIEW_POSITION, animated: false });
    }
  });

  useEffect(() => {
    setHighlightedId(savedSighting?.id ?? null);
    if (savedSighting) {
      scrollToSighting(savedSighting.id);
      const timeoutId = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [savedSighting]);

  return highlightedId;
}
