import { buildGeography } from './buildGeography';
import { getSurface, isRangeVisible, listAreaIdsNearRange } from './rangeCoverage';

function createSquareRange(west, south, size) {
  return [
    [
      [west, south],
      [west + size, south],
      [west + size, south + size],
      [west, south + size],
    ],
  ];
}

test.each([
  ['the country that contains a range', createSquareRange(23, -23, 0.5), ['BW']],
  ['a country 30 km away, across a long straight border', createSquareRange(19.6, -23.5, 0.1), ['BW', 'NA']],
  ['no country 70 km away', createSquareRange(19.2, -23.5, 0.1), ['NA']],
  ['a country that a range contains', createSquareRange(30, -28, 3), expect.arrayContaining(['SZ'])],
])('lists %s', (_, range, expectedAreaIds) => {
  expect(listAreaIdsNearRange(range, buildGeography().areas)).toEqual(expectedAreaIds);
});

test('only the sea snake is clipped to the sea', () => {
  expect(['yellow-bellied-sea-snake', 'puff-adder'].map(getSurface)).toEqual(['sea', 'land']);
});

test('an inland range is not visible on the sea', () => {
  expect(isRangeVisible(createSquareRange(23, -23, 1), 'sea')).toBe(false);
});

test('a range in Zambia is not visible on the region’s land', () => {
  expect(isRangeVisible(createSquareRange(25, -16.5, 1), 'land')).toBe(false);
});
