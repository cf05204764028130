import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={FIXED_SIZE} />;
}

const FIXED_SIZE = { flexShrink: 0 };
