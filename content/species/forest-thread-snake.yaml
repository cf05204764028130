commonName: Forest Thread Snake
altNames: [Forest Worm Snake, Southern Forest Thread Snake]
scientificName: Leptotyphlops sylvicolus
synonyms: []
family: Leptotyphlopidae
taxonKey: null
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  One of the smallest snakes in the region, with no venom; larger black snakes in the same leaf litter can be dangerous.
keyFeatures:
  - Usually under 10 cm long and extremely thin
  - Plain, glossy black
  - Lives in forest leaf litter
lengthMinCm: null
lengthAvgCm: 9
lengthMaxCm: 13
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [forest, coastal, grassland]
colors: [black, brown, grey]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    At around 9 cm, an adult is shorter than many earthworms and is easily passed over as the baby of some other snake.
    The colour is an even, shining black or blackish-brown, apparently throughout life. It has a rounded head,
    rudimentary eyes and 14 rows of scales. Specialists separate it from its neighbours by its low count of scales along
    the back.
  habitat: >-
    Patches of coastal and scarp forest from northern KwaZulu-Natal down to the Wild Coast. The isolated populations may
    prove to be more than one species.
  behaviour: >-
    It threads through moist humus and decaying wood on the forest floor, where it is hardly ever noticed.
  diet: >-
    No one has documented what it eats. Only the smallest ant larvae or termites could fit in its mouth.
  reproduction: >-
    The single clutch on record consisted of three eggs.
  venom: >-
    It is wholly non-venomous. Stiletto snakes and Natal Black Snakes inhabit these forests too, and both start life as
    small, glossy, black hatchlings, so avoid sifting leaves with bare hands.
range:
  - [[32.2, -27.0], [33.1, -27.0], [32.8, -28.4], [31.7, -29.7], [30.7, -31.1], [29.6, -32.1], [29.0, -31.7],
     [29.3, -31.0], [30.1, -30.2], [30.2, -29.2], [30.8, -28.6], [31.9, -28.2]]
illustration:
  build: thread
  description: An extremely small, short, glossy black snake with a rounded head.
  color: '#2d2724'
  belly: '#3c3430'
  pose: hairpin
  seed: 27
  body: { slenderness: 54, tail: 0.09 }
  head: { eyeSize: 0.9 }
  layers:
    - { type: wash, color: '#201d1d', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#62584f', part: edge, size: 0.13, opacity: 0.5 }
  headMarks:
    - { type: spot, color: '#7c746c', at: [0.35, 0.62], size: 0.12, blur: 1, opacity: 0.6 }
  images:
    - { view: body, caption: 'Plain, shining black, and shorter than many earthworms.' }
    - { view: head, caption: 'A rounded head with a mere rudiment of an eye.' }
    - { view: scales, caption: 'An even, glossy black covers both the back and the belly.' }
