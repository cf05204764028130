import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getCardSurface } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { LENGTH_CLASS_BOUNDS_CM, LENGTH_CLASSES, type LengthClass } from '../../species/choices';
import { GROUP_LABELS } from '../../species/labels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTraitChoice } from './useTraitChoice';

const FULL_BAR_LENGTH_CM = 250;

const FAMILIAR_OBJECTS: Record<LengthClass, string> = {
  under_30: 'Shorter than a school ruler',
  from_30_to_60: 'About a forearm and hand',
  from_60_to_100: 'About a walking stick',
  from_100_to_180: 'About a broom',
  over_180: 'Longer than a tall person',
};

function LengthOption({ lengthClass }: { lengthClass: LengthClass }): ReactElement {
  const styles = useStyles();
  const { label, isSelected, toggle } = useTraitChoice({ group: 'lengths', value: lengthClass });
  const barFraction = Math.min(1, LENGTH_CLASS_BOUNDS_CM[lengthClass][1] / FULL_BAR_LENGTH_CM);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${FAMILIAR_OBJECTS[lengthClass]}, ${label}`}
      aria-checked={isSelected}
      onPress={toggle}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="smallStrong">{FAMILIAR_OBJECTS[lengthClass]}</AppText>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
        </View>
        <View style={[styles.bar, { width: `${barFraction * 100}%` }]} />
      </View>
      <View style={[styles.box, isSelected && styles.selectedBox]}>
        {isSelected && <Icon name="check" color="onPrimary" size={14} />}
      </View>
    </Touchable>
  );
}

export function LengthGroup(): ReactElement {
  return (
    <Section title={GROUP_LABELS.lengths} hint="Your best guess. Young snakes count too.">
      {LENGTH_CLASSES.map(lengthClass => (
        <LengthOption key={lengthClass} lengthClass={lengthClass} />
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    ...getCardSurface(colors),
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  content: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  bar: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
