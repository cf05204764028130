import type { Behavior, Color, Habitat, HeadShape, Pattern, Position, ScaleType } from './schema';

/** Inclusive bounds, so a snake at a boundary matches the classes on both sides. */
export const LENGTH_CLASS_BOUNDS_CM = {
  under_30: [0, 30],
  from_30_to_60: [30, 60],
  from_60_to_100: [60, 100],
  from_100_to_180: [100, 180],
  over_180: [180, Infinity],
} as const;

export type LengthClass = keyof typeof LENGTH_CLASS_BOUNDS_CM;
export const LENGTH_CLASSES = Object.keys(LENGTH_CLASS_BOUNDS_CM) as LengthClass[];

export interface TraitValues {
  colors: Color;
  patterns: Pattern;
  lengths: LengthClass;
  headShapes: HeadShape;
  scaleTypes: ScaleType;
  habitats: Habitat;
  behaviors: Behavior;
}

export type TraitGroup = keyof TraitValues;
export type TraitChoice = { [Group in TraitGroup]: { group: Group; value: TraitValues[Group] } }[TraitGroup];

/** Where the snake was seen. A position is always inside the guide's region. */
export type Locality =
  | { source: 'fix' | 'map'; position: Position; areaName: string }
  | { source: 'area'; areaId: string; areaName: string };

interface LocalityChoice {
  group: 'locality';
  value: Locality;
}

export type Choice = TraitChoice | LocalityChoice;
export type ChoiceGroup = Choice['group'];
