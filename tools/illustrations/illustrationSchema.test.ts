import { z } from 'zod';
import { illustrationSchema } from './illustrationSchema';
import { listSpeciesImages } from './listImages';
import { createTestIllustration, MINIMAL_ILLUSTRATION } from './testIllustration';

const { images } = MINIMAL_ILLUSTRATION;
const YOUNG_FORM = { young: { description: 'A spotted young snake.' } };
const YOUNG_IMAGE = { view: 'headTop', form: 'young', caption: 'The young are spotted.' } as const;

test.each([
  ['a color that is not hex', { color: 'brown' }, 'quoted hex color'],
  ['an unknown key', { head: { shap: 'viper' } }, '"shap"'],
  ['a reversed span', { layers: [{ type: 'wash', color: '#000000', along: [0.8, 0.2] }] }, 'start < end'],
  ['bands without a count', { layers: [{ type: 'bands', color: '#000000' }] }, 'layers[0].count'],
  ['a missing required view', { images: images.slice(0, 2) }, 'No image has view "scales"'],
  ['a first image that is not the body', { images: [...images].reverse() }, 'first image must have view "body"'],
  ['a repeated image', { images: [...images, images[1]] }, 'Duplicate image "head"'],
  ['an undefined form', { images: [...images, YOUNG_IMAGE] }, 'Form "young" is not defined'],
  ['a form that no image shows', { forms: YOUNG_FORM }, 'No image shows form "young"'],
  ['the word that the app adds', { description: 'Illustration of a snake.' }, 'Omit "Illustration"'],
])('rejects %s', (_, overrides, expectedMessage) => {
  const { error } = illustrationSchema.safeParse({ ...MINIMAL_ILLUSTRATION, ...overrides });

  expect(z.prettifyError(error!)).toContain(expectedMessage);
});

test("names and describes a form's image from its form and view", () => {
  const illustration = createTestIllustration({ forms: YOUNG_FORM, images: [...images, YOUNG_IMAGE] });

  expect(listSpeciesImages('mole-snake', illustration)[3]).toEqual({
    name: 'young_head_top',
    asset: 'images/mole_snake_young_head_top.webp',
    caption: 'The young are spotted.',
    description: 'The head, from above. A spotted young snake.',
  });
});
