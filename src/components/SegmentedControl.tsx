import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** Two or three exclusive choices in one pill. */
export function SegmentedControl<Value>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} color={color} size={16} />}
            <AppText variant="smallStrong" color={color}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.large, backgroundColor: colors.surfaceMuted },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
