import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws a disc behind the icon, for a button that lies over an image. */
  isRaised?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, isRaised, isDisabled, style }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised, style]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  raised: { backgroundColor: colors.surface, boxShadow: '0 1px 4px #00000030' },
}));
