import clamp from 'lodash/clamp';
import { useDeferredValue, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PagerHandle {
  scrollToPage(index: number): void;
}

interface PagerProps {
  ref?: Ref<PagerHandle>;
  pageCount: number;
  pageWidth: number;
  index: number;
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
  isScrollEnabled?: boolean;
}

/** Horizontal pages. Only the current page and its neighbours are mounted, since each holds a large image. */
export function Pager({
  ref,
  pageCount,
  pageWidth,
  index,
  onIndexChange,
  renderPage,
  isScrollEnabled = true,
}: PagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  // The neighbours mount in a background render, after the first paint.
  const mountedDistance = useDeferredValue(1, 0);
  /** The page width at which the scroll offset was last aligned to `index`. */
  const alignedPageWidth = useRef<number | null>(null);

  useImperativeHandle(ref, () => ({
    scrollToPage: pageIndex =>
      scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: !isMotionReduced }),
  }));

  // The content is measured after mounting and after each rotation.
  function alignToPage(): void {
    alignedPageWidth.current = pageWidth;
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (alignedPageWidth.current === pageWidth) {
      onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, pageCount - 1));
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pager"
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onContentSizeChange={alignToPage}
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <View key={pageIndex} style={[styles.page, { width: pageWidth }]}>
          {Math.abs(pageIndex - index) <= mountedDistance && renderPage(pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
