import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/Button';
import { useGuide } from '../../components/GuideProvider';
import { Section } from '../../components/Section';
import { SpeciesRow } from '../../components/SpeciesRow';
import { useOpenCompare } from '../../components/useOpenCompare';
import { useOpenSpecies } from '../../components/useOpenSpecies';
import type { Species } from '../../species/schema';
import { SPACING } from '../../theme/metrics';

const COLLAPSED_COUNT = 5;

export function SimilarSpeciesSection({ species }: { species: Species }): ReactElement {
  const { getSpecies, isLocked } = useGuide();
  const openSpecies = useOpenSpecies();
  const openCompare = useOpenCompare();
  const [isExpanded, setIsExpanded] = useState(false);
  const lookAlikes = species.similarSpeciesIds.map(getSpecies);
  const shownLookAlikes = isExpanded ? lookAlikes : lookAlikes.slice(0, COLLAPSED_COUNT);

  return (
    <Section title="Similar species">
      {shownLookAlikes.map(lookAlike => (
        <Card key={lookAlike.id} style={styles.card}>
          <SpeciesRow species={lookAlike} onPress={openSpecies} />
          <AppText variant="small">{species.tellApartNotes[lookAlike.id]}</AppText>
          {!isLocked(lookAlike) && (
            <Button
              variant="tonal"
              size="small"
              icon="columns-2"
              label="Compare"
              accessibilityLabel={`Compare with ${lookAlike.commonName}`}
              onPress={() => openCompare({ A: species.id, B: lookAlike.id })}
              style={styles.compare}
            />
          )}
        </Card>
      ))}
      {shownLookAlikes.length < lookAlikes.length && (
        <Button
          variant="text"
          label={`Show all ${lookAlikes.length} similar species`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, paddingTop: 6 },
  compare: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
