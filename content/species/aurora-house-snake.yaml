commonName: Aurora House Snake
altNames: [Aurora Snake, Auroraslang]
scientificName: Lamprophis aurora
synonyms: []
family: Lamprophiidae
taxonKey: '29764'
inReducedEdition: false
dangerLevel: harmless
venomType: none
dangerSummary: >-
  Harmless to people and pets: it has no venom and very seldom tries to bite.
keyFeatures:
  - Thin orange or yellow stripe down the spine
  - Glossy olive-green body
  - Young are finely speckled with yellow and black
lengthMinCm: 20
lengthAvgCm: 45
lengthMaxCm: 90
headShapes: [slightly_distinct, indistinct, blunt_rounded]
scaleTypes: [smooth, glossy_overlapping]
habitats: [grassland, fynbos, savanna, urban, rocky, coastal, wetland_aquatic, forest]
colors: [olive, green, yellow, red_orange, brown, black]
patterns: [striped, speckled, plain]
behaviors: []
activityTimes: [night, day]
encounterFrequency: uncommon
sections:
  identification: >-
    A single narrow orange or yellow line runs from the back of the head to the tail of this stocky, polished snake.
    Adults are olive-green, citrus green or olive-brown, with yellowish lower flanks and a whitish belly; the stripe may
    dull with age. Hatchlings look darker and sparkle, because each scale has a pale centre and a black edge, and their
    heads are dotted with black. Midbody scales are in 21–23 rows. Few exceed 60 cm, although up to 90 cm has been
    reported.
  habitat: >-
    Damp grassland, fynbos and moist savanna, often near streams or vleis. It occurs from Cape Town along the south
    coast to KwaZulu-Natal, and across the Free State and Highveld to Limpopo and western Eswatini. It still turns up in
    Gauteng gardens.
  behaviour: >-
    A secretive snake that rests under stones or inside old termite mounds. It hunts at night, but sometimes basks early
    or late in the day. Under threat it tends to curl up and hide its head.
  diet: >-
    It raids rodent nests for the young, and also constricts lizards and frogs.
  reproduction: >-
    Females lay 8–12 eggs in summer, and the young emerge at about 20 cm.
  venom: >-
    No venom. The venomous Spotted Harlequin Snake can also have an orange stripe along its back, and resembles a
    speckled young Aurora closely enough to make touching either unwise.
range:
  - [[30.6, -22.7], [31.0, -24.4], [31.4, -26.3], [31.0, -27.7], [32.0, -28.9], [30.4, -31.5], [28.2, -33.4],
     [25.8, -34.5], [22.0, -34.7], [20.0, -35.3], [18.0, -34.7], [17.9, -33.1], [19.2, -33.0], [20.3, -33.8],
     [22.0, -33.6], [22.4, -32.6], [23.3, -32.7], [24.0, -33.4], [25.3, -32.6], [26.6, -31.9], [25.6, -30.8],
     [23.9, -29.9], [23.8, -27.9], [25.7, -26.6], [26.9, -25.0], [28.8, -23.5]]
illustration:
  build: moderate
  pose: loop
  seed: 2
  description: A stocky, glossy olive-green snake with a thin orange stripe down its spine.
  color: '#807c38'
  belly: '#eae4c4'
  body: { slenderness: 27, neckRadius: 0.76, tail: 0.16 }
  head: { shape: colubrid, size: 0.95, eyeSize: 0.85, iris: '#6a5c2c' }
  scales: { rows: 23, gloss: 0.8 }
  layers:
    - { type: wash, color: '#6a682e', across: [0, 0.3], fadeAcross: 0.5, opacity: 0.6 }
    - { type: scaleMarks, color: '#3c4420', part: edge, size: 0.18, opacity: 0.5, head: false }
    - { type: wash, color: '#c8bc58', across: [0.8, 1], fadeAcross: 0.2, opacity: 0.85 }
    - { type: stripe, color: '#e8922a', at: 0, width: 0.11, irregularity: 0 }
  headMarks:
    - { type: lips, color: '#c4ba62', blur: 0.2, opacity: 0.8 }
    - { type: line, color: '#e8922a', points: [[0.82, 0], [1.2, 0]], width: 0.05 }
  forms:
    young:
      pose: wave
      description: A small, dark snake with a yellow dot on each scale and an orange stripe down its spine.
      color: '#2e301c'
      head: { size: 1.1, eyeSize: 1 }
      layers:
        - { type: scaleMarks, color: '#c8c458', part: center, size: 0.5, head: false }
        - { type: stripe, color: '#ec9428', at: 0, width: 0.11, irregularity: 0 }
      headMarks:
        - { type: cap, color: '#98983e', y: [0, 1] }
        - { type: cap, color: '#22221a', density: 0.35 }
  images:
    - { view: body, caption: 'A single orange line runs down the spine of a glossy, olive-green body.' }
    - { view: head, caption: 'A short, olive head with yellowish lips and no pale lines through the eye.' }
    - { view: body, form: young, caption: 'Hatchlings sparkle with yellow and black, and already have the orange stripe.' }
    - { view: scales, caption: 'The orange stripe is about one scale wide. Yellow flanks meet a whitish belly.' }
