commonName: Black Centipede-eater
altNames: [Günther's Centipede-eater]
scientificName: Aparallactus guentheri
synonyms: [Aparallactus uluguruensis, Aparallactus capensis uluguruensis]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Not known to harm people, but a small black snake is too easily a stiletto snake to risk touching.
keyFeatures:
  - Slender, shiny black or blue-grey body
  - Two narrow yellow or white collars on the neck
  - Small, rounded head
lengthMinCm: null
lengthAvgCm: 25
lengthMaxCm: 47
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [forest, savanna, rocky]
colors: [black, grey, brown, yellow, cream]
patterns: [plain, banded]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: rare
sections:
  identification: >-
    Two thin yellow or whitish bars across the neck are the only markings on this slim, blue-grey to black snake. They
    are clear in the young but can be dull in old animals. The chin is pale, the belly grey and the body smooth, with 15
    scale rows. Its tail is longer and more tapering than a stiletto snake's. Where the collars are faint or hidden,
    assume that you are looking at the stiletto.


    Young garter snakes, which are dangerous too, carry pale bands down the whole body.
  habitat: >-
    Prefers places with high rainfall, in evergreen forest and moist woodland in eastern and north-eastern Zimbabwe and
    central Mozambique.
  behaviour: >-
    Stones, rotten wood and fallen leaves hide it during daylight. It forages after dark and has rarely been watched
    doing so.
  diet: >-
    Almost entirely centipedes, though one had swallowed a snail.
  reproduction: >-
    An egg-layer whose clutch size is poorly documented.
  venom: >-
    Minute rear fangs deliver a venom suited to its prey, with no known medical importance. Unless an expert has
    confirmed the species, a bite from a small black snake should be seen at a hospital.
range:
  - [[29.7, -17.7], [30.8, -17.0], [33.0, -16.5], [34.6, -16.4], [35.6, -17.4], [36.1, -18.3], [35.3, -19.4],
     [34.2, -20.3], [33.2, -21.0], [32.4, -20.8], [31.2, -20.0], [30.5, -19.2], [29.6, -18.8]]
illustration:
  build: slenderBurrower
  description: A slender, shiny, blue-black snake with two narrow yellow collars and a tapering tail.
  color: '#33373f'
  belly: '#85878a'
  pose: loop
  seed: 13
  body: { slenderness: 46, tail: 0.21, tailTip: tapered, neckRadius: 0.82 }
  head: { shape: small, iris: '#5a4632', height: 0.88, width: 0.95, eyeSize: 0.9 }
  scales: { rows: 15, gloss: 0.75 }
  layers:
    - { type: wash, color: '#25272e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#687080', part: edge, size: 0.12, opacity: 0.45, across: [0, 0.95] }
  headMarks:
    - { type: throat, color: '#dcd6c0', x: [0, 1.1], y: [1.02, 1.5], blur: 0.4 }
    - { type: collar, color: '#e2d07c', x: [0.84, 1] }
    - { type: collar, color: '#e2d07c', x: [1.3, 1.48] }
  images:
    - { view: body, caption: 'Two thin pale collars and a tapering tail. With no collars, assume a stiletto snake.' }
    - { view: head, caption: 'Yellow bars cross the neck behind a small, rounded head with a pale chin.' }
    - { view: scales, caption: 'The body is an unbanded blue-black, and the belly is grey.' }
