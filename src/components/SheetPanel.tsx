import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomPadding } from './useBottomPadding';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A panel at the bottom of the display, over a scrim. `Sheet` presents it; a transparent route can too. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <View style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.panel}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, bottomPadding]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1, paddingLeft: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: 20 },
}));
