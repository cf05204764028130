import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DANGER_LABELS } from '../species/labels';
import type { Species } from '../species/schema';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { DangerBadge } from './DangerBadge';
import { useGuide } from './GuideProvider';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

export const ROW_THUMBNAIL_WIDTH = 112;

interface SpeciesRowProps {
  species: Species;
  /** A line under the names, such as why the species is in this list. */
  note?: string;
  onPress(species: Species): void;
}

export function SpeciesRow({ species, note, onPress }: SpeciesRowProps): ReactElement {
  const isLocked = useGuide().isLocked(species);
  const { isLargeText } = useTheme();
  const labelParts = [species.commonName, species.scientificName, DANGER_LABELS[species.dangerLevel], note];
  return (
    <Touchable
      role="button"
      testID="species-row"
      aria-label={[...labelParts, isLocked && 'Locked'].filter(Boolean).join(', ')}
      onPress={() => onPress(species)}
      style={isLargeText ? styles.stackedRow : styles.row}
    >
      <Thumbnail asset={species.thumbnail} width={ROW_THUMBNAIL_WIDTH} isDimmed={isLocked} />
      <View style={!isLargeText && styles.text}>
        <AppText variant="speciesName" color={isLocked ? 'textSecondary' : 'text'}>
          {species.commonName}
        </AppText>
        <AppText variant="scientificName" color="textSecondary">
          {species.scientificName}
        </AppText>
        <View style={styles.badges}>
          <DangerBadge level={species.dangerLevel} />
          {isLocked && <Icon name="lock" color="textSecondary" size={16} />}
        </View>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  stackedRow: { gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  note: { marginTop: SPACING.xs },
});
