import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';

/** About one row beyond each edge. Every mounted row renders again when a search or filter changes the list. */
const DRAW_DISTANCE = 100;
/** About a screenful, so that the first paint takes one render and measure pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 7 };
/** A changed list is a new answer, so it must not stay anchored to an old row. */
const NO_ANCHORING = { disabled: true };

/** A list of any length that can jump to any row. It measures its rows, so it opens more slowly than a `RowList`. */
export function RecyclingList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
