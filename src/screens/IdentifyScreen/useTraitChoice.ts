import type { TraitChoice } from '../../species/choices';
import { getChoiceLabel } from '../../species/labels';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChoices, toggleTrait } from '../../store/identifySlice';

interface TraitChoiceControl {
  label: string;
  isSelected: boolean;
  toggle(): void;
}

/** Subscribes to one choice, so that a tap renders one control and not the whole screen. */
export function useTraitChoice(choice: TraitChoice): TraitChoiceControl {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state =>
    selectChoices(state).some(({ group, value }) => group === choice.group && value === choice.value),
  );
  return { label: getChoiceLabel(choice), isSelected, toggle: () => dispatch(toggleTrait(choice)) };
}
