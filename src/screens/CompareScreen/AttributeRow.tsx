import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { SpeciesPair } from '../../species/compareSpecies';
import type { Species } from '../../species/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface AttributeRowProps {
  label: string;
  pair: SpeciesPair;
  isDifferent?: boolean;
  /** Long text is stacked A over B on a phone. */
  isLongText?: boolean;
  renderValue(species: Species, index: number): ReactNode;
}

export function AttributeRow({ label, pair, isDifferent, isLongText, renderValue }: AttributeRowProps): ReactElement {
  const styles = useStyles();
  const { isWide, isLargeText } = useTheme();
  const isStacked = isLargeText || (isLongText && !isWide);
  return (
    <View testID={`comparison-${label}`} style={styles.row}>
      <View style={styles.heading}>
        <AppText role="heading" variant="overline" color={isDifferent ? 'primary' : 'textSecondary'}>
          {label}
        </AppText>
        {isDifferent && (
          <AppText variant="label" color="primary" style={styles.differsMark}>
            Differs
          </AppText>
        )}
      </View>
      <View style={[styles.values, !isStacked && styles.sideBySide]}>
        {pair.map((species, index) => (
          <View key={species.id} style={[styles.value, !isStacked && styles.column]}>
            {isStacked && <AppText variant="speciesName">{species.commonName}</AppText>}
            {renderValue(species, index)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: 6, paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  differsMark: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.small,
    backgroundColor: colors.primaryContainer,
  },
  values: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  value: { gap: SPACING.xs },
  column: { flex: 1 },
}));
