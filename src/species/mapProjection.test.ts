import { isOnMap, MAP_ASPECT_RATIO, projectToMap, unprojectFromMap } from './mapProjection';

test('projects the north-west corner to the top left', () => {
  expect(projectToMap([10.5, -15])).toEqual({ x: 0, y: 0 });
});

test('projects the south-east corner to the bottom right', () => {
  expect(projectToMap([38, -36])).toEqual({ x: 1, y: 1 });
});

test('unprojects a projected position to itself', () => {
  expect(unprojectFromMap(projectToMap([18.42, -33.93]))).toEqual([expect.closeTo(18.42), expect.closeTo(-33.93)]);
});

test('has equal horizontal and vertical scales at 24° S', () => {
  const start = projectToMap([24, -24]);
  const end = projectToMap([24 + 1 / Math.cos((24 * Math.PI) / 180), -25]);

  expect(((end.x - start.x) * MAP_ASPECT_RATIO) / (end.y - start.y)).toBeCloseTo(1, 1);
});

test.each([
  [18.42, -33.93, true],
  [10, -25, false],
  [39, -25, false],
  [25, -14, false],
  [25, -37, false],
])('isOnMap([%d, %d]) is %s', (longitude, latitude, expected) => {
  expect(isOnMap([longitude, latitude])).toBe(expected);
});
