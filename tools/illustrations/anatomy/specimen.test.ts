import { createTestIllustration } from '../testIllustration';
import { createSpecimen } from './specimen';

function measureHead(head) {
  const { length, eyePosition, eyeRadius } = createSpecimen('mole-snake', createTestIllustration({ head })).head;
  return { snout: eyePosition * length, skull: (1 - eyePosition) * length, eye: eyeRadius * length };
}

test('snoutLength scales only the part of the head before the eye', () => {
  const [normal, shortened] = [measureHead({}), measureHead({ snoutLength: 0.7 })];

  expect(shortened.snout).toBeCloseTo(normal.snout * 0.7);
  expect(shortened.skull).toBeCloseTo(normal.skull);
  expect(shortened.eye).toBeCloseTo(normal.eye);
});
