import type { z } from 'zod';
import { illustrationSchema, type Illustration } from './illustrationSchema';

type IllustrationInput = z.input<typeof illustrationSchema>;

/** The smallest valid `illustration` block, for tests. */
export const MINIMAL_ILLUSTRATION: IllustrationInput = {
  build: 'moderate',
  description: 'A plain white snake.',
  color: '#ffffff',
  belly: '#ffffff',
  images: [
    { view: 'body', caption: 'The whole body.' },
    { view: 'head', caption: 'The side of the head.' },
    { view: 'scales', caption: 'The back and belly.' },
  ],
};

export function createTestIllustration(overrides: Partial<IllustrationInput> = {}): Illustration {
  return illustrationSchema.parse({ ...MINIMAL_ILLUSTRATION, ...overrides });
}
