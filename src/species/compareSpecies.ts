import { formatActivityTimes, formatVenom, GROUP_LABELS, getTraitLabel, joinLabels } from './labels';
import { BEHAVIORS, COLORS, HABITATS, HEAD_SHAPES, PATTERNS, SCALE_TYPES, type Species } from './schema';

export type SpeciesPair = [Species, Species];

export interface ComparisonRow {
  label: string;
  values: [string, string];
  isDifferent: boolean;
  /** For a length: each value as a fraction of the greater one. */
  barFractions?: [number, number];
}

const TRAIT_ORDER = {
  colors: COLORS,
  patterns: PATTERNS,
  headShapes: HEAD_SHAPES,
  scaleTypes: SCALE_TYPES,
  behaviors: BEHAVIORS,
  habitats: HABITATS,
};

/** Lists values in one fixed order, so that equal sets read the same. */
function formatTraits(species: Species, group: keyof typeof TRAIT_ORDER): string {
  const speciesValues: string[] = species[group];
  const values = TRAIT_ORDER[group].filter(value => speciesValues.includes(value));
  return joinLabels(values.map(value => getTraitLabel(group, value))) || 'Nothing distinctive';
}

function createTextRow(label: string, pair: SpeciesPair, formatValue: (species: Species) => string): ComparisonRow {
  const values: [string, string] = [formatValue(pair[0]), formatValue(pair[1])];
  return { label, values, isDifferent: values[0] !== values[1] };
}

function createLengthRow(label: string, pair: SpeciesPair, field: 'lengthAvgCm' | 'lengthMaxCm'): ComparisonRow {
  const greaterLengthCm = Math.max(pair[0][field], pair[1][field]);
  return {
    ...createTextRow(label, pair, species => `${species[field]} cm`),
    barFractions: [pair[0][field] / greaterLengthCm, pair[1][field] / greaterLengthCm],
  };
}

export function compareSpecies(pair: SpeciesPair): ComparisonRow[] {
  const traitGroups = Object.keys(TRAIT_ORDER) as (keyof typeof TRAIT_ORDER)[];
  return [
    createLengthRow('Average length', pair, 'lengthAvgCm'),
    createLengthRow('Maximum length', pair, 'lengthMaxCm'),
    ...traitGroups.map(group => createTextRow(GROUP_LABELS[group], pair, species => formatTraits(species, group))),
    createTextRow('Active', pair, species => formatActivityTimes(species.activityTimes)),
    createTextRow('Venom', pair, formatVenom),
  ];
}

/** The mistakes that people make most often. Both editions hold all of these species. */
export const COMMON_CONFUSIONS: [speciesIdA: string, speciesIdB: string][] = [
  ['boomslang', 'spotted-bush-snake'],
  ['rhombic-night-adder', 'rhombic-egg-eater'],
  ['cape-cobra', 'mole-snake'],
  ['green-mamba', 'boomslang'],
  ['rhombic-night-adder', 'herald-snake'],
  ['rinkhals', 'mozambique-spitting-cobra'],
];
