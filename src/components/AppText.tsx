import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));
