import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { FONTS, getMaxFontScale, TYPOGRAPHY } from '../../theme/typography';
import { useFieldStyles } from './fieldStyles';

interface FormInputProps extends TextInputProps {
  label: string;
  error: string | undefined;
}

export function FormInput({ label, error, style, onBlur, ...inputProps }: FormInputProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.body.fontSize)}
      onFocus={() => setIsFocused(true)}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.active,
        error !== undefined && fieldStyles.invalid,
        styles.text,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.regular, fontSize: TYPOGRAPHY.body.fontSize },
});
