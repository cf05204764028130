import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DangerBadge } from '../../components/DangerBadge';
import { useGuide } from '../../components/GuideProvider';
import { Icon } from '../../components/Icon';
import { useDescribeSpecies } from '../../components/sightings/useDescribeSpecies';
import { SpeciesSummary, useSummaryLayout } from '../../components/SpeciesSummary';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import type { Sighting } from '../../sightings/schema';
import { createSpeciesReference } from '../../sightings/sightingSpecies';
import { DANGER_LABELS } from '../../species/labels';
import { SPACING } from '../../theme/metrics';
import { Field } from './Field';
import { useFieldStyles } from './fieldStyles';

interface SpeciesFieldProps {
  speciesId: string | null;
  /** Supplies the names of an unlisted species. */
  storedSighting: Sighting | undefined;
  error: string | undefined;
}

export function SpeciesField({ speciesId, storedSighting, error }: SpeciesFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const summaryLayout = useSummaryLayout();
  const navigation = useStackNavigation();
  const describeSpecies = useDescribeSpecies();
  const { findSpecies } = useGuide();
  const species = speciesId === null ? undefined : findSpecies(speciesId);
  const reference = species ? createSpeciesReference(species) : storedSighting;
  const title = reference ? describeSpecies(reference).displayName : 'Which snake?';
  const subtitle = reference ? reference.scientificName : 'Pick it from the guide';
  const labelParts = [title, subtitle, species && DANGER_LABELS[species.dangerLevel]];

  function openPicker(): void {
    Keyboard.dismiss();
    navigation.navigate('SightingSpeciesPicker');
  }

  return (
    <Field label="Species" error={error}>
      <Touchable
        role="button"
        aria-label={`Species: ${labelParts.filter(Boolean).join(', ')}`}
        accessibilityHint={error ?? 'Opens the list of species'}
        onPress={openPicker}
        style={[fieldStyles.box, styles.button, error !== undefined && fieldStyles.invalid]}
      >
        <View style={[summaryLayout, styles.summary]}>
          <SpeciesSummary
            species={species ?? null}
            title={title}
            thumbnailWidth={96}
            placeholderIcon={reference ? undefined : 'search'}
          >
            <AppText variant={reference ? 'scientificName' : 'small'} color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {species && <DangerBadge level={species.dangerLevel} />}
          </SpeciesSummary>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  summary: { flex: 1, paddingVertical: 0 },
  subtitle: { marginBottom: 2 },
});
