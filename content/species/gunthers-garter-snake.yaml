commonName: Günther's Garter Snake
altNames: [Guenther's Garter Snake]
scientificName: Elapsoidea guentherii
synonyms: [Elapsoidea guentheri]
family: Elapidae
taxonKey: null
inReducedEdition: false
dangerLevel: dangerous
venomType: mixed
dangerSummary: >-
  Front-fanged, with venom that has hardly been studied; a bite may hurt and swell and must be watched in hospital.
keyFeatures:
  - Young have black and pale bands of about equal width
  - Adults are shiny grey-black, often with paired thin white rings
  - Small, blunt head on a cylindrical body
lengthMinCm: null
lengthAvgCm: 45
lengthMaxCm: 63
headShapes: [indistinct, blunt_rounded, slightly_distinct]
scaleTypes: [smooth, glossy_overlapping]
habitats: [savanna, grassland, urban]
colors: [black, grey, cream, brown]
patterns: [banded, plain]
behaviors: [burrows, inflates_neck]
activityTimes: [night]
encounterFrequency: uncommon
sections:
  identification: >-
    A polished, round-bodied snake with a blunt head and a stumpy tail. The young are evenly ringed in black and white
    or pale grey, and the breadth of the pale bands sets them apart from young Zambezi Garter Snakes. With age the light
    areas fill with grey until only their edges survive as thin, paired crosslines. The largest individuals can be
    uniformly grey-black.


    The underside is paler, usually a steely grey. There are just 13 rows of smooth scales at midbody. Several harmless
    burrowers look much like an adult, as does the venomous stiletto snake, so none of them should be picked up.
  habitat: >-
    Within the region it belongs to the miombo woodland and grassy clearings of Zimbabwe's central and northern plateau,
    including the Harare area. The rest of its range lies in Zambia, Angola and the Congo basin.
  behaviour: >-
    Secretive and unhurried, it hides in loose earth, old termite nests and under debris, where digging or ploughing
    sometimes exposes it. It prowls on the surface only after dark, mostly in the wet season. It tries to get away
    rather than rear up, but may bite when pinned.
  diet: >-
    Eats skinks, small snakes and frogs. Flying termites and even scorpions have also been recorded.
  reproduction: >-
    Up to 10 elongated eggs are laid in summer. Little more has been published on its breeding.
  venom: >-
    What a bite does to a person is largely guesswork, based on other garter snakes, whose bites cause local pain and
    swelling. Since it belongs to the cobra family, weakness or other nerve symptoms cannot be ruled out. It has no
    confirmed antivenom cover. Take anyone who is bitten to hospital, even if they feel well.
range:
  - [[26.8, -18.2], [27.6, -17.0], [28.6, -16.0], [29.8, -15.3], [32.0, -15.5], [33.2, -16.2], [33.2, -17.0],
     [32.7, -17.9], [32.6, -19.2], [32.0, -20.0], [31.7, -21.0], [30.6, -21.4], [29.4, -21.0], [28.3, -20.1],
     [27.5, -19.1]]
illustration:
  build: burrower
  pose: spiral
  description: A shiny, grey-black snake with pairs of thin white rings and a small, blunt head.
  color: '#2c2c2f'
  belly: '#8f9398'
  body: { slenderness: 29, tail: 0.085, tailTip: tapered }
  head: { shape: small, size: 0.95, iris: '#241c18' }
  scales: { rows: 13 }
  layers:
    - { type: bands, color: '#4c4d51', count: 19, width: 0.32, along: [0.03, 1], outline: '#cfccc4', outlineWidth: 1.6, irregularity: 0.1 }
  headMarks:
    - { type: cap, color: '#4c4d51', x: [0, 0.9], blur: 0.4 }
    - { type: lips, color: '#9a9c9c', blur: 0.4 }
  forms:
    young:
      description: A small, shiny snake ringed evenly in black and pale grey.
      color: '#242224'
      pose: serpentine
      head: { size: 1.05 }
      layers:
        - { type: bands, color: '#d3d2cc', count: 19, width: 0.48, along: [0.03, 1], irregularity: 0.1 }
      headMarks:
        - { type: cap, color: '#bab9b2', x: [0, 1], y: [0, 1.5] }
        - { type: polygon, color: '#242224', points: [[0.3, 0], [0.7, 0.22], [1.05, 0.55], [1.05, 0]] }
  images:
    - { view: body, caption: 'In adults only the edges of the pale bands survive, as pairs of thin white rings.' }
    - { view: body, form: young, caption: 'On the young, black and pale bands are about equally wide.' }
    - { view: head, caption: 'A small, blunt, grey head with a round pupil.' }
    - { view: scales, caption: 'Polished scales with thin crosslines, above a steely grey belly.' }
