import { findBundleErrors, MAX_BYTECODE_BYTES } from './findBundleErrors';

const catalog = {
  species: [{ id: 'berg-adder', inReducedEdition: false, mapImage: 'maps/berg_adder.webp' }],
  photos: [{ speciesId: 'berg-adder', asset: 'images/berg_adder_body.webp' }],
};
const IOS_IMAGE = 'assets/assets/content/images/berg_adder_body.webp';
const ANDROID_IMAGE = 'drawable-mdpi/assets_content_images_berg_adder_body.webp';

function findErrors(overrides) {
  const bundle = { editionName: 'reduced', bytecodeBytes: MAX_BYTECODE_BYTES, assetPaths: [] };
  return findBundleErrors({ ...bundle, ...overrides }, catalog);
}

test('accepts the thumbnail of a locked species', () => {
  expect(findErrors({ assetPaths: ['assets/assets/content/thumbnails/berg_adder.webp'] })).toEqual([]);
});

test.each([IOS_IMAGE, ANDROID_IMAGE])('reports %s in the reduced edition', assetPath => {
  expect(findErrors({ assetPaths: [assetPath] })).toEqual([
    'images/berg_adder_body.webp is bundled, but berg-adder is locked',
  ]);
});

test('reports a missing image of an unlocked species', () => {
  expect(findErrors({ editionName: 'full', assetPaths: [IOS_IMAGE] })).toEqual(['maps/berg_adder.webp is not bundled']);
});

test('reports bytecode over the limit', () => {
  expect(findErrors({ bytecodeBytes: MAX_BYTECODE_BYTES + 1 })).toEqual(['bytecodeBytes (5500001) exceeds 5500000']);
});
