import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  hint: { marginTop: -SPACING.sm },
});
