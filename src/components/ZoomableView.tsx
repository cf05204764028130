import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContent, getDoubleTapTransform, IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomMath';

const ZOOM_DURATION_MS = 200;

interface ZoomableViewProps extends PropsWithChildren {
  /** Width divided by height of `children`, which are fitted inside the view. */
  aspectRatio: number;
  /** Called when a gesture ends. */
  onScaleChange?(scale: number): void;
}

/** Fills its parent, and zooms `children` by pinch, pan and double tap on the UI thread. */
export function ZoomableView({ aspectRatio, onScaleChange, children }: ZoomableViewProps): ReactElement {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const layout = { viewport, content: fitContent(viewport, aspectRatio) };

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onScaleChange?.(scale);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
    transform.set(IDENTITY_TRANSFORM);
    reportScale(IDENTITY_TRANSFORM.scale);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(reportScale, transform.get().scale);
    },
  });
  // Until the content is zoomed, a drag belongs to the pager around this view.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(panTransform(transform.get(), changeX, changeY, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = getDoubleTapTransform(transform.get(), { x, y }, layout);
      transform.set(withTiming(target, { duration: ZOOM_DURATION_MS }));
      scheduleOnRN(reportScale, target.scale);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View testID="zoomable-content" style={[layout.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
