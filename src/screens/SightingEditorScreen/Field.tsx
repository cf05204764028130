import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

interface FieldProps extends PropsWithChildren {
  label: string;
  /** A short remark beside the label. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <AppText variant="smallStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="circle-alert" color="dangerous" size={18} />
          <AppText variant="small" color="dangerous" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
