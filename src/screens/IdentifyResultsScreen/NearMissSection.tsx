import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { Section } from '../../components/Section';
import { SpeciesRow } from '../../components/SpeciesRow';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import { describeNearMiss, listCandidateNames } from '../../species/describeIdentification';
import type { NearMiss } from '../../species/identifySpecies';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

const COLLAPSED_COUNT = 4;

/** While the list is collapsed, the species without a row are still named. */
export function NearMissSection({ nearMisses }: { nearMisses: NearMiss[] }): ReactElement | null {
  const styles = useStyles();
  const openSpecies = useOpenSpecies();
  const [isExpanded, setIsExpanded] = useState(false);
  if (nearMisses.length === 0) {
    return null;
  }
  const rowCount = isExpanded ? nearMisses.length : COLLAPSED_COUNT;
  const collapsedNearMisses = nearMisses.slice(rowCount);

  return (
    <View testID="near-misses" style={styles.section}>
      <Section title="Dangerous near matches" hint="With one wrong answer, it could be any of these.">
        <Deferred>
          <View>
            {nearMisses.slice(0, rowCount).map(nearMiss => (
              <SpeciesRow
                key={nearMiss.species.id}
                species={nearMiss.species}
                note={describeNearMiss(nearMiss)}
                onPress={openSpecies}
              />
            ))}
          </View>
          {collapsedNearMisses.length > 0 && (
            <>
              <AppText variant="small">Also: {listCandidateNames(collapsedNearMisses)}.</AppText>
              <Button variant="tonal" label={`Show all ${nearMisses.length}`} onPress={() => setIsExpanded(true)} />
            </>
          )}
        </Deferred>
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { marginTop: SPACING.lg, paddingTop: SPACING.lg, borderTopWidth: 2, borderTopColor: colors.dangerous },
}));
