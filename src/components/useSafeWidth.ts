import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The width inside a `Screen`, known before the first layout. Unlike the window, it excludes Android's side bar. */
export function useSafeWidth(): number {
  const insets = useSafeAreaInsets();
  return useSafeAreaFrame().width - insets.left - insets.right;
}
