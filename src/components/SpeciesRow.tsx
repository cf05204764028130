import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DANGER_LABELS } from '../species/labels';
import type { Species } from '../species/schema';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { DangerBadge } from './DangerBadge';
import { useGuide } from './GuideProvider';
import { Icon } from './Icon';
import { SpeciesSummary, useSummaryLayout } from './SpeciesSummary';
import { Touchable } from './Touchable';

/** A row grows with a long name or a note, so this is an average. */
export const ESTIMATED_SPECIES_ROW_HEIGHT = 108;

interface SpeciesRowProps {
  species: Species;
  /** A line under the names, such as why the species is in this list. */
  note?: string;
  onPress(species: Species): void;
}

export function SpeciesRow({ species, note, onPress }: SpeciesRowProps): ReactElement {
  const isLocked = useGuide().isLocked(species);
  const summaryLayout = useSummaryLayout();
  const labelParts = [species.commonName, species.scientificName, DANGER_LABELS[species.dangerLevel], note];
  const badge = <DangerBadge level={species.dangerLevel} />;
  return (
    <Touchable
      role="button"
      testID="species-row"
      aria-label={[...labelParts, isLocked && 'Locked'].filter(Boolean).join(', ')}
      onPress={() => onPress(species)}
      style={summaryLayout}
    >
      <SpeciesSummary species={species} title={species.commonName} isDimmed={isLocked}>
        <AppText variant="scientificName" color="textSecondary" style={styles.scientificName}>
          {species.scientificName}
        </AppText>
        {isLocked ? (
          <View style={styles.lockedBadge}>
            {badge}
            <Icon name="lock" color="textSecondary" size={16} />
          </View>
        ) : (
          badge
        )}
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </AppText>
        )}
      </SpeciesSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scientificName: { marginBottom: SPACING.xs },
  lockedBadge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  note: { marginTop: SPACING.xs },
});
