import { inferDateOrder } from './parseCsvDate';

test('infers the date order from a date that starts with a weekday', () => {
  expect(inferDateOrder(['Sat 14/03/2026', 'Fri 03/04/2026'])).toBe('dayFirst');
});
