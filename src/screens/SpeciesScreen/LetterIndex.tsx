import clamp from 'lodash/clamp';
import { useRef, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';

const LETTER_HEIGHT = 20;
const MIN_LEGIBLE_LETTER_HEIGHT = 13;

interface LetterIndexProps {
  letters: string[];
  onSelect(letter: string): void;
}

/** The strip at the list's edge. Touching or dragging along it jumps to a letter. */
export function LetterIndex({ letters, onSelect }: LetterIndexProps): ReactElement {
  const styles = useStyles();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const stripPageY = useRef(0);
  const maxHeight = letters.length * LETTER_HEIGHT;
  const letterHeight = (measuredHeight ?? maxHeight) / letters.length;
  // A short strip shows only every second or third letter.
  const letterStride = Math.ceil(MIN_LEGIBLE_LETTER_HEIGHT / letterHeight);
  const shownLetters = letters.filter((_, index) => index % letterStride === 0);
  const lineHeight = Math.floor((letterHeight * letters.length) / shownLetters.length);

  function selectIndex(index: number): void {
    const clampedIndex = clamp(index, 0, letters.length - 1);
    if (!isDragging || clampedIndex !== selectedIndex) {
      setSelectedIndex(clampedIndex);
      onSelect(letters[clampedIndex]);
    }
  }

  // On Android, `locationY` is relative to another view once the finger drifts off the strip.
  function handleDrag({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.pageY - stripPageY.current) / letterHeight));
  }

  function startDrag(event: GestureResponderEvent): void {
    stripPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleDrag(event);
    setIsDragging(true);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View style={styles.column}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height || null)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={handleDrag}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={[styles.strip, { maxHeight }]}
      >
        <AppText variant="label" color="primary" allowFontScaling={false} style={[styles.letters, { lineHeight }]}>
          {shownLetters.join('\n')}
        </AppText>
      </View>
      {isDragging && (
        <View style={styles.bubble}>
          <AppText variant="display" color="onPrimary" allowFontScaling={false}>
            {letters[selectedIndex]}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    position: 'absolute',
    top: SPACING.sm,
    right: 0,
    bottom: SPACING.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // `box-only` makes `locationY` relative to the strip, not to the text under the finger.
  strip: {
    flex: 1,
    width: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  letters: { width: 24, fontSize: 11, textAlign: 'center' },
  bubble: {
    position: 'absolute',
    right: 64,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.primary,
  },
}));
