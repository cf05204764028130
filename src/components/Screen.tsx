import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';

/** The root of every screen. It keeps clear of side cut-outs; headers and footers handle the top and bottom insets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
