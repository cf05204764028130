import { formatCount } from './formatCount';

test.each([
  [0, '0 rows'],
  [1, '1 row'],
  [999, '999 rows'],
  [50_000, '50,000 rows'],
])('formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'row')).toBe(expected);
});
