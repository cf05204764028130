commonName: Reticulated Centipede-eater
altNames: [Plumbeous Centipede-eater]
scientificName: Aparallactus lunulatus
synonyms: [Aparallactus lunulatus lunulatus]
family: Atractaspididae
taxonKey: null
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  No harmful bites are known, though dark adults can be mistaken for the dangerous stiletto snake.
keyFeatures:
  - Dark-edged scales form a fine net pattern
  - Slim olive, grey or brown body
  - Black collar, followed by fading bars in the young
lengthMinCm: 9
lengthAvgCm: 33
lengthMaxCm: 54
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, forest, rocky]
colors: [brown, olive, grey, black, cream]
patterns: [plain, speckled, banded, spotted]
behaviors: [burrows]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    Each olive, grey or light brown scale has a dark rim, so the body seems to be wrapped in fine netting. Young snakes
    have a bold black collar and, behind it, a row of bars that shrink to spots. These marks fade with age, and some
    adults are plain lead-grey, much like a stiletto snake. The head is brownish, the belly greenish-white, and the
    scales smooth, in 15 rows at midbody.
  habitat: >-
    Hot, low-lying woodland, often on sand, across much of Zimbabwe and Mozambique. It extends into eastern Botswana,
    the South African lowveld and Eswatini.
  behaviour: >-
    Dusk is its signal to leave the rock or log where it has passed the day and begin hunting among the ground litter.
  diet: >-
    Scorpions as well as centipedes, both overpowered with venom before they are swallowed.
  reproduction: >-
    The 2–4 elongated eggs produce young about 9–10 cm long.
  venom: >-
    Although back-fanged, it is not regarded as a threat to people. Do not test an identification by touch, and seek
    hospital care if a bite hurts or swells, or if you are unsure what bit you.
range:
  - [[25.1, -17.7], [27.0, -17.3], [28.5, -15.3], [33.0, -15.1], [35.5, -16.9], [35.6, -18.3], [34.7, -19.7],
     [34.5, -22.3], [33.0, -23.3], [33.4, -25.1], [32.9, -26.6], [31.7, -26.7], [31.1, -25.4], [30.6, -23.8],
     [30.0, -22.9], [28.5, -22.4], [27.0, -20.8], [25.6, -19.3]]
illustration:
  build: slenderBurrower
  description: A slim, olive-brown snake with a fine net of dark scale edges, a brownish head and a dark collar.
  color: '#988a60'
  belly: '#d8dcc0'
  pose: spiral
  seed: 19
  body: { slenderness: 43, tail: 0.21, tailTip: tapered, neckRadius: 0.82 }
  head: { shape: small, iris: '#5a4632', height: 0.88, width: 0.95, eyeSize: 0.95 }
  scales: { rows: 15, gloss: 0.65 }
  layers:
    - { type: wash, color: '#80704a', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
    - { type: scaleMarks, color: '#3c3222', part: edge, size: 0.22, opacity: 0.8, across: [0, 0.92], head: false }
  headMarks:
    - { type: cap, color: '#73583a', x: [0, 0.95], y: [0, 0.78], blur: 0.6, opacity: 0.85 }
    - { type: collar, color: '#30281f', x: [1.05, 1.5], y: [0, 1.05], opacity: 0.75, blur: 0.4 }
  forms:
    young:
      description: A slim, light brown young snake with a black collar and a row of black bars that shrink to spots.
      color: '#b09868'
      pose: wave
      seed: 7
      layers:
        - { type: wash, color: '#9c8050', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.5 }
        - { type: scaleMarks, color: '#54442c', part: edge, size: 0.18, opacity: 0.6, across: [0, 0.92], head: false }
        - { type: bands, color: '#26211f', count: 34, width: 0.36, taper: 0.4, across: [0, 0.65], along: [0.03, 0.2] }
        - { type: blotches, color: '#26211f', count: 34, width: 0.4, length: 0.28, along: [0.2, 0.4], fadeAlong: 0.06 }
      headMarks:
        - { type: cap, color: '#73583a', x: [0, 0.95], y: [0, 0.78], blur: 0.6, opacity: 0.85 }
        - { type: collar, color: '#26211f', x: [1, 1.65], y: [0, 1.1] }
  images:
    - { view: body, caption: 'Adult: slim and olive-brown, finely netted, with a fading collar.' }
    - { view: head, caption: 'The head is brown, not black, and the dark collar lies behind it.' }
    - { view: scales, caption: 'A dark rim on every scale makes the net. The belly is greenish white.' }
    - { view: body, form: young, caption: 'Young: a bold black collar, followed by bars that shrink to spots.' }
