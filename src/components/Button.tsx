import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  surface: { foreground: 'primary', background: 'surface' },
  destructive: { foreground: 'onEmergency', background: 'emergency' },
  text: { foreground: 'primary', background: null },
  destructiveText: { foreground: 'dangerous', background: null },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Replaces `label` for a screen reader, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} size={18} />}
      <AppText variant={size === 'small' ? 'smallStrong' : 'bodyStrong'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.medium,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg },
  small: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
