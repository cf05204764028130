import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/metrics';

export function SpeciesCount({ count }: { count: number }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.count}>
      {count} species
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { padding: SPACING.xl, textAlign: 'center' },
});
