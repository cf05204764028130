import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { TraitChoice } from '../../species/choices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTraitChoice } from './useTraitChoice';

export function TraitTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={gridStyles.grid}>{children}</View>;
}

/** A choice with a picture, given as `children`, above its label. */
export function TraitTile({ choice, children }: PropsWithChildren<{ choice: TraitChoice }>): ReactElement {
  const styles = useStyles();
  const { isWide, isLargeText } = useTheme();
  const { label, isSelected, toggle } = useTraitChoice(choice);
  const columnCount = (isLargeText ? 2 : 3) * (isWide ? 2 : 1);
  return (
    <View style={[gridStyles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={toggle}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <View aria-hidden style={styles.picture}>
          {children}
        </View>
        <View style={styles.labelBox}>
          <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
            {label}
          </AppText>
        </View>
        {isSelected && (
          <View style={styles.check}>
            <Icon glyph={Check} color="onPrimary" size={14} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const gridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  picture: { aspectRatio: IMAGE_ASPECT_RATIO, backgroundColor: colors.imageBackdrop },
  labelBox: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 6 },
  label: { textAlign: 'center' },
  check: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
