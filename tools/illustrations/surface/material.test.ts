import { createSpecimen } from '../anatomy/specimen';
import { createTestIllustration } from '../testIllustration';
import { createPatternPainter } from './material';
import { SurfaceSample } from './surfaceSample';

const BLACK = '#000000';
const REGULAR_BLACK_FIGURE = { color: BLACK, irregularity: 0 };
const ZERO_CENTER_OFFSETS = { centerOffsetX: 0, centerOffsetY: 0, centerOffsetAlong: 0, centerOffsetAcross: 0 };

/** Returns a function that tells whether a white snake is painted dark at a location. */
function createProbe(overrides) {
  const paint = createPatternPainter(createSpecimen('mole-snake', createTestIllustration(overrides)));
  return location => {
    const sample = Object.assign(new SurfaceSample(), ZERO_CENTER_OFFSETS, { x: 8, across: 0 }, location);
    paint(sample);
    return sample.red < 0.5;
  };
}

test('draws as many bands as `count`', () => {
  const isDark = createProbe({ layers: [{ type: 'bands', ...REGULAR_BLACK_FIGURE, count: 12 }] });

  const values = Array.from({ length: 600 }, (_, index) => isDark({ along: index / 600 }));

  expect(values.filter((value, index) => value && !values[index - 1])).toHaveLength(12);
});

test('points chevrons toward the tail', () => {
  const isDark = createProbe({
    layers: [{ type: 'chevrons', ...REGULAR_BLACK_FIGURE, count: 10, width: 0.2, slant: 1 }],
  });

  expect([isDark({ along: 0.55 }), isDark({ along: 0.52, across: 0.3 }), isDark({ along: 0.58, across: 0.3 })]).toEqual(
    [true, true, false],
  );
});

test('draws a stripe at `at` on both sides', () => {
  const isDark = createProbe({ layers: [{ type: 'stripe', ...REGULAR_BLACK_FIGURE, at: 0.5, width: 0.1 }] });

  expect([isDark({ across: 0.5 }), isDark({ across: 0.5, side: -1 }), isDark({ across: 0.3 })]).toEqual([
    true,
    true,
    false,
  ]);
});

test('alternates staggered blotches between the sides', () => {
  const isDark = createProbe({
    layers: [{ type: 'blotches', ...REGULAR_BLACK_FIGURE, count: 10, at: 0.4, width: 0.3, stagger: 0.5 }],
  });

  expect([-1, 1].map(side => isDark({ along: 0.55, across: 0.4, side }))).toEqual([true, false]);
});

test('limits a layer to its `along` span', () => {
  const isDark = createProbe({ layers: [{ type: 'wash', color: BLACK, along: [0.8, 1] }] });

  expect([0.7, 0.9].map(along => isDark({ along }))).toEqual([false, true]);
});

test('paints head marks over layers', () => {
  const isDark = createProbe({
    layers: [{ type: 'wash', color: BLACK }],
    headMarks: [{ type: 'lips', color: '#ffffff' }],
  });

  expect([0.4, 0.92].map(y => isDark({ x: 0.4, y, along: -0.02 }))).toEqual([true, false]);
});

test('draws a whole band whose center is inside the `along` span', () => {
  const isDark = createProbe({
    layers: [{ type: 'bands', ...REGULAR_BLACK_FIGURE, count: 10, width: 0.8, along: [0, 0.56] }],
  });

  expect([0.58, 0.65].map(along => isDark({ along }))).toEqual([true, false]);
});
