import type { ReactElement } from 'react';
import { FlatList, Keyboard, useWindowDimensions, type FlatListProps } from 'react-native';

/** The least that a screen's status bar and header take. */
const HEADER_HEIGHT = 100;
/** In screen heights: the visible one, one above it and one below. */
const WINDOW_SIZE = 3;

interface RowListProps<Item> extends FlatListProps<Item> {
  /** Decides how many rows the first render holds. */
  estimatedRowHeight: number;
}

/** A virtualized list of up to a few hundred rows. It shows its first screenful in one render, without measuring. */
export function RowList<Item>({ estimatedRowHeight, ...listProps }: RowListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      initialNumToRender={Math.ceil((height - HEADER_HEIGHT) / estimatedRowHeight)}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
}
