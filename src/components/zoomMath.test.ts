import { fitContent, getDoubleTapTransform, IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoomMath';

const layout = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 300 } };
const center = { x: 200, y: 400 };

test('fits content to the height of a wide viewport', () => {
  expect(fitContent({ width: 800, height: 300 }, 4 / 3)).toEqual({ width: 400, height: 300 });
});

test('keeps the focal point under the fingers', () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 400 }, layout)).toMatchObject({ x: -100, scale: 2 });
});

test.each([
  [0.2, 1],
  [100, 5],
])('limits a scale change of %d to a scale of %d', (scaleChange, expectedScale) => {
  expect(zoomTransform(IDENTITY_TRANSFORM, scaleChange, center, layout).scale).toBe(expectedScale);
});

test("stops a pan at the content's edge", () => {
  expect(panTransform({ x: 0, y: 0, scale: 2 }, 1000, 1000, layout)).toEqual({ x: 200, y: 0, scale: 2 });
});

test('zooms out on a double tap when zoomed in', () => {
  expect(getDoubleTapTransform({ x: 50, y: 0, scale: 3 }, center, layout)).toEqual(IDENTITY_TRANSFORM);
});
