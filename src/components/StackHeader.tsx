import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  onBack(): void;
}

/** `children` are the actions on the right. */
export function StackHeader({ title, onBack, children }: StackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
