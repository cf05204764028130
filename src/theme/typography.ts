import type { TextStyle } from 'react-native';

/** Each name is both the font's file name, which Android resolves, and its PostScript name, which iOS resolves. */
export const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 24 },
  speciesName: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 22 },
  large: { fontFamily: FONTS.regular, fontSize: 19, lineHeight: 27 },
  largeStrong: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  scientificName: { fontFamily: FONTS.italic, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Titles start large, so they scale less, as both platforms' own titles do. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= TYPOGRAPHY.title.fontSize ? 1.5 : 2;
}

/** For the tab labels and "Bitten?", which must each stay on the one row of their bar. */
export const MAX_BAR_FONT_SCALE = 1.3;
