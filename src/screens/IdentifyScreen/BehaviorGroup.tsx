import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Section } from '../../components/Section';
import { GROUP_LABELS } from '../../species/labels';
import { BEHAVIORS, type Behavior } from '../../species/schema';
import { useTraitChoice } from './useTraitChoice';

function BehaviorChip({ behavior }: { behavior: Behavior }): ReactElement {
  const { label, isSelected, toggle } = useTraitChoice({ group: 'behaviors', value: behavior });
  return (
    <Chip
      role="checkbox"
      label={label}
      icon={isSelected ? 'check' : undefined}
      isSelected={isSelected}
      onPress={toggle}
    />
  );
}

export function BehaviorGroup(): ReactElement {
  return (
    <Section title={GROUP_LABELS.behaviors} hint="A snake that looks dead can still bite.">
      <ChipRow>
        {BEHAVIORS.map(behavior => (
          <BehaviorChip key={behavior} behavior={behavior} />
        ))}
      </ChipRow>
    </Section>
  );
}
