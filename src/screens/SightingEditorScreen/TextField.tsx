import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../sightings/formatCount';
import { SPACING } from '../../theme/metrics';
import { Field } from './Field';
import { FormInput } from './FormInput';

/** The share of `maxLength` from which the length shows. */
const LENGTH_HINT_THRESHOLD = 0.8;

interface TextFieldProps {
  label: string;
  placeholder: string;
  value: string;
  /** Longer text gets an error on saving. The input never truncates, which would silently cut pasted text. */
  maxLength: number;
  isMultiline?: boolean;
  error: string | undefined;
  onChange(text: string): void;
}

/** An optional field of free text. */
export function TextField({
  label,
  placeholder,
  value,
  maxLength,
  isMultiline = false,
  error,
  onChange,
}: TextFieldProps): ReactElement {
  const isNearLimit = value.length >= maxLength * LENGTH_HINT_THRESHOLD;
  return (
    <Field
      label={label}
      hint={isNearLimit ? `${formatNumber(value.length)} of ${formatNumber(maxLength)}` : 'Optional'}
      error={error}
    >
      <FormInput
        label={label}
        error={error}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        multiline={isMultiline}
        // Autocorrection rewrites the names of farms and reserves.
        autoCorrect={isMultiline}
        enterKeyHint={isMultiline ? undefined : 'done'}
        style={isMultiline && styles.multiline}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
