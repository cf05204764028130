import fc from 'fast-check';
import { parseCoordinate, parseCoordinatePair } from './parseCoordinate';

describe('parseCoordinate', () => {
  test.each([
    ['-33.9249', 'latitude', -33.9249],
    ['\u221233.9249', 'latitude', -33.9249],
    ['-33,9249', 'latitude', -33.9249],
    ['33.9249 S', 'latitude', -33.9249],
    [' s 33.9249° ', 'latitude', -33.9249],
    ['-33.9249 S', 'latitude', -33.9249],
    ['24°59\'42"S', 'latitude', -24.995],
    ['S24 59 42', 'latitude', -24.995],
    ['-24:59:42', 'latitude', -24.995],
    ['31°35’33”E', 'longitude', 31.5925],
    ["34°26.7036' S", 'latitude', -34.44506],
    ["-0°30'", 'latitude', -0.5],
    ['18.4 W', 'longitude', -18.4],
    ['-3.24249E+01', 'latitude', -32.4249],
    ['-90', 'latitude', -90],
    ['180', 'longitude', 180],
  ] as const)('reads %s as %s %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toBe(expected);
  });

  test.each([
    '',
    '-',
    '18.4x',
    "24°61'S",
    '24°59\'60"S',
    '24°59.5\'30"S',
    '100',
    '90.0001',
    '-33.9 N',
    '33.9 E',
    'S 33.9 S',
    '24 31',
    '1.2.3',
    '0x10',
    'Infinity',
    '-24.995, 31.5925',
  ])('rejects %j as a latitude', text => {
    expect(parseCoordinate(text, 'latitude')).toBeNull();
  });

  test('reads back every longitude that JavaScript prints', () => {
    fc.assert(
      fc.property(fc.double({ min: -180, max: 180, noNaN: true }), lng => {
        expect(parseCoordinate(String(lng), 'longitude')).toBe(lng + 0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parseCoordinatePair', () => {
  test.each([
    '-24.995, 31.5925',
    '-24.995,31.5925',
    '-24.995 31.5925',
    '(-24.995, 31.5925)',
    '-24,995; 31,5925',
    '-24,995, 31,5925',
    '24°59\'42.0"S 31°35\'33.0"E',
    'S24.995 E31.5925',
    '31.5925 E, 24.995 S',
  ])('reads %s', text => {
    expect(parseCoordinatePair(text)).toEqual({ lat: -24.995, lng: 31.5925 });
  });

  test.each(['-24,995', '-24,99', '-24, 99', '24 59', '24° 59\' 42" S', '24° 30.5', '-24.995', '-24.995, 200'])(
    'finds no pair in %s',
    text => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});
