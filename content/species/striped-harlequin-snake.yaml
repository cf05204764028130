commonName: Striped Harlequin Snake
altNames: [Striped Dwarf Garter Snake, Gestreepte kousbandjie]
scientificName: Homoroselaps dorsalis
synonyms: [Elaps dorsalis]
family: Atractaspididae
taxonKey: '116524'
inReducedEdition: false
dangerLevel: mildly_venomous
venomType: cytotoxic
dangerSummary: >-
  Venomous but so small that a serious bite is unlikely; leave it alone and get medical advice if bitten.
keyFeatures:
  - One yellow stripe from snout to tail on a black back
  - Tiny and very thin, usually under 20 cm
  - Pale yellow lips and belly
lengthMinCm: null
lengthAvgCm: 18
lengthMaxCm: 32
headShapes: [indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, rocky, savanna]
colors: [black, yellow, cream]
patterns: [striped]
behaviors: [burrows]
activityTimes: [day, night]
encounterFrequency: rare
sections:
  identification: >-
    A single clean yellow line runs from the tip of the snout to the end of the tail on this bootlace of a snake. The
    rest of the back is black, without spots or bars, while the lips, lower sides and belly are yellowish-white. The
    pattern is the same at all ages, and the smooth scales form 15 rows at midbody. Without a clear view of the stripe,
    it could be taken for a hatchling stiletto snake.
  habitat: >-
    Survives in scattered patches of natural grassland in the Free State, Gauteng, Mpumalanga, Limpopo, inland
    KwaZulu-Natal and western Eswatini. Ploughing and building have taken much of this veld, and the species is listed
    as Near Threatened.
  behaviour: >-
    Very secretive, it lives inside dead termite mounds and under stones, where even specialists seldom find it.
  diet: >-
    Thread snakes are its only well-known food.
  reproduction: >-
    Produces 2–4 eggs in summer.
  venom: >-
    The fangs are at the front of the mouth, but the gape is tiny and there is very little venom. Its effects have not
    been studied, so a bite should be assessed by a doctor.
range:
  - [[25.0, -29.0], [26.0, -27.7], [26.6, -26.0], [27.3, -25.1], [28.8, -25.1], [29.5, -25.8], [30.2, -24.9],
     [30.7, -24.1], [31.3, -24.2], [31.7, -25.6], [31.8, -27.2], [31.2, -28.5], [30.2, -29.5], [29.4, -29.2],
     [28.8, -28.5], [27.5, -28.6], [27.2, -29.9], [26.6, -30.9], [25.3, -30.9], [24.7, -30.0]]
  - [[28.6, -23.4], [29.2, -23.1], [29.9, -23.3], [30.0, -24.0], [29.5, -24.5], [28.7, -24.5], [28.5, -24.0]]
illustration:
  build: slenderBurrower
  description: A tiny, very thin, black snake with one yellow stripe from snout to tail and pale lips and lower sides.
  color: '#e4dcae'
  belly: '#e8e0b8'
  pose: serpentine
  seed: 18
  body: { slenderness: 58, tail: 0.11, tailTip: tapered, neckRadius: 0.88 }
  head: { shape: small, iris: '#4a3c38', height: 0.9, width: 0.92, eyeSize: 0.8 }
  scales: { rows: 15, gloss: 0.75 }
  layers:
    - { type: wash, color: '#26211f', across: [0, 0.74], fadeAcross: 0.02 }
    - { type: scaleMarks, color: '#5c5650', part: edge, size: 0.1, opacity: 0.35, across: [0, 0.7] }
    - { type: stripe, color: '#e4c840', width: 0.2, irregularity: 0.05 }
  headMarks:
    - { type: line, color: '#e4c840', points: [[0, 0], [1.4, 0]], width: 0.11 }
    - { type: lips, color: '#e4dcae' }
  images:
    - { view: body, caption: 'One clean yellow line runs down a thin black body, from snout to tail.' }
    - { view: head, caption: 'The stripe starts on the snout, and the lips are yellowish white.' }
    - { view: scales, caption: 'No spots or bars: only the stripe, black sides and a pale belly.' }
