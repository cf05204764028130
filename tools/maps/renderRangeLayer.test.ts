import sharp from 'sharp';
import { densifyRing } from './geometry';
import { renderRangeLayer } from './renderRangeLayer';
import { projectToPixel } from './svg';

const COASTAL_RANGE = [
  [
    [29, -28],
    [33, -28],
    [33, -32],
    [29, -32],
  ],
];
const LAND_POSITION = [30, -29];
const SEA_POSITION = [32, -31];

async function renderAlphaReader(range, surface) {
  const layer = sharp(await renderRangeLayer(range, surface));
  const { data, info } = await layer.extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  return position => {
    const [x, y] = projectToPixel(position, info).map(Math.floor);
    return data[y * info.width + x];
  };
}

test('clips a land range at the coast', async () => {
  const getAlpha = await renderAlphaReader(COASTAL_RANGE, 'land');

  expect(getAlpha(LAND_POSITION)).toBeGreaterThan(0);
  expect(getAlpha(SEA_POSITION)).toBe(0);
});

test('clips a sea range at the coast', async () => {
  const getAlpha = await renderAlphaReader(COASTAL_RANGE, 'sea');

  expect(getAlpha(SEA_POSITION)).toBeGreaterThan(0);
  expect(getAlpha(LAND_POSITION)).toBe(0);
});

test('covers the whole authored outline, including sharp corners', async () => {
  const ring = [
    [18, -21],
    [28, -22],
    [22, -23],
    [24, -30],
    [20, -24],
  ];

  const getAlpha = await renderAlphaReader([ring], 'land');

  expect(densifyRing(ring, 10).filter(position => getAlpha(position) === 0)).toEqual([]);
});

test.each([
  ['draws a locator ring around a tiny range', 0.2, true],
  ['draws no locator ring around a large range', 2, false],
])('%s', async (_, size, isRingExpected) => {
  const getAlpha = await renderAlphaReader(
    [
      [
        [22, -24],
        [22 + size, -24],
        [22 + size, -24 - size],
        [22, -24 - size],
      ],
    ],
    'land',
  );

  const transect = densifyRing(
    [
      [20, -24 - size / 2],
      [21.6, -24 - size / 2],
    ],
    2,
  );
  expect(transect.some(position => getAlpha(position) > 0)).toBe(isRingExpected);
});

test('draws a locator ring around the visible part of a range that lies mostly outside the region', async () => {
  const getAlpha = await renderAlphaReader(
    [
      [
        [15, -13],
        [16, -13],
        [16, -17.8],
        [15, -17.8],
      ],
    ],
    'land',
  );

  const transect = densifyRing(
    [
      [15.5, -18.2],
      [15.5, -19.5],
    ],
    2,
  );
  expect(transect.some(position => getAlpha(position) > 0)).toBe(true);
});
