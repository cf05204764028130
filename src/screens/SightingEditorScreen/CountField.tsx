import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MAX_COUNT, MIN_COUNT } from '../../sightings/fieldRules';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Field } from './Field';
import { FormInput } from './FormInput';

interface CountFieldProps {
  value: string;
  error: string | undefined;
  onChange(text: string): void;
}

export function CountField({ value, error, onChange }: CountFieldProps): ReactElement {
  const styles = useStyles();
  const count = Number.parseInt(value, 10) || 0;

  function changeCount(step: number): void {
    onChange(String(clamp(count + step, MIN_COUNT, MAX_COUNT)));
  }

  return (
    <Field label="Count" error={error}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label="One fewer"
          isDisabled={count <= MIN_COUNT}
          onPress={() => changeCount(-1)}
          style={styles.step}
        />
        <FormInput
          label="Count"
          error={error}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="plus"
          label="One more"
          isDisabled={count >= MAX_COUNT}
          onPress={() => changeCount(1)}
          style={styles.step}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { flexDirection: 'row', gap: SPACING.sm },
  step: { width: 50, borderRadius: RADIUS.medium, backgroundColor: colors.primaryContainer },
  input: { width: 96, textAlign: 'center' },
}));
