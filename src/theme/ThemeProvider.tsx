import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const MIN_WIDE_WIDTH = 700;
const MAX_SHORT_HEIGHT = 480;
const MIN_LARGE_FONT_SCALE = 1.4;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** A tablet, or a phone held sideways. */
  isWide: boolean;
  /** A phone held sideways, where bars must be low and content goes side by side. */
  isShort: boolean;
  /** The user's text size is so large that side-by-side layouts must stack. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isWide: false,
  isShort: false,
  isLargeText: false,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isShort = height <= MAX_SHORT_HEIGHT && width > height;
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const theme = { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isWide, isShort, isLargeText };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
