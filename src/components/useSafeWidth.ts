import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The width inside a `Screen`, known before the first layout. */
export function useSafeWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}
