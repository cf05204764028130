import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DANGER_TONES, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { foreground: 'text', background: 'surfaceMuted', icon: 'info' },
  success: { foreground: 'primary', background: 'primaryContainer', icon: 'circle-check' },
  warning: { ...DANGER_TONES.mildly_venomous, icon: 'circle-alert' },
  danger: { ...DANGER_TONES.dangerous, icon: 'triangle-alert' },
} as const satisfies Record<string, Tone & { icon: IconName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  /** For a notice that answers an action: a screen reader speaks it when it appears. */
  isAlert?: boolean;
  /** Small buttons, in the `surface` or `text` variant. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, title, message, icon, isAlert = false, actions, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, icon: toneIcon } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? toneIcon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="smallStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText variant="small">{message}</AppText>}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.medium },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
