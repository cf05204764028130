import { formatElapsedTime, formatSpokenCoordinates } from './formatters';

test('names the hemispheres in words', () => {
  expect(formatSpokenCoordinates(-33.9249, 18.4241)).toEqual(['33.92490° South', '18.42410° East']);
});

test.each([
  [-1, 'just now'],
  [0.5, 'just now'],
  [59, '59 min ago'],
  [125, '2 h 5 min ago'],
  [3 * 24 * 60, '3 days ago'],
])('formats %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatElapsedTime(minutes * 60_000)).toBe(expectedText);
});
