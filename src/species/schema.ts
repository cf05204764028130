export const DANGER_LEVELS = ['dangerous', 'mildly_venomous', 'harmless'] as const;
export const VENOM_TYPES = ['neurotoxic', 'cytotoxic', 'haemotoxic', 'mixed', 'none'] as const;
export const HEAD_SHAPES = [
  'distinct_triangular',
  'slightly_distinct',
  'indistinct',
  'blunt_rounded',
  'pointed_snout',
  'hooked_snout',
] as const;
export const SCALE_TYPES = ['smooth', 'keeled', 'granular', 'glossy_overlapping', 'rough'] as const;
export const HABITATS = [
  'forest',
  'savanna',
  'grassland',
  'arid_desert',
  'fynbos',
  'wetland_aquatic',
  'rocky',
  'coastal',
  'urban',
] as const;
export const COLORS = ['black', 'grey', 'brown', 'olive', 'green', 'yellow', 'red_orange', 'pink', 'cream'] as const;
export const PATTERNS = ['plain', 'speckled', 'spotted', 'blotched', 'banded', 'striped', 'chevron'] as const;
export const BEHAVIORS = [
  'spreads_hood',
  'spits',
  'hisses',
  'inflates_neck',
  'climbs',
  'swims',
  'burrows',
  'plays_dead',
] as const;
export const ACTIVITY_TIMES = ['day', 'night'] as const;
/** Ordered from the most to the least often met. */
export const ENCOUNTER_FREQUENCIES = ['common', 'uncommon', 'rare'] as const;
export const FAMILIES = [
  'Atractaspididae',
  'Colubridae',
  'Elapidae',
  'Lamprophiidae',
  'Leptotyphlopidae',
  'Prosymnidae',
  'Psammophiidae',
  'Pseudaspididae',
  'Pseudoxyrhophiidae',
  'Pythonidae',
  'Typhlopidae',
  'Viperidae',
] as const;
export const SECTION_NAMES = ['identification', 'habitat', 'behaviour', 'diet', 'reproduction', 'venom'] as const;

export type DangerLevel = (typeof DANGER_LEVELS)[number];
export type VenomType = (typeof VENOM_TYPES)[number];
export type HeadShape = (typeof HEAD_SHAPES)[number];
export type ScaleType = (typeof SCALE_TYPES)[number];
export type Habitat = (typeof HABITATS)[number];
export type Color = (typeof COLORS)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Behavior = (typeof BEHAVIORS)[number];
export type ActivityTime = (typeof ACTIVITY_TIMES)[number];
export type EncounterFrequency = (typeof ENCOUNTER_FREQUENCIES)[number];
export type Family = (typeof FAMILIES)[number];
export type SectionName = (typeof SECTION_NAMES)[number];

export type Position = [longitude: number, latitude: number];
/** The outer ring of a polygon. The closing edge is implicit. */
export type Ring = Position[];

/** A file path relative to assets/content/, such as `maps/puff_adder.webp`. */
export type AssetPath = string;

export interface Species {
  id: string;
  commonName: string;
  altNames: string[];
  scientificName: string;
  /** Earlier scientific names, and recent splits that the account includes. */
  synonyms: string[];
  family: Family;
  /** The iNaturalist taxon ID. */
  taxonKey: string | null;
  inReducedEdition: boolean;
  dangerLevel: DangerLevel;
  venomType: VenomType;
  dangerSummary: string;
  keyFeatures: string[];
  /** Length at hatching or birth. `null` means unknown, and so no lower bound. */
  lengthMinCm: number | null;
  lengthAvgCm: number;
  lengthMaxCm: number;
  headShapes: HeadShape[];
  scaleTypes: ScaleType[];
  habitats: Habitat[];
  colors: Color[];
  patterns: Pattern[];
  behaviors: Behavior[];
  activityTimes: ActivityTime[];
  encounterFrequency: EncounterFrequency;
  /** Markdown, limited to paragraphs and `*emphasis*`. */
  sections: Record<SectionName, string>;
  /** Dangerous species first. */
  similarSpeciesIds: string[];
  /** The tell-apart sentence for each of `similarSpeciesIds`. */
  tellApartNotes: Record<string, string>;
  range: Ring[];
  /** The countries and provinces that lie within `RANGE_MARGIN_KM` of `range`. */
  areaIds: string[];
  mapImage: AssetPath;
  thumbnail: AssetPath;
  photoIds: string[];
}

interface PhotoBase {
  id: string;
  speciesId: string;
  asset: AssetPath;
  /** Excludes the word "Illustration" or "Photograph", which the app derives from `kind`. */
  caption: string;
  /** What the image shows, for a screen reader. */
  description: string;
  credit: string;
  order: number;
}

export interface Illustration extends PhotoBase {
  kind: 'illustration';
}

export interface Photograph extends PhotoBase {
  kind: 'photograph';
  author: string;
  license: string;
  licenseUrl: string;
  sourceUrl: string;
}

export type Photo = Illustration | Photograph;

export type CountryCode = 'ZA' | 'NA' | 'BW' | 'ZW' | 'MZ' | 'SZ' | 'LS';

/** A country, or a South African province. */
export interface Area {
  /** The ISO 3166 code, such as `NA` or `ZA-WC`. */
  id: string;
  name: string;
  kind: 'country' | 'province';
  countryCode: CountryCode;
  rings: Ring[];
}

export interface Geography {
  /** The land that the guide covers, with its coastal waters. Mozambique is included only south of the Zambezi. */
  region: Ring[];
  areas: Area[];
}

/** The JSON output of the content build. */
export interface Catalog {
  contentVersion: string;
  /** Sorted by `commonName`. */
  species: Species[];
  photos: Photo[];
  geography: Geography;
}
