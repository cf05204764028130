import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getChoiceLabel } from '../species/labels';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dropLastChoice, selectChoices } from '../store/identifySlice';
import { Button } from './Button';

export function DropLastChoiceButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const dispatch = useAppDispatch();
  const lastChoice = useAppSelector(selectChoices).at(-1);
  if (!lastChoice) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon="undo-2"
      label="Drop last choice"
      accessibilityLabel={`Drop last choice: ${getChoiceLabel(lastChoice)}`}
      onPress={() => dispatch(dropLastChoice())}
      style={style}
    />
  );
}
