import type { HeadShapeName } from '../../illustrationSchema';
import { BURROWER_HEAD_SHAPES } from './burrowers';
import { COLUBRID_HEAD_SHAPES } from './colubrids';
import { FRONT_FANGED_HEAD_SHAPES } from './frontFanged';
import type { HeadShape } from './headShape';
import { PYTHON_HEAD_SHAPES } from './pythons';

export const HEAD_SHAPE_PRESETS: Record<HeadShapeName, HeadShape> = {
  ...FRONT_FANGED_HEAD_SHAPES,
  ...COLUBRID_HEAD_SHAPES,
  ...PYTHON_HEAD_SHAPES,
  ...BURROWER_HEAD_SHAPES,
};
