import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getCardSurface } from '../../components/Card';
import { DangerBadge } from '../../components/DangerBadge';
import { Deferred } from '../../components/Deferred';
import { useGuide } from '../../components/GuideProvider';
import { Section } from '../../components/Section';
import { SpeciesRow } from '../../components/SpeciesRow';
import { ROW_THUMBNAIL_WIDTH, Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { COMMON_CONFUSIONS } from '../../species/compareSpecies';
import { DANGER_LABELS } from '../../species/labels';
import type { Species } from '../../species/schema';
import { setSlot, setSlots, type CompareSlot } from '../../store/compareSlice';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** The picker lists every look-alike first, for the few species that have more. */
const MAX_SUGGESTION_COUNT = 15;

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
      dispatch(setSlot({ slot: emptySlot, speciesId: lookAlike.id }));
    }
  }

  return (
    <Section title="Its look-alikes" hint={`Snakes that people confuse with the ${species.commonName}.`}>
      <Deferred>
        <View>
          {species.similarSpeciesIds.slice(0, MAX_SUGGESTION_COUNT).map(speciesId => (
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
  const { getSpecies } = useGuide();
  const { isLargeText } = useTheme();
  return (
    <Section title="Often confused" hint="Or start with one of these pairs.">
      <Deferred>
        {COMMON_CONFUSIONS.map(speciesIds => speciesIds.map(getSpecies)).map(pair => (
          <Touchable
            key={pair.map(species => species.id).join()}
            role="button"
            aria-label={pair.flatMap(species => [species.commonName, DANGER_LABELS[species.dangerLevel]]).join(', ')}
            accessibilityHint="Compares these two species"
            onPress={() => dispatch(setSlots({ A: pair[0].id, B: pair[1].id }))}
            style={[styles.pair, !isLargeText && styles.sideBySide]}
          >
            {pair.map(species => (
              <View key={species.id} style={[styles.side, !isLargeText && styles.column]}>
                <Thumbnail asset={species.thumbnail} width={ROW_THUMBNAIL_WIDTH} />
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
