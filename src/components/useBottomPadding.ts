import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';

/** The content style for a list or scroll view that reaches the bottom edge of the display. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.xl };
}
