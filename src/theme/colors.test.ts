import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from './colors';

const SURFACES: ColorRole[] = ['background', 'surface', 'surfaceMuted'];
const CONTAINERS: ColorRole[] = [
  'primaryContainer',
  'dangerousContainer',
  'mildlyVenomousContainer',
  'harmlessContainer',
];

const TEXT_BACKGROUNDS: Partial<Record<ColorRole, ColorRole[]>> = {
  text: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, 'primaryContainer'],
  primary: [...SURFACES, ...CONTAINERS],
  dangerous: [...SURFACES, 'dangerousContainer'],
  mildlyVenomous: [...SURFACES, 'mildlyVenomousContainer'],
  harmless: [...SURFACES, 'harmlessContainer'],
  onPrimary: ['primary'],
  onEmergency: ['emergency'],
  onImageBackdrop: ['imageBackdrop'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([foreground, backgrounds]) =>
  backgrounds.map(background => [foreground as ColorRole, background]),
);

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('has 4.5:1 contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('has 3:1 contrast for an outline on %s', background => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test('keeps a black snake visible on the image backdrop', () => {
    expect(getContrastRatio('#000000', colors.imageBackdrop)).toBeGreaterThanOrEqual(7);
  });
});
