import { createSpecimen } from '../anatomy/specimen';
import { createScene } from '../scenes';
import { createTestIllustration } from '../testIllustration';
import { renderScene } from './renderScene';

const SIZE = { width: 64, height: 48, supersampling: 1 };

async function renderPixels(view, overrides = {}) {
  const specimen = createSpecimen('mole-snake', createTestIllustration(overrides));
  return (await renderScene(specimen, createScene(specimen, view), SIZE)).raw().toBuffer();
}

test('renders the same pixels from the same data', async () => {
  const overrides = { layers: [{ type: 'speckles', color: '#000000' }] };

  expect(await renderPixels('head', overrides)).toEqual(await renderPixels('head', overrides));
});

test('draws the snake in its own color on a transparent background', async () => {
  const pixels = await renderPixels('body', { color: '#c02010', belly: '#c02010' });

  const opaqueOffsets = [...pixels.keys()].filter(offset => offset % 4 === 0 && pixels[offset + 3] === 255);
  expect(pixels[3]).toBe(0);
  expect(opaqueOffsets.length).toBeGreaterThan(SIZE.width * SIZE.height * 0.08);
  expect(opaqueOffsets.filter(offset => pixels[offset] < pixels[offset + 1])).toEqual([]);
});

test('draws the tongue in its own color', async () => {
  const countRedPixels = pixels =>
    [...pixels.keys()].filter(offset => offset % 4 === 0 && pixels[offset] > pixels[offset + 1] + 80).length;
  const tongue = { color: '#ff0000', tip: '#ff0000' };

  expect(countRedPixels(await renderPixels('head'))).toBe(0);
  expect(countRedPixels(await renderPixels('head', { head: { tongue } }))).toBeGreaterThan(0);
});
