commonName: Fornasini's Blind Snake
altNames: []
scientificName: Afrotyphlops fornasinii
synonyms: [Typhlops fornasinii]
family: Typhlopidae
taxonKey: '32666'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Tiny and without venom, but the same size and colour as a newly hatched stiletto snake, which is dangerous.
keyFeatures:
  - Tiny, glossy grey or black body
  - Rounded at both ends, with no neck
  - Eyes visible only as faint specks
lengthMinCm: null
lengthAvgCm: 13
lengthMaxCm: 19
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping, granular]
habitats: [coastal, savanna, grassland, forest]
colors: [black, grey, brown]
patterns: [plain]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: uncommon
sections:
  identification: >-
    A full-grown adult is no longer than a ballpoint pen or a new pencil. It is slate-grey to black at all ages, often
    with yellowish patches on the throat and near the vent that cannot be seen from above. The snout is rounded, without
    the beak of the bigger blind snakes, and the tail is extremely short. Its body is noticeably thicker than that of a
    thread snake.
  habitat: >-
    The sandy coastal plain from St Lucia in KwaZulu-Natal north into Mozambique, in bush and grassland. It also occurs
    far inland in south-eastern Zimbabwe.
  behaviour: >-
    Works its way through damp sand and rotting leaves, where raking or lifting a log may reveal it.
  diet: >-
    Its food has not been properly recorded, but is presumably the brood of ants and termites.
  reproduction: >-
    Unknown, though it very probably lays eggs.
  venom: >-
    This species is not venomous. Stiletto snakes hatch in the same coastal sands at about 15 cm and can already inject
    venom, so being tiny does not make a dark snake harmless.
range:
  - [[34.7, -23.0], [35.9, -23.0], [35.8, -24.6], [33.4, -25.8], [33.2, -27.4], [32.6, -28.7], [31.8, -29.1],
     [31.3, -28.7], [31.8, -27.6], [31.7, -25.3], [32.3, -24.6], [33.5, -23.8]]
  - [[31.2, -21.2], [31.8, -21.0], [32.4, -21.2], [32.4, -22.0], [31.9, -22.4], [31.2, -22.3]]
illustration:
  build: blind
  description: A tiny, glossy, slate-grey snake, rounded at both ends, with a yellowish patch on the throat.
  color: '#464a50'
  belly: '#5e6064'
  pose: hairpin
  seed: 11
  body: { slenderness: 25 }
  head: { eyeSize: 0.7, height: 0.95 }
  scales: { rows: 24 }
  layers:
    - { type: wash, color: '#2e3036', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#80868c', part: edge, size: 0.12, opacity: 0.4 }
    - { type: wash, color: '#cdbd84', across: [0.95, 1.3], fadeAcross: 0.1, along: [0.94, 1] }
  headMarks:
    - { type: cap, color: '#70706e', x: [0, 0.45], y: [0, 1.5], blur: 1, opacity: 0.55 }
    - { type: throat, color: '#cdbd84', x: [0.35, 1.2], y: [1.12, 1.5], blur: 0.8, opacity: 0.85 }
  images:
    - { view: body, caption: 'Tiny and slate-grey, but clearly thicker for its length than a thread snake.' }
    - { view: head, caption: 'A rounded snout with no beak, a faint eye speck and a yellowish throat.' }
    - { view: scales, caption: 'Dark grey all the way round, with belly scales as small as those on the back.' }
