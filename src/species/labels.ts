import type { Choice, ChoiceGroup, TraitGroup, TraitValues } from './choices';
import type {
  ActivityTime,
  DangerLevel,
  EncounterFrequency,
  Family,
  Photo,
  SectionName,
  Species,
  VenomType,
} from './schema';

export const DANGER_LABELS: Record<DangerLevel, string> = {
  dangerous: 'Dangerous',
  mildly_venomous: 'Mildly venomous',
  harmless: 'Harmless',
};

const VENOM_LABELS: Record<VenomType, string> = {
  neurotoxic: 'Neurotoxic',
  cytotoxic: 'Cytotoxic',
  haemotoxic: 'Haemotoxic',
  mixed: 'Mixed venom',
  none: 'No venom',
};

export const FAMILY_LABELS: Record<Family, string> = {
  Viperidae: 'Adders and vipers',
  Typhlopidae: 'Blind snakes',
  Elapidae: 'Cobras, mambas and relatives',
  Lamprophiidae: 'House, wolf and file snakes',
  Pseudaspididae: 'Mole and keeled snakes',
  Pythonidae: 'Pythons',
  Psammophiidae: 'Sand and grass snakes',
  Prosymnidae: 'Shovel-snouts',
  Pseudoxyrhophiidae: 'Slug-eaters and relatives',
  Atractaspididae: 'Stiletto and burrowing snakes',
  Leptotyphlopidae: 'Thread snakes',
  Colubridae: 'Tree snakes, egg-eaters and relatives',
};

export const SECTION_LABELS: Record<SectionName, string> = {
  identification: 'Identification',
  habitat: 'Habitat',
  behaviour: 'Behaviour',
  diet: 'Diet',
  reproduction: 'Reproduction',
  venom: 'Venom',
};

export const ENCOUNTER_LABELS: Record<EncounterFrequency, string> = {
  common: 'Often',
  uncommon: 'Sometimes',
  rare: 'Rarely',
};

export const GROUP_LABELS: Record<ChoiceGroup, string> = {
  locality: 'Where',
  colors: 'Colour',
  patterns: 'Pattern',
  lengths: 'Length',
  headShapes: 'Head shape',
  scaleTypes: 'Scale type',
  habitats: 'Habitat',
  behaviors: 'Behaviour',
};

const TRAIT_LABELS: { [Group in TraitGroup]: Record<TraitValues[Group], string> } = {
  colors: {
    black: 'Black',
    grey: 'Grey',
    brown: 'Brown',
    olive: 'Olive',
    green: 'Green',
    yellow: 'Yellow',
    red_orange: 'Red or orange',
    pink: 'Pink',
    cream: 'Cream',
  },
  patterns: {
    plain: 'Plain',
    speckled: 'Speckled',
    spotted: 'Spotted',
    blotched: 'Blotched',
    banded: 'Banded',
    striped: 'Striped',
    chevron: 'Chevrons',
  },
  lengths: {
    under_30: 'Under 30 cm',
    from_30_to_60: '30–60 cm',
    from_60_to_100: '60 cm–1 m',
    from_100_to_180: '1–1.8 m',
    over_180: 'Over 1.8 m',
  },
  headShapes: {
    distinct_triangular: 'Triangular',
    slightly_distinct: 'Slightly distinct',
    indistinct: 'No neck',
    blunt_rounded: 'Blunt',
    pointed_snout: 'Pointed snout',
    hooked_snout: 'Hooked snout',
  },
  scaleTypes: {
    smooth: 'Smooth',
    keeled: 'Keeled',
    granular: 'Granular',
    glossy_overlapping: 'Glossy',
    rough: 'Rough',
  },
  habitats: {
    forest: 'Forest',
    savanna: 'Savanna',
    grassland: 'Grassland',
    arid_desert: 'Karoo or desert',
    fynbos: 'Fynbos',
    wetland_aquatic: 'Wetland or water',
    rocky: 'Rocky',
    coastal: 'Coastal',
    urban: 'Town or garden',
  },
  behaviors: {
    spreads_hood: 'Spreads a hood',
    spits: 'Spits',
    hisses: 'Hisses',
    inflates_neck: 'Puffs up its neck',
    climbs: 'Climbs',
    swims: 'Swims',
    burrows: 'Burrows',
    plays_dead: 'Plays dead',
  },
};

export function getTraitLabel<Group extends TraitGroup>(group: Group, value: TraitValues[Group]): string {
  return TRAIT_LABELS[group][value];
}

export function getChoiceLabel(choice: Choice): string {
  if (choice.group !== 'locality') {
    return getTraitLabel(choice.group, choice.value);
  }
  const { source, areaName } = choice.value;
  return { fix: `Near me, ${areaName}`, map: `Map point, ${areaName}`, area: areaName }[source];
}

/** Joins labels into one phrase: "Brown, yellow, black". */
export function joinLabels(labels: string[]): string {
  return labels
    .map((label, index) => (index === 0 || label.startsWith('Karoo') ? label : label.toLowerCase()))
    .join(', ');
}

/** Most mild venoms are little studied, and a word such as "neurotoxic" would overstate them. */
export function formatVenom({ dangerLevel, venomType }: Species): string {
  return dangerLevel === 'mildly_venomous' ? 'Mild' : VENOM_LABELS[venomType];
}

export function formatActivityTimes(activityTimes: ActivityTime[]): string {
  if (activityTimes.length > 1) {
    return 'Day and night';
  }
  return activityTimes[0] === 'day' ? 'By day' : 'At night';
}

export function formatPhotoCaption(photo: Photo): string {
  const origin = photo.kind === 'illustration' ? 'Illustration' : `Photograph by ${photo.author}`;
  return [origin, photo.caption].filter(Boolean).join(' · ');
}
