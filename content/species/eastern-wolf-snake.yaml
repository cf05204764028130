commonName: Eastern Wolf Snake
altNames: [Bazaruto Wolf Snake]
scientificName: Lycophidion semiannule
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  It has no venom and can only prick the skin, but dangerous snakes on the same coast are also small and dark.
keyFeatures:
  - Small, dark grey to purplish-black snake
  - Pale border around the flat snout
  - Sometimes has dark bars across the back
lengthMinCm: null
lengthAvgCm: 20
lengthMaxCm: 34
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [coastal, savanna, grassland, forest]
colors: [black, grey, brown, cream]
patterns: [plain, speckled, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    A diminutive wolf snake, dark grey to purplish black with light stippling and a pale band edging the snout. The
    specimen from which it was named had dark half-rings across the back, but others are unbarred. So few have been
    collected that the variation, and the appearance of the young, are still unclear. The scales are smooth and the
    pupils vertical.
  habitat: >-
    Known within the region from sandy coastal savanna and thicket in southern Mozambique, on the Bazaruto Archipelago
    and near Inhambane. Older records from Zululand belong to the Pygmy Wolf Snake.
  behaviour: >-
    Apart from being nocturnal and living at ground level, it is a mystery. There is too little information even to
    judge whether it is threatened.
  diet: >-
    No meals have been documented. Small skinks are the likeliest prey.
  reproduction: >-
    It is an egg-layer, but no clutch has been described.
  venom: >-
    Like all wolf snakes, it is non-venomous. A small dark snake on this coast could just as well be a stiletto snake or
    a young garter snake, both of which are dangerous.
range:
  - [[35.0, -21.3], [35.8, -21.3], [35.8, -22.2], [35.0, -22.2]]
  - [[35.0, -23.4], [35.8, -23.4], [35.8, -24.2], [35.0, -24.2]]
illustration:
  build: moderate
  pose: wave
  seed: 7
  description: A small, stippled, dark grey snake with blackish bars across its back and a pale-edged snout.
  color: '#4c4850'
  belly: '#403c40'
  body: { slenderness: 27, neckRadius: 0.82, tail: 0.11 }
  head: { shape: wolf, iris: '#564a40', size: 1 }
  scales: { rows: 17, gloss: 0.7 }
  layers:
    - { type: wash, color: '#403a44', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#c4c0c4', density: 0.3, opacity: 0.6 }
    - { type: bands, color: '#201c22', count: 26, width: 0.32, taper: 0.5, across: [0, 0.75], irregularity: 0.5 }
  headMarks:
    - { type: polygon, color: '#dcd2ba', points: [[0, 0], [0.07, 0], [0.11000000000000001, 0.42], [0.28, 0.5], [0.36, 0.68], [0.36, 0.8], [0.3, 0.98], [0, 0.98]], blur: 0.03 }
  images:
    - { view: body, caption: 'Dark grey with a pale snout. Some, like this one, have dark half-rings.' }
    - { view: head, caption: 'A pale band edges the flat snout, in front of a small eye.' }
    - { view: scales, caption: 'Light stippling covers the smooth scales between the dark bars.' }
