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
illustration:
  build: moderate
  description: A sleek, blackish snake with a light brown stripe on each side, fine black flank lines and a yellow belly.
  color: '#b09a62'
  belly: '#e0b440'
  pose: serpentine
  body: { slenderness: 28, tail: 0.19, neckRadius: 0.78 }
  head: { size: 0.9, width: 0.86, eyeSize: 0.9, iris: '#5a4026' }
  scales: { rows: 19, gloss: 0.85 }
  layers:
    - { type: wash, color: '#302e22', across: [0, 0.33], fadeAcross: 0.02 }
    - { type: stripe, color: '#2c2920', at: 0.6, width: 0.13, irregularity: 0 }
    - { type: stripe, color: '#24201e', at: 0.77, width: 0.045, irregularity: 0 }
    - { type: stripe, color: '#24201e', at: 0.88, width: 0.045, irregularity: 0 }
    - { type: stripe, color: '#24201e', at: 0.98, width: 0.035, irregularity: 0 }
  headMarks:
    - { type: cap, color: '#383426', y: [0, 0.8] }
    - { type: lips, color: '#e2d4a0', y: [0.82, 1.5] }
    - { type: sutures, color: '#383426', y: [0.78, 0.97], size: 0.12, opacity: 0.7 }
  images:
    - { view: body, caption: 'A dark, shiny back with a light brown stripe along each side.' }
    - { view: head, caption: 'The narrow head merges into the neck. The pupil is round and the throat pale.' }
    - { view: scales, caption: 'Thin black lines run low on the flank, above a yellow to brick-red belly.' }
