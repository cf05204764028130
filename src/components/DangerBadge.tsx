import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DANGER_LABELS } from '../species/labels';
import type { DangerLevel } from '../species/schema';
import { DANGER_TONES } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const DANGER_ICONS: Record<DangerLevel, IconName> = {
  dangerous: 'triangle-alert',
  mildly_venomous: 'circle-alert',
  harmless: 'leaf',
};

export function DangerBadge({ level }: { level: DangerLevel }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = DANGER_TONES[level];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={DANGER_ICONS[level]} color={foreground} size={13} />
      <AppText variant="label" color={foreground} style={styles.label}>
        {DANGER_LABELS[level]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  label: { flexShrink: 1 },
});
