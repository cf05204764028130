import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';

/** The outline and fill of a card, for a control or list that looks like one. */
export function getCardSurface(colors: Colors): ViewStyle {
  return { borderRadius: RADIUS.medium, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface };
}

export function Card({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: { ...getCardSurface(colors), gap: SPACING.sm, padding: SPACING.lg },
}));
