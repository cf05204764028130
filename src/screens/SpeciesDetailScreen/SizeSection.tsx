import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { ENCOUNTER_LABELS, formatActivityTimes } from '../../species/labels';
import type { Species } from '../../species/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { LengthDiagram } from './LengthDiagram';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={factStyles.fact}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

export function SizeSection({ species }: { species: Species }): ReactElement {
  const styles = useStyles();
  return (
    <Section title="Size and habits">
      <Card style={styles.card}>
        <View style={styles.facts}>
          <Fact label="Average" value={`${species.lengthAvgCm} cm`} />
          <Fact label="Maximum" value={`${species.lengthMaxCm} cm`} />
        </View>
        <LengthDiagram averageCm={species.lengthAvgCm} maxCm={species.lengthMaxCm} />
        <View style={[styles.facts, styles.divided]}>
          <Fact label="Active" value={formatActivityTimes(species.activityTimes)} />
          <Fact label="Seen" value={ENCOUNTER_LABELS[species.encounterFrequency]} />
        </View>
      </Card>
    </Section>
  );
}

const factStyles = StyleSheet.create({
  fact: { flexGrow: 1, minWidth: '48%' },
});

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  divided: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
