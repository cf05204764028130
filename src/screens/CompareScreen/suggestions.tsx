import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getCardSurface } from '../../components/Card';
import { DangerBadge } from '../../components/DangerBadge';
import { Deferred } from '../../components/Deferred';
import { useGuide } from '../../components/GuideProvider';
import { Section } from '../../components/Section';
import { SpeciesRow } from '../../components/SpeciesRow';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { findCommonConfusions } from '../../species/compareSpecies';
import type { Species } from '../../species/schema';
import { fillSlot, setSlots, type CompareSlot } from '../../store/compareSlice';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface LookAlikeSuggestionsProps {
  species: Species;
  emptySlot: CompareSlot;
}

export function LookAlikeSuggestions({ species, emptySlot }: LookAlikeSuggestionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { getSpecies, isLocked } = useGuide();

  function selectLookAlike(lookAlike: Species): void {
    if (isLocked(lookAlike)) {
      navigation.navigate('LockedSpecies', { speciesId: lookAlike.id });
    } else {
      dispatch(fillSlot({ slot: emptySlot, speciesId: lookAlike.id }));
    }
  }

  return (
    <Section title="Its look-alikes" hint={`Snakes that people confuse with the ${species.commonName}.`}>
      <Deferred>
        <View>
          {species.similarSpeciesIds.map(speciesId => (
            <SpeciesRow key={speciesId} species={getSpecies(speciesId)} onPress={selectLookAlike} />
          ))}
        </View>
      </Deferred>
    </Section>
  );
}

export function CommonConfusions(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { unlockedSpecies } = useGuide();
  const { isLargeText } = useTheme();
  return (
    <Section title="Often confused" hint="Choose any two species above, or start with one of these pairs.">
      <Deferred>
        {findCommonConfusions(unlockedSpecies).map(([a, b]) => (
          <Touchable
            key={`${a.id} ${b.id}`}
            role="button"
            aria-label={`Compare ${a.commonName} and ${b.commonName}`}
            onPress={() => dispatch(setSlots({ A: a.id, B: b.id }))}
            style={[styles.pair, !isLargeText && styles.sideBySide]}
          >
            {[a, b].map(species => (
              <View key={species.id} style={[styles.side, !isLargeText && styles.column]}>
                <Thumbnail asset={species.thumbnail} width={PAIR_THUMBNAIL_WIDTH} />
                <AppText variant="smallStrong">{species.commonName}</AppText>
                <DangerBadge level={species.dangerLevel} />
              </View>
            ))}
          </Touchable>
        ))}
      </Deferred>
    </Section>
  );
}

const PAIR_THUMBNAIL_WIDTH = 120;

const useStyles = createThemedStyles(colors => ({
  pair: {
    gap: SPACING.md,
    padding: SPACING.md,
    ...getCardSurface(colors),
  },
  sideBySide: { flexDirection: 'row' },
  side: { gap: SPACING.xs },
  column: { flex: 1 },
}));
