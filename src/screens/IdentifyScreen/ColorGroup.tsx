import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { GROUP_LABELS } from '../../species/labels';
import { COLORS, type Color } from '../../species/schema';
import { SWATCH_COLORS } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTraitChoice } from './useTraitChoice';

function Swatch({ color }: { color: Color }): ReactElement {
  const styles = useStyles();
  const { isWide, isLargeText } = useTheme();
  const { label, isSelected, toggle } = useTraitChoice({ group: 'colors', value: color });
  const columnCount = (isLargeText ? 3 : 5) + (isWide ? 4 : 0);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={toggle}
      style={[styles.swatch, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.disc, { backgroundColor: SWATCH_COLORS[color] }]}>
          {isSelected && (
            <View style={styles.check}>
              <Icon name="check" color="onPrimary" size={14} />
            </View>
          )}
        </View>
      </View>
      <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ColorGroup(): ReactElement {
  const styles = useStyles();
  return (
    <Section title={GROUP_LABELS.colors} hint="Not sure? Choose more than one.">
      <View style={styles.grid}>
        {COLORS.map(color => (
          <Swatch key={color} color={color} />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  swatch: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderRadius: RADIUS.full, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: `${colors.text}50`,
  },
  check: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
