import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref for a list that must return to its top whenever `dependency` changes. */
export function useScrollToTopOnChange<Item>(dependency: unknown): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (listRef.current && listRef.current.getAbsoluteLastScrollOffset() > 0) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [dependency]);
  return listRef;
}
