import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, is at least 44 points square, and dims when pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
