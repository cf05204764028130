commonName: Pygmy Wolf Snake
altNames: [Pigmeewolfslang]
scientificName: Lycophidion pygmaeum
synonyms: []
family: Lamprophiidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Non-venomous and unlikely to bite; the danger is in confusing it with a stiletto snake.
keyFeatures:
  - Broad white band around the snout
  - Very small, dark purplish-brown to black body
  - Flattened head
lengthMinCm: 12
lengthAvgCm: 20
lengthMaxCm: 30
headShapes: [indistinct, slightly_distinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, coastal, grassland, savanna]
colors: [black, brown, grey, cream]
patterns: [plain, speckled]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    The neat white border to the snout, running back towards the eyes, is the first thing to notice on this miniature
    snake. Otherwise it is blackish or purple-brown, with pale stippling on the smooth scales that lends a greyish
    bloom. The underside is dark and the tail short. Hatchlings are smaller versions of the adults.
  habitat: >-
    Restricted to the sandy coastal plain of northern KwaZulu-Natal and the southern tip of Mozambique, in lowland
    forest, grassland and sometimes pine plantations. Loss of this habitat has led to its listing as Near Threatened.
  behaviour: >-
    It hides in grass tussocks, under logs or among fallen leaves, and hunts on or just below the surface once it is
    dark. It was described as a separate species in 1996.
  diet: >-
    Mainly dwarf burrowing skinks of the genus *Scelotes*.
  reproduction: >-
    Three or four eggs are laid, and the young hatch at about 12 cm.
  venom: >-
    It has no venom at all. Stiletto snakes are common in Zululand and lack the white snout band, but that is too fine a
    detail to trust with your fingers.
range:
  - [[32.2, -26.1], [33.2, -26.1], [33.1, -27.5], [32.7, -28.5], [32.1, -28.4], [31.9, -27.4], [31.9, -26.7]]
illustration:
  build: moderate
  pose: hairpin
  seed: 2
  description: A very small, purplish-brown snake with a greyish bloom and a broad white band around its snout.
  color: '#3c3034'
  belly: '#3a3234'
  body: { slenderness: 25, neckRadius: 0.84, tail: 0.08 }
  head: { shape: wolf, iris: '#564a40', size: 1 }
  scales: { rows: 17, gloss: 0.7 }
  layers:
    - { type: wash, color: '#30262c', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: stipple, color: '#c0b8bc', density: 0.32, opacity: 0.55, head: false }
    - { type: scaleMarks, color: '#b8b0b4', part: tip, size: 0.12, opacity: 0.6, head: false }
  headMarks:
    - { type: polygon, color: '#eee8dc', points: [[0, 0], [0.11, 0], [0.15, 0.42], [0.28, 0.5], [0.5, 0.68], [0.5, 0.8], [0.3, 0.98], [0, 0.98]], blur: 0.03 }
  images:
    - { view: body, caption: 'A miniature, purple-brown snake with a white-rimmed snout.' }
    - { view: head, caption: 'The broad white band curves around the snout and back to the eye.' }
    - { view: scales, caption: 'Pale stippling lends the scales a grey bloom. The belly is dark.' }
