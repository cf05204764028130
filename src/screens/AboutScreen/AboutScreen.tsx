import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { useGuide } from '../../components/GuideProvider';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { useBottomPadding } from '../../components/useBottomPadding';
import type { StackScreenProps } from '../../navigation/routes';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { CREDITS } from './credits';
import { ReminderSetting } from './ReminderSetting';

const EDITION_LABELS = { full: 'Full edition', reduced: 'Reduced edition' };

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { editionName, catalog, unlockedSpecies } = useGuide();
  const bottomPadding = useBottomPadding();
  const photographCount = catalog.photos.filter(photo => photo.kind === 'photograph').length;
  return (
    <Screen>
      <StackHeader title="About" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <Card>
          <View>
            <AppText variant="display" color="primary">
              Nyoka
            </AppText>
            <AppText variant="speciesName">Snakes of Southern Africa</AppText>
          </View>
          <View>
            <AppText variant="small" color="textSecondary">
              {EDITION_LABELS[editionName]} · {unlockedSpecies.length} species
            </AppText>
            <AppText variant="small" color="textSecondary">
              Content version {catalog.contentVersion}
            </AppText>
          </View>
        </Card>
        <Section title="Your list">
          <ReminderSetting />
          <AppText>
            Nyoka has no account and never goes online. Your sightings and your location stay on this device. Removing
            the app deletes the list, and a phone backup does not include it, so export it and keep the file elsewhere.
          </AppText>
        </Section>
        <Deferred>
          <Section title="How far to trust this guide">
            <AppText>
              The text is original: it is not an edition of any published book. It was written by an AI model and
              checked against the tables credited below. It has not yet been reviewed by a herpetologist or a clinician.
            </AppText>
            <AppText>
              Danger levels, colours and other traits are model-labelled, and ranges are approximate. Snakes vary more
              than any guide can show, so never touch or approach one because of what you read here.
            </AppText>
          </Section>
          <Section title="Image credits">
            <AppText>
              The illustrations are Nyoka’s own, computer-drawn from a description of each species. They are not
              photographs.
            </AppText>
            {photographCount > 0 && (
              <Button
                variant="tonal"
                label={`Photograph credits (${photographCount})`}
                onPress={() => navigation.navigate('PhotographCredits')}
              />
            )}
          </Section>
          <Section title="Sources">
            {CREDITS.map(({ subject, source }) => (
              <View key={subject} accessible>
                <AppText variant="overline" color="textSecondary">
                  {subject}
                </AppText>
                <AppText variant="small">{source}</AppText>
              </View>
            ))}
          </Section>
        </Deferred>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.xl },
});
