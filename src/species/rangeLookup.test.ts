import { findArea, isInRegion, isSpeciesNear } from './rangeLookup';

function createRectangle(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

describe('isSpeciesNear', () => {
  const species = { range: [createRectangle(20, -30, 24, -26), createRectangle(30, -20, 31, -19)] };

  test.each([
    ['deep inside the range', [22, -28], true],
    ['inside the second ring', [30.5, -19.5], true],
    ['48 km north of an edge', [22, -25.57], true],
    ['52 km north of an edge', [22, -25.53], false],
    ['48 km west of the closing edge', [19.51, -28], true],
    ['52 km west of the closing edge', [19.47, -28], false],
    ['40 km north and 40 km east of a corner', [24.4, -25.64], false],
    ['far west, level with an edge', [10, -26], false],
  ])('%s', (_, position, expected) => {
    expect(isSpeciesNear(species, position)).toBe(expected);
  });

  test('accepts a ring that repeats its first position', () => {
    const ring = createRectangle(20, -30, 24, -26);

    expect(isSpeciesNear({ range: [[...ring, ring[0]]] }, [19.9, -30.1])).toBe(true);
  });
});

describe('areas', () => {
  const geography = {
    region: [createRectangle(19.8, -32, 30, -20)],
    areas: [
      { id: 'ZA', kind: 'country', countryCode: 'ZA', rings: [createRectangle(20, -32, 30, -25)] },
      { id: 'BW', kind: 'country', countryCode: 'BW', rings: [createRectangle(20, -25, 30, -20)] },
      { id: 'LS', kind: 'country', countryCode: 'LS', rings: [createRectangle(27, -30, 29, -28)] },
      { id: 'ZA-NC', kind: 'province', countryCode: 'ZA', rings: [createRectangle(20, -32, 25, -24.9)] },
      { id: 'ZA-FS', kind: 'province', countryCode: 'ZA', rings: [createRectangle(25, -32, 30, -25.1)] },
    ],
  };

  test.each([
    ['the province in South Africa', [26, -27], 'ZA-FS'],
    ['the country elsewhere', [26, -22], 'BW'],
    ['an enclave rather than the country around it', [28, -29], 'LS'],
    ['the nearest province in coastal waters', [19.9, -28], 'ZA-NC'],
    ['the country where a simplified province overlaps its border', [22, -24.95], 'BW'],
    ['a province where simplification leaves a gap at the border', [27, -25.02], 'ZA-FS'],
  ])('findArea returns %s', (_, position, expectedAreaId) => {
    expect(findArea(geography, position).id).toBe(expectedAreaId);
  });

  test('findArea returns null outside the region', () => {
    expect(findArea(geography, [25, -19.9])).toBeNull();
  });

  test('isInRegion allows for 1 km of border error', () => {
    expect(isInRegion(geography, [25, -19.991])).toBe(true);
  });
});
