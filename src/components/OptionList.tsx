import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { getCardSurface } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A short list from which the user picks one value. */
export function OptionList<Value>({ label, options, selectedValue, onSelect }: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={[styles.option, index > 0 && styles.divided]}
        >
          <View style={styles.text}>
            <AppText variant={option.value === selectedValue ? 'bodyStrong' : 'body'}>{option.label}</AppText>
            {option.detail !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {option.detail}
              </AppText>
            )}
          </View>
          {option.value === selectedValue && <Icon name="check" color="primary" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: getCardSurface(colors),
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1 },
}));
