import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { FAMILY_LABELS } from '../../species/labels';
import type { Species } from '../../species/schema';

export function NamesSection({ species }: { species: Species }): ReactElement {
  const entries = [
    { label: 'Also called', text: species.altNames.join(', '), variant: 'small' },
    { label: 'Other scientific names', text: species.synonyms.join(', '), variant: 'scientificName' },
    { label: 'Family', text: `${species.family}: ${FAMILY_LABELS[species.family].toLowerCase()}`, variant: 'small' },
  ] as const;
  return (
    <Section title="Names">
      {entries
        .filter(({ text }) => text !== '')
        .map(({ label, text, variant }) => (
          <View key={label} accessible>
            <AppText variant="overline" color="textSecondary">
              {label}
            </AppText>
            <AppText variant={variant}>{text}</AppText>
          </View>
        ))}
    </Section>
  );
}
