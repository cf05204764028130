import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { DangerSummary } from '../../components/DangerSummary';
import { Deferred } from '../../components/Deferred';
import { MarkdownText } from '../../components/MarkdownText';
import { Section } from '../../components/Section';
import { SECTION_LABELS } from '../../species/labels';
import { SECTION_NAMES, type Species } from '../../species/schema';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { DangerousLookAlikeNotice } from '../../components/DangerousLookAlikeNotice';
import { LastSightingNotice } from './LastSightingNotice';
import { NamesSection } from './NamesSection';
import { RangeSection } from './RangeSection';
import { SimilarSpeciesSection } from './SimilarSpeciesSection';
import { SizeSection } from './SizeSection';

export function SpeciesAccount({ species }: { species: Species }): ReactElement {
  return (
    <View style={styles.account}>
      <View style={styles.summary}>
        <View style={styles.names}>
          <AppText role="heading" variant="display">
            {species.commonName}
          </AppText>
          <AppText color="textSecondary">
            <AppText color="textSecondary" style={styles.scientificName}>
              {species.scientificName}
            </AppText>
            {` · ${species.family}`}
          </AppText>
        </View>
        <DangerSummary species={species} />
        <DangerousLookAlikeNotice speciesList={[species]} />
      </View>
      <Section title="Key features">
        <BulletList items={species.keyFeatures} icon="eye" />
      </Section>
      <Deferred>
        <LastSightingNotice speciesId={species.id} />
        <SizeSection species={species} />
        <RangeSection species={species} />
        {SECTION_NAMES.map(name => (
          <Section key={name} title={SECTION_LABELS[name]}>
            <MarkdownText markdown={species.sections[name]} />
          </Section>
        ))}
        <SimilarSpeciesSection species={species} />
        <NamesSection species={species} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { ...CONTENT_COLUMN, gap: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xxl },
  summary: { gap: SPACING.sm },
  names: { marginBottom: SPACING.xs },
  scientificName: { fontFamily: FONTS.italic },
});
