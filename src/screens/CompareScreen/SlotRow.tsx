import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { DangerBadge } from '../../components/DangerBadge';
import { useGuide } from '../../components/GuideProvider';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { DANGER_LABELS } from '../../species/labels';
import type { Species } from '../../species/schema';
import { clearSlots, swapSlots, type CompareSlot } from '../../store/compareSlice';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

function Slot({ slot, species }: { slot: CompareSlot; species: Species | null }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { getPhotos } = useGuide();
  const { isLargeText } = useTheme();
  const contents = species ? `${species.commonName}, ${DANGER_LABELS[species.dangerLevel]}` : 'Choose a species';
  return (
    <Touchable
      role="button"
      aria-label={`Species ${slot}: ${contents}`}
      accessibilityHint="Opens the species picker"
      onPress={() => navigation.navigate('ComparePicker', { slot })}
      style={[styles.slot, !isLargeText && styles.column]}
    >
      {species ? (
        <>
          <Thumbnail asset={getPhotos(species)[0].asset} width="100%" />
          <View style={styles.nameRow}>
            <AppText variant="speciesName" style={styles.name}>
              {species.commonName}
            </AppText>
            <Icon glyph={ChevronDown} color="textSecondary" size={16} />
          </View>
          <DangerBadge level={species.dangerLevel} />
        </>
      ) : (
        <View style={styles.emptySlot}>
          <Icon glyph={Plus} color="primary" size={28} />
          <AppText variant="smallStrong" color="primary">
            Choose species {slot}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

interface SlotRowProps {
  speciesA: Species | null;
  speciesB: Species | null;
}

export function SlotRow({ speciesA, speciesB }: SlotRowProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.slots, !isLargeText && styles.sideBySide]}>
        <Slot slot="A" species={speciesA} />
        <Slot slot="B" species={speciesB} />
      </View>
      {(speciesA || speciesB) && (
        <ChipRow>
          <Button
            variant="tonal"
            size="small"
            icon={ArrowLeftRight}
            label="Swap"
            onPress={() => dispatch(swapSlots())}
          />
          <Button variant="text" size="small" icon={X} label="Start again" onPress={() => dispatch(clearSlots())} />
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.md },
  slots: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  slot: { gap: 6 },
  column: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  emptySlot: {
    aspectRatio: IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
