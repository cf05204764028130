import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRangeMap, RangeMap } from '../../components/RangeMap';
import { RangeNote } from '../../components/RangeNote';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import type { Species } from '../../species/schema';

export function RangeSection({ species }: { species: Species }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section title="Where it lives">
      <Touchable
        role="button"
        aria-label={describeRangeMap(species)}
        accessibilityHint="Opens the map full screen"
        onPress={() => navigation.navigate('MapViewer', { speciesId: species.id })}
      >
        <View aria-hidden>
          <RangeMap species={species} />
        </View>
      </Touchable>
      <RangeNote />
    </Section>
  );
}
