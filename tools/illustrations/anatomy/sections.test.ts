import { createTestIllustration } from '../testIllustration';
import { getBodyRadius } from './sections';
import { createSpecimen } from './specimen';

test("an adder's body loses half its width in the three radii before the vent", () => {
  const specimen = createSpecimen('puff-adder', createTestIllustration({ build: 'adder' }));
  const ventDistance = specimen.length * (1 - specimen.body.tail);

  expect(getBodyRadius(specimen, ventDistance)).toBeLessThan(getBodyRadius(specimen, ventDistance - 3) / 2);
});

test('a spined tail is thin one radius before its tip', () => {
  const specimen = createSpecimen('shovel-snout', createTestIllustration({ build: 'burrower' }));

  expect(getBodyRadius(specimen, specimen.length - 1)).toBeLessThan(0.25);
});
