import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon, which is one glyph of a font. The control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  const box = { width: size, height: size, lineHeight: size };
  return <Lucide aria-hidden name={name} color={colors[color]} size={size} style={box} />;
}
