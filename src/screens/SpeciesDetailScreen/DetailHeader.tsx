import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BittenButton } from '../../components/BittenButton';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface DetailHeaderProps {
  title: string;
  width: number;
  /** Otherwise the buttons float over the carousel. */
  isSolid: boolean;
  onBack(): void;
}

export function DetailHeader({ title, width, isSolid, onBack }: DetailHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isShort, isLargeText } = useTheme();
  const insetStyle = { paddingTop: insets.top + SPACING.sm, left: insets.left, width };
  return (
    <View style={[styles.header, insetStyle, isSolid && styles.solid]}>
      {/* The image backdrop is light in both themes. It is under the status bar unless the phone is held sideways. */}
      {isFocused && !isSolid && !isShort && <StatusBar barStyle="dark-content" />}
      <IconButton icon="chevron-left" label="Back" isRaised={!isSolid} onPress={onBack} />
      {isSolid && !isLargeText && (
        <AppText variant="speciesName" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <BittenButton />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
}));
