import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} color="primary" size={32} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  disc: { padding: 20, borderRadius: RADIUS.full, backgroundColor: colors.primaryContainer },
  text: { maxWidth: 360, textAlign: 'center' },
}));
