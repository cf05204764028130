import { GUIDE_SCENES } from './guideScenes';
import type { Scenes } from './scene';

export const ALL_SCENES: Scenes = { ...GUIDE_SCENES };
