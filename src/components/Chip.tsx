import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'button' | 'checkbox' | 'radio';
  onPress(): void;
  isSelected?: boolean;
  isBusy?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  role,
  onPress,
  isSelected = false,
  isBusy = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} size={16} />}
      <AppText variant="smallStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
