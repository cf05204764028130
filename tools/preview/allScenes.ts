import { GUIDE_SCENES } from './guideScenes';
import type { Scenes } from './scene';
import { SIGHTING_SCENES } from './sightingScenes';

export const ALL_SCENES: Scenes = { ...GUIDE_SCENES, ...SIGHTING_SCENES };
