import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

interface ScreenFooterProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
}

/** A bar of actions pinned under a screen's content. Its children wrap onto more rows when they do not fit. */
export function ScreenFooter({ isAboveTabBar = false, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The bar's fill runs under the side cut-outs, which `Screen` keeps its content out of.
  const sideInsets = {
    marginLeft: -insets.left,
    marginRight: -insets.right,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.footer, sideInsets, !isAboveTabBar && { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { ...CONTENT_COLUMN, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
}));
