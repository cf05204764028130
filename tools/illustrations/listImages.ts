import { HEAD_SHAPES, PATTERNS, SCALE_TYPES, type AssetPath } from '../../src/species/schema';
import type { IllustrationImage } from '../content/illustrationLibrary';
import { getImageName, type Illustration, type ImageEntry, type ViewName } from './illustrationSchema';

const VIEW_DESCRIPTIONS: Record<ViewName, string> = {
  body: 'The whole snake.',
  head: 'The head, from the side.',
  scales: 'A close view of the back, with the belly below it.',
  headTop: 'The head, from above.',
  hood: 'The snake reared up with its hood spread, from the front.',
  inflated: 'The head and neck with the throat puffed up.',
  gape: 'The head with the mouth open.',
  arched: 'The neck arched, with the snout pressed to the ground.',
};

function getFileStem(speciesId: string): string {
  return speciesId.replaceAll('-', '_');
}

export function getImageAsset(speciesId: string, image: ImageEntry): AssetPath {
  return `images/${getFileStem(speciesId)}_${getImageName(image)}.webp`;
}

/** Lists a species' images in carousel order. The first shows the whole snake. */
export function listSpeciesImages(speciesId: string, illustration: Illustration): IllustrationImage[] {
  return illustration.images.map(image => {
    const { description } = image.form ? illustration.forms[image.form] : illustration;
    return {
      name: getImageName(image),
      asset: getImageAsset(speciesId, image),
      caption: image.caption,
      description: `${VIEW_DESCRIPTIONS[image.view]} ${description}`,
    };
  });
}

export function getThumbnailAsset(speciesId: string): AssetPath {
  return `thumbnails/${getFileStem(speciesId)}.webp`;
}

export function getTraitAsset(trait: 'head_shape' | 'scale_type' | 'pattern', value: string): AssetPath {
  return `traits/${trait}_${value}.webp`;
}

export function listTraitAssets(): AssetPath[] {
  return [
    ...HEAD_SHAPES.map(value => getTraitAsset('head_shape', value)),
    ...SCALE_TYPES.map(value => getTraitAsset('scale_type', value)),
    ...PATTERNS.map(value => getTraitAsset('pattern', value)),
  ];
}
