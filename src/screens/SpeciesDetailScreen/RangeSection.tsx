import type { ReactElement } from 'react';
import { RangeMap } from '../../components/RangeMap';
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
        aria-label="Enlarge the range map"
        onPress={() => navigation.navigate('MapViewer', { speciesId: species.id })}
      >
        <RangeMap species={species} />
      </Touchable>
      <RangeNote />
    </Section>
  );
}
