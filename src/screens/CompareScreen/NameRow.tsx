import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DangerBadge } from '../../components/DangerBadge';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { SlotContents } from './SlotRow';

/** The name and danger level under each slot. */
export function NameRow({ speciesA, speciesB }: SlotContents): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View testID="compared-names" style={[styles.row, !isLargeText && styles.sideBySide]}>
      {[speciesA, speciesB].map((species, index) => (
        <View key={species?.id ?? index} style={[styles.species, !isLargeText && styles.column]}>
          {species && (
            <>
              <AppText variant="speciesName">{species.commonName}</AppText>
              <DangerBadge level={species.dangerLevel} />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row' },
  species: { gap: SPACING.xs },
  column: { flex: 1 },
}));
