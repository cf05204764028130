commonName: Eastern Striped Swamp Snake
altNames: [Bangweulu Water Snake, Bangweulu Swamp Snake, Striped Swamp Snake]
scientificName: Limnophis bangweolicus
synonyms: [Limnophis bicolor bangweolicus]
family: Colubridae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: A fish-eating swamp snake with no venom, and no threat to people.
keyFeatures:
  - Dark, shiny back with a paler stripe along each side
  - Thin black lines low on the flanks
  - Yellow to brick-red belly
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 68
headShapes: [indistinct, slightly_distinct, pointed_snout]
scaleTypes: [smooth, glossy_overlapping]
habitats: [wetland_aquatic, savanna]
colors: [olive, brown, black, yellow, red_orange, cream]
patterns: [striped, plain]
behaviors: [swims]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A sleek, cylindrical snake with a narrow head that merges into the neck. The back is dark olive-brown to blackish,
    bordered on either side by a light brown stripe, below which black-edged scales form several fine lines. The
    underside is bright yellow, orange or brick red, with a paler throat. Pupils are round, and there are 19 rows of
    smooth scales. The young are striped in the same way.
  habitat: >-
    Marshes, floodplains and reedy backwaters of the Okavango, Kwando, Chobe and Zambezi rivers, in northern Botswana,
    north-eastern Namibia and along Zimbabwe's northern border.
  behaviour: >-
    It seldom strays from water and slips into submerged plants when approached, so most people see one only when it is
    caught in a fish trap. Reports differ on whether it is mainly active by day or by night.
  diet: Small fish are the main prey, supplemented by frogs and tadpoles.
  reproduction: Breeding is poorly documented; clutches of five or six eggs have been recorded.
  venom: It lacks both fangs and venom. The fine teeth serve to hold slippery prey.
range:
  - [[15.0, -17.0], [15.0, -17.9], [18.0, -18.2], [20.8, -18.6], [22.1, -19.4], [22.4, -20.4], [23.8, -20.3], [24.4, -18.8],
    [26.0, -18.4], [27.6, -18.3], [29.2, -17.2], [30.4, -16.3], [30.4, -15.3], [28.6, -15.6], [26.6, -17.3], [23.5, -17.0],
    [19.0, -17.0]]
