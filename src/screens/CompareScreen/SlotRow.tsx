import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useGuide } from '../../components/GuideProvider';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import type { Species } from '../../species/schema';
import { setSlot, swapSlots, type CompareSlot } from '../../store/compareSlice';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Leaves room for the names on a phone held sideways. */
const SHORT_SLOT_ASPECT_RATIO = 2.5;

export interface SlotContents {
  speciesA: Species | null;
  speciesB: Species | null;
}

function Slot({ slot, species }: { slot: CompareSlot; species: Species | null }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { getPhotos } = useGuide();
  const aspectRatio = useTheme().isShort ? SHORT_SLOT_ASPECT_RATIO : IMAGE_ASPECT_RATIO;
  return (
    <View style={styles.slot}>
      <Touchable
        role="button"
        aria-label={`Species ${slot}: ${species?.commonName ?? 'Choose a species'}`}
        accessibilityHint="Opens the species picker"
        onPress={() => navigation.navigate('ComparePicker', { slot })}
      >
        {species ? (
          <Thumbnail asset={getPhotos(species)[0].asset} width="100%" aspectRatio={aspectRatio} />
        ) : (
          <View style={[styles.emptySlot, { aspectRatio }]}>
            <Icon name="plus" color="primary" size={24} />
            <AppText variant="smallStrong" color="primary">
              Species {slot}
            </AppText>
          </View>
        )}
      </Touchable>
      {species && (
        <Touchable
          role="button"
          aria-label={`Remove ${species.commonName}`}
          onPress={() => dispatch(setSlot({ slot, speciesId: null }))}
          style={[styles.remove, slot === 'A' ? styles.left : styles.right]}
        >
          <View style={styles.removeDisc}>
            <Icon name="x" size={14} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

export function SlotRow({ speciesA, speciesB }: SlotContents): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.row}>
      <Slot slot="A" species={speciesA} />
      <Slot slot="B" species={speciesB} />
      {speciesA && speciesB && (
        <IconButton
          isRaised
          icon="arrow-left-right"
          label="Swap"
          onPress={() => dispatch(swapSlots())}
          style={styles.swap}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  slot: { flex: 1 },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: { position: 'absolute', top: 0, padding: SPACING.xs },
  removeDisc: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surface },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  swap: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -MIN_TARGET_SIZE / 2,
    marginLeft: -MIN_TARGET_SIZE / 2,
  },
}));
