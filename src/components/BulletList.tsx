import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { TYPOGRAPHY, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BulletListProps {
  items: readonly string[];
  icon: IconName;
  iconColor?: ColorRole;
  variant?: TextVariant;
}

export function BulletList({ items, icon, iconColor = 'primary', variant = 'body' }: BulletListProps): ReactElement {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <View style={{ gap: fontSize / 2 }}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <View style={[styles.bullet, { height: lineHeight }]}>
            <Icon name={icon} color={iconColor} size={fontSize + 2} />
          </View>
          <AppText variant={variant} style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { justifyContent: 'center' },
  text: { flex: 1 },
});
