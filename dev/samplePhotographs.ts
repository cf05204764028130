import type { Edition } from '../src/edition';
import type { Photograph } from '../src/species/schema';

const SAMPLE_SPECIES_IDS = ['boomslang', 'cape-cobra', 'mozambique-spitting-cobra', 'puff-adder'];
const BLANK_ASSET = 'photos/blank.webp';
const BLANK_IMAGE = { uri: 'data:image/svg+xml;utf8,<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>' };

function createSamplePhotograph(speciesId: string): Photograph {
  return {
    kind: 'photograph',
    id: `sample_${speciesId}`,
    speciesId,
    asset: BLANK_ASSET,
    caption: 'Blank sample',
    description: 'A blank sample image',
    author: 'Sample Author',
    credit: 'Sample Author, CC BY 4.0, resized',
    license: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
    sourceUrl: 'https://example.org/',
    order: Number.MAX_SAFE_INTEGER,
  };
}

/** Adds blank images with sample credits, which bring out the screens that need photographs. */
export function addSamplePhotographs({ name, catalog, images }: Edition): Edition {
  return {
    name,
    catalog: { ...catalog, photos: [...catalog.photos, ...SAMPLE_SPECIES_IDS.map(createSamplePhotograph)] },
    images: { ...images, [BLANK_ASSET]: BLANK_IMAGE },
  };
}
