import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useGuide } from '../../components/GuideProvider';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { TraitChoice } from '../../species/choices';
import type { AssetPath } from '../../species/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IMAGE_BOX, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTraitChoice } from './useTraitChoice';

export const TILE_MARGIN = SPACING.xs;

/** A choice with a picture above its label. */
export function TraitTile({ choice, asset }: { choice: TraitChoice; asset: AssetPath }): ReactElement {
  const styles = useStyles();
  const { getImageSource } = useGuide();
  const { isWide, isLargeText } = useTheme();
  const { label, isSelected, toggle } = useTraitChoice(choice);
  const columnCount = (isLargeText ? 2 : 3) * (isWide ? 2 : 1);
  return (
    <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={toggle}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Image accessibilityIgnoresInvertColors source={getImageSource(asset)} style={styles.picture} />
        <View style={styles.labelBox}>
          <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
            {label}
          </AppText>
        </View>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check" color="onPrimary" size={14} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  picture: { ...IMAGE_BOX, backgroundColor: colors.imageBackdrop },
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
