import type { Color, DangerLevel } from '../species/schema';

export const LIGHT_COLORS = {
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EBDD',
  divider: '#E3DDCD',
  outline: '#7E8275',
  text: '#1D231C',
  textSecondary: '#5C6357',
  primary: '#24503A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEADF',
  dangerous: '#A3211A',
  dangerousContainer: '#FBE3DF',
  mildlyVenomous: '#7A4E00',
  mildlyVenomousContainer: '#FBEBC8',
  harmless: '#24603C',
  harmlessContainer: '#DFEFDF',
  emergency: '#A3211A',
  onEmergency: '#FFFFFF',
  imageBackdrop: '#EFE8D8',
  onImageBackdrop: '#3C4238',
  scrim: '#14181480',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  background: '#141814',
  surface: '#1E241E',
  surfaceMuted: '#272E26',
  divider: '#333B32',
  outline: '#76806F',
  text: '#ECEFE6',
  textSecondary: '#A9B1A3',
  primary: '#9CCFAE',
  onPrimary: '#10281A',
  primaryContainer: '#26402F',
  dangerous: '#FFB4A9',
  dangerousContainer: '#4A1814',
  mildlyVenomous: '#F2C66B',
  mildlyVenomousContainer: '#40300C',
  harmless: '#9CD6AE',
  harmlessContainer: '#1C3A27',
  emergency: '#C0342A',
  onEmergency: '#FFFFFF',
  // Light in both themes, so that a black snake stays visible.
  imageBackdrop: '#CFC8B8',
  onImageBackdrop: '#2A2F27',
  scrim: '#000000A6',
};

export interface Tone {
  foreground: ColorRole;
  background: ColorRole;
}

export const DANGER_TONES: Record<DangerLevel, Tone> = {
  dangerous: { foreground: 'dangerous', background: 'dangerousContainer' },
  mildly_venomous: { foreground: 'mildlyVenomous', background: 'mildlyVenomousContainer' },
  harmless: { foreground: 'harmless', background: 'harmlessContainer' },
};

/** The base map is light in both themes, so its overlays have one palette. */
export const MAP_COLORS = {
  range: { dangerous: '#B5281E', mildly_venomous: '#A86A00', harmless: '#24703F' },
  fix: '#1663C7',
  marker: '#24503A',
  markerOutline: '#FFFFFF',
};

export const SWATCH_COLORS: Record<Color, string> = {
  black: '#1C1A17',
  grey: '#8B8D88',
  brown: '#77502E',
  olive: '#6E7035',
  green: '#55992F',
  yellow: '#E0B53C',
  red_orange: '#D4562A',
  pink: '#E5A79E',
  cream: '#F3E9CF',
};
