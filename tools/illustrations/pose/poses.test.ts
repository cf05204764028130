import minBy from 'lodash/minBy';
import { BUILDS } from '../anatomy/builds';
import { getSection } from '../anatomy/sections';
import { createSpecimen } from '../anatomy/specimen';
import { BUILD_NAMES, POSE_NAMES } from '../illustrationSchema';
import { createTestIllustration } from '../testIllustration';
import { createArchedSpine, createRearedSpine, createRestingSpine } from './poses';
import { getFrame } from './spine';

const NODE_SPACING = 0.5;
/** Parts nearer than this along the body are neighbors, not separate coils. */
const NEIGHBOR_DISTANCE = 5;

function listNodes(specimen, spine) {
  return Array.from({ length: Math.floor(specimen.length / NODE_SPACING) }, (_, index) => {
    const { halfWidth, upperHeight, lowerHeight } = getSection(specimen, index * NODE_SPACING);
    return { ...getFrame(spine, index * NODE_SPACING), halfWidth, halfHeight: (upperHeight + lowerHeight) / 2 };
  });
}

/** Returns the least separation of two coils, where 1 means that they touch. */
function getLeastSeparation(nodes) {
  const separations = nodes.map((first, index) =>
    nodes.slice(index + NEIGHBOR_DISTANCE / NODE_SPACING).map(second => {
      const [x, y, z] = first.center.map((value, axis) => value - second.center[axis]);
      return Math.hypot(
        Math.hypot(x, y) / (first.halfWidth + second.halfWidth),
        z / (first.halfHeight + second.halfHeight),
      );
    }),
  );
  return Math.min(...separations.flat());
}

/** Returns the least bend radius in half widths. Below 1, the inside of the bend folds. */
function getLeastBendRadius(nodes) {
  return Math.min(
    ...nodes.slice(1).map((node, index) => {
      const turn = Math.hypot(...node.tangent.map((value, axis) => value - nodes[index].tangent[axis]));
      return NODE_SPACING / turn / node.halfWidth;
    }),
  );
}

function findThickestBuild(pose) {
  return minBy(
    BUILD_NAMES.filter(build => BUILDS[build].poses.includes(pose)),
    build => BUILDS[build].slenderness,
  );
}

test.each(POSE_NAMES)('the %s pose neither intersects itself nor pinches on its thickest build', pose => {
  const specimen = createSpecimen(pose, createTestIllustration({ build: findThickestBuild(pose), pose }));
  const nodes = listNodes(specimen, createRestingSpine(specimen));

  expect(getLeastSeparation(nodes)).toBeGreaterThan(0.88);
  expect(getLeastBendRadius(nodes)).toBeGreaterThan(1.15);
});

test.each(['cobra', 'mamba', 'stout'] as const)('a reared %s does not intersect itself', build => {
  const specimen = createSpecimen(build, createTestIllustration({ build }));

  expect(getLeastSeparation(listNodes(specimen, createRearedSpine(specimen)))).toBeGreaterThan(0.88);
});

test('another seed gives another pose', () => {
  const [first, second] = [1, 2].map(seed =>
    createRestingSpine(createSpecimen('mole-snake', createTestIllustration({ pose: 'wave', seed }))),
  );

  expect(first.coordinates).not.toEqual(second.coordinates);
});

test('refuses a looped pose for a body too thick to cross itself', () => {
  expect(() => createSpecimen('puff-adder', createTestIllustration({ build: 'adder', pose: 'loop' }))).toThrow(
    'puff-adder: pose "loop" needs a slenderness of at least 22',
  );
});

test('the arched pose has the snout on the ground and the neck above it', () => {
  const specimen = createSpecimen('stiletto', createTestIllustration({ build: 'burrower' }));
  const spine = createArchedSpine(specimen);

  expect(Math.abs(getFrame(spine, 0).center[2])).toBeLessThan(0.4);
  expect(getFrame(spine, specimen.head.length * 2).center[2]).toBeGreaterThan(3);
});
