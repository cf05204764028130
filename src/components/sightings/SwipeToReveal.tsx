import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { createThemedStyles } from '../../theme/createThemedStyles';

const ACTIVATION_DISTANCE = 10;
const SETTLE_DURATION_MS = 160;
/** A release counts as having travelled on at its velocity for this long. */
const FLING_DURATION_SECONDS = 0.1;

interface SwipeToRevealProps extends PropsWithChildren {
  /** Mounted only while open, so that a screen reader never lands on a hidden control. */
  action: ReactNode;
  actionWidth: number;
  /** True from the start of a swipe. The parent closes the row by making it false. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/**
 * A row that slides left to show `action`, and closes on a tap.
 *
 * The gesture handler's `Swipeable` keeps its own open state, which a recycled row would inherit, and mounts two
 * gestures and seven animated views for each row.
 */
export function SwipeToReveal({
  action,
  actionWidth,
  isOpen,
  onOpenChange,
  children,
}: SwipeToRevealProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  // Stable, so that recycling the row does not reconfigure its gesture.
  const reportOpenChange = useLatestCallback(onOpenChange);

  useEffect(() => {
    if (isOpen) {
      return () => offset.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    }
  }, [isOpen, offset]);

  const pan = usePanGesture({
    activeOffsetX: isOpen ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(reportOpenChange, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -actionWidth, 0));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const staysOpen = offset.get() + velocityX * FLING_DURATION_SECONDS < -actionWidth / 2;
      offset.set(withTiming(staysOpen ? -actionWidth : 0, { duration: SETTLE_DURATION_MS }));
      scheduleOnRN(reportOpenChange, staysOpen);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.row}>
      {isOpen && <View style={[styles.action, { width: actionWidth }]}>{action}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.cover, animatedStyle]}>
          {children}
          {isOpen && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { overflow: 'hidden' },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  cover: { backgroundColor: colors.background },
}));
