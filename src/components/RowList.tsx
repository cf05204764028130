import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Keyboard, useWindowDimensions, type FlatListProps } from 'react-native';

/** The least that a screen's status bar and header take. */
const HEADER_HEIGHT = 100;
/** In screen heights: the visible one, one above it and one below. */
const WINDOW_SIZE = 3;

interface RowListProps<Item> extends FlatListProps<Item> {
  /** Decides how many rows the first render holds. */
  estimatedRowHeight: number;
  /** The list returns to its top when this changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list of up to a few hundred rows. It shows its first screenful in one render, without measuring. */
export function RowList<Item>({ estimatedRowHeight, scrollResetKey, ...listProps }: RowListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlatList<Item>>(null);
  const lastResetKeyRef = useRef(scrollResetKey);

  useEffect(() => {
    if (scrollResetKey !== lastResetKeyRef.current) {
      lastResetKeyRef.current = scrollResetKey;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={Math.ceil((height - HEADER_HEIGHT) / estimatedRowHeight)}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
}
