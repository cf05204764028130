import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../navigation/routes';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { BittenButton } from './BittenButton';
import { IconButton } from './IconButton';

export function TabHeader({ title }: { title: string }): ReactElement {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <AppText role="heading" variant={isLargeText ? 'title' : 'display'}>
        {title}
      </AppText>
      <View style={styles.actions}>
        <BittenButton />
        <IconButton icon="settings" label="About and settings" onPress={() => navigation.navigate('About')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
